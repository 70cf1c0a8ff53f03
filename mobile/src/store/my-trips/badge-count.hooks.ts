import { countTripsAwaitingAction } from "../../model/my-trips.model";
import { useClock } from "../clock.hooks";
import { useMyCurrentTrips } from "./my-trips.hooks";

export function useMyTripsBadgeCount(): number {
	const { now } = useClock();
	return countTripsAwaitingAction(useMyCurrentTrips().data ?? [], now);
}
