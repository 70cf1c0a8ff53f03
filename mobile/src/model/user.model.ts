import { isFutureTrip } from "@crewlark/domain/trips/trip-status";
import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { CREW_TYPE_LABELS, ROLE_LABELS, type User } from "@crewlark/domain/users/user.schema";

export type UserFlag = "deletionRequested" | "inactive" | "neverSignedIn";

/** "Contractor · Pilot" or "Admin" */
export function formatUserRole({ role, crewType }: Pick<User, "role" | "crewType">): string {
	return crewType ? `${ROLE_LABELS[role]} · ${CREW_TYPE_LABELS[crewType]}` : ROLE_LABELS[role];
}

/** In descending order of importance. */
export function listUserFlags(user: Pick<User, "active" | "deletionRequestedAt" | "lastSignInAt">): UserFlag[] {
	const flags: UserFlag[] = [];
	if (user.deletionRequestedAt) flags.push("deletionRequested");
	if (!user.active) flags.push("inactive");
	if (!user.lastSignInAt) flags.push("neverSignedIn");
	return flags;
}

/** True when `user` has every value that `changes` defines. */
export function hasUserValues(user: User, changes: Partial<User>): boolean {
	return Object.entries(changes).every(([field, value]) => value === undefined || user[field as keyof User] === value);
}

/** The entries of `values` that differ from `user`. Sending only these keeps a concurrent edit of another field. */
export function pickChangedValues<Values extends Partial<User>>(user: User, values: Values): Partial<Values> {
	return Object.fromEntries(
		Object.entries(values).filter(([field, value]) => user[field as keyof User] !== value),
	) as Partial<Values>;
}

/** Splits a user's accepted trips by whether closing the account can withdraw the user from them. */
export function splitAcceptedTrips(trips: TripSummary[], now: Date) {
	const acceptedTrips = trips.filter((trip) => trip.assignmentState === "accepted");
	return {
		futureTrips: acceptedTrips.filter((trip) => isFutureTrip(trip, now)),
		departedTrips: acceptedTrips.filter((trip) => !isFutureTrip(trip, now)),
	};
}
