import type { Instant } from "../time/local-time";
import { isCurrentTrip } from "../trips/trip-status";
import type { Trip } from "../trips/trip.schema";
import { haveOffersExpired } from "./contractor-actions";

export const MY_TRIPS_SECTIONS = ["pending", "upcoming", "past"] as const;
export type MyTripsSection = (typeof MY_TRIPS_SECTIONS)[number];

export const MY_TRIPS_SECTION_LABELS: Record<MyTripsSection, string> = {
	pending: "Pending response",
	upcoming: "Upcoming",
	past: "Past",
};

type OwnTrip = Pick<Trip, "status" | "startAt" | "endAt" | "assignmentState">;

export function getMyTripsSection(trip: OwnTrip, now: Instant): MyTripsSection {
	if (trip.assignmentState === "offered" && !haveOffersExpired(trip, now)) return "pending";
	if (trip.assignmentState === "accepted" && isCurrentTrip(trip, now)) return "upcoming";
	return "past";
}

/** Pending and Upcoming are ordered soonest first, with trips under way heading Upcoming. Past is latest first. */
export function groupMyTrips<Item extends OwnTrip>(trips: Item[], now: Instant): Record<MyTripsSection, Item[]> {
	const sections: Record<MyTripsSection, Item[]> = { pending: [], upcoming: [], past: [] };
	for (const trip of [...trips].sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))) {
		sections[getMyTripsSection(trip, now)].push(trip);
	}
	sections.upcoming.sort(
		(first, second) => Number(second.status === "in_progress") - Number(first.status === "in_progress"),
	);
	sections.past.reverse();
	return sections;
}
