import { groupMyTrips } from "@crewlark/domain/assignments/my-trips-sections";
import { useClock } from "../clock.hooks";
import { useMyCurrentTrips } from "../my-trips/my-trips.hooks";

export function usePendingOfferCount(): number {
	const { now } = useClock();
	return groupMyTrips(useMyCurrentTrips().data ?? [], now).pending.length;
}
