import type { Instant } from "../time/local-time";
import { checkHasSeat } from "./requirement-edits";
import type { RuleViolation } from "./rule-violation";
import { hasReached } from "./trip-deadlines";
import { deriveTripStatus, isClosedStatus, type TripState } from "./trip-status";
import { STALE_VERSION_MESSAGE, type Trip } from "./trip.schema";

export interface TripActions {
	canEdit: boolean;
	canPublish: boolean;
	canOffer: boolean;
	canCancel: boolean;
	canComplete: boolean;
}

/** The actions that an admin may take on `trip`. */
export function getTripActions(trip: TripState, now: Instant): TripActions {
	return {
		canEdit: !checkEdit(trip, now),
		canPublish: !checkPublish(trip),
		canOffer: !checkTripTakesOffers(trip, now),
		canCancel: !checkCancel(trip, now),
		canComplete: !checkComplete(trip, now),
	};
}

export function checkVersion(trip: Pick<Trip, "version">, expectedVersion: number): RuleViolation | null {
	return trip.version === expectedVersion ? null : { code: "stale_version", message: STALE_VERSION_MESSAGE };
}

export function checkEdit(trip: TripState, now: Instant): RuleViolation | null {
	const status = deriveTripStatus(trip, now);
	if (!isClosedStatus(status)) return null;
	return { code: "trip_not_open", message: `This trip is ${status} and can’t be changed.` };
}

export function checkPublish(trip: TripState): RuleViolation | null {
	if (trip.status !== "draft") return { code: "invalid_transition", message: "Only a draft can be published." };
	return checkHasSeat(trip.requirements);
}

export function checkCancel(trip: TripState, now: Instant): RuleViolation | null {
	const status = deriveTripStatus(trip, now);
	return isClosedStatus(status) ? { code: "invalid_transition", message: `This trip is already ${status}.` } : null;
}

export function checkComplete(trip: TripState, now: Instant): RuleViolation | null {
	if (deriveTripStatus(trip, now) === "in_progress") return null;
	return { code: "invalid_transition", message: "Only a trip that is in progress can be completed." };
}

export function checkTripTakesOffers(trip: TripState, now: Instant): RuleViolation | null {
	const code = "trip_not_open";
	switch (deriveTripStatus(trip, now)) {
		case "draft":
			return { code, message: "Publish this trip before you assign crew." };
		case "published":
			return hasReached(trip.endAt, now) ? { code, message: "This trip has ended." } : null;
		case "confirmed":
			return { code, message: "Every seat is filled. Use Replace to change the crew." };
		case "in_progress":
			return { code, message: "This trip is under way. Cover its remaining legs with a new trip." };
		default:
			return checkEdit(trip, now);
	}
}
