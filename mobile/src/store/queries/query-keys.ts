import type { ServerFrame } from "@crewlark/domain/realtime/frames";
import type { QueryKey } from "@tanstack/react-query";

/** Key prefixes. A query stays current when its key starts with a prefix that `getAffectedQueryKeys` returns. */
export const queryKeys = {
	all: [],
	profile: ["profile"],
	serverInfo: ["serverInfo"],
	users: ["users"],
	aircraft: ["aircraft"],
	airports: ["airports"],
	/** Anything that any trip can change: lists, the calendar, counts, crew candidates and aircraft conflicts. */
	tripLists: ["tripLists"],
	candidates: ["tripLists", "candidates"],
	tripDetails: ["trip"],
	/** The exact key holds the `Trip`. Longer keys hold data that only this trip changes, such as its history. */
	trip: (tripId: string) => ["trip", tripId] as const,
	deliveries: (tripId: string) => ["trip", tripId, "deliveries"] as const,
	/** Thread lists, single threads and unread counts. */
	threads: ["threads"],
	messages: ["messages"],
	notices: ["notices"],
	preferences: ["preferences"],
	audit: ["audit"],
	errors: ["errors"],
} as const;

export function getAffectedQueryKeys(frame: ServerFrame): QueryKey[] {
	switch (frame.type) {
		case "ready":
			return [queryKeys.all];
		case "trip.updated":
		case "assignment.updated":
			return [queryKeys.trip(frame.data.tripId), queryKeys.tripLists, queryKeys.audit];
		case "delivery.updated":
			return [queryKeys.deliveries(frame.data.tripId)];
		case "aircraft.updated":
			return [queryKeys.aircraft, queryKeys.tripDetails, queryKeys.tripLists, queryKeys.audit];
		case "user.updated":
			return [
				queryKeys.users,
				queryKeys.profile,
				queryKeys.candidates,
				queryKeys.tripDetails,
				queryKeys.threads,
				queryKeys.audit,
			];
		case "profile.updated":
			// A user's name appears in almost every response.
			return [queryKeys.all];
		case "thread.updated":
		case "message.created":
		case "message.read":
			return [queryKeys.threads];
		case "notice.created":
		case "inbox.updated":
			return [queryKeys.notices];
		case "preferences.updated":
			return [queryKeys.preferences];
		default:
			return [];
	}
}

export function isTripDetailKey(queryKey: QueryKey): boolean {
	return queryKey.length === 2 && queryKey[0] === queryKeys.tripDetails[0];
}
