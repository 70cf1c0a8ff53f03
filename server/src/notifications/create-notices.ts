import { hasCrewChange } from "@crewlark/domain/trips/trip-change";
import type { TripSnapshot, TripStatus } from "@crewlark/domain/trips/trip.schema";
import { sql } from "kysely";
import type { Queryable } from "../database/database";
import { markTripNoticesOpened } from "./open-notices";

export type TripEvent =
	| { kind: "offer"; assignmentIds: string[] }
	/** Notifies offered and accepted crew and the other admins, unless legs, times and aircraft are unchanged. */
	| { kind: "change"; before: TripSnapshot; after: TripSnapshot }
	/** Notifies the holders of the withdrawn `assignmentIds` and the other admins, unless the trip was a draft. */
	| { kind: "cancellation"; previousStatus: TripStatus; assignmentIds: string[] }
	/** Urgent for an assignment that was accepted. */
	| { kind: "withdrawal"; assignments: { id: string; previousState: "offered" | "accepted" }[] }
	/** Notifies the admins of the assignment's current state and marks the caller's notices of the trip as opened. */
	| { kind: "response"; assignmentId: string };

/**
 * Writes and queues the notices of `event`. `transaction` must be the acting user's and must already
 * contain the change. The acting user and deactivated users are never notified.
 */
export async function createTripNotices(
	transaction: Queryable,
	event: TripEvent & { tripId: string; now: Date },
): Promise<void> {
	const { tripId, now } = event;

	async function notifyAssignees(noticeKind: string, assignmentIds: string[]): Promise<void> {
		await sql`select app.create_assignment_notices(${noticeKind}, ${tripId}, ${assignmentIds}, ${now})`.execute(
			transaction,
		);
	}

	switch (event.kind) {
		case "offer":
			await notifyAssignees("offer", event.assignmentIds);
			break;
		case "change":
			if (hasCrewChange(event.before, event.after)) {
				await sql`select app.create_change_notices(${tripId}, ${serializeChange(event)}, ${now})`.execute(transaction);
			}
			break;
		case "cancellation":
			if (event.previousStatus !== "draft") await notifyAssignees("cancellation", event.assignmentIds);
			break;
		case "withdrawal": {
			const listIds = (state: string) =>
				event.assignments.filter(({ previousState }) => previousState === state).map(({ id }) => id);
			await notifyAssignees("removal", listIds("accepted"));
			await notifyAssignees("offer_withdrawal", listIds("offered"));
			break;
		}
		case "response":
			await sql`select app.create_response_notices(${event.assignmentId}, ${now})`.execute(transaction);
			await markTripNoticesOpened(transaction, { tripId, now });
			break;
	}
}

/** Notifies the other side of the thread. Call it once, in the sender's transaction that inserted the message. */
export async function createMessageNotices(transaction: Queryable, messageId: string): Promise<void> {
	await sql`select app.create_message_notices(${messageId})`.execute(transaction);
}

/** Keeps the values that crew are notified of. Notes and any fields of a full `Trip`, which can hold names, are omitted. */
export function serializeChange({ before, after }: { before: TripSnapshot; after: TripSnapshot }): string {
	const pickCrewValues = ({ code, aircraft, legs }: TripSnapshot): TripSnapshot => ({
		code,
		aircraft: { registration: aircraft.registration, type: aircraft.type },
		legs,
		requirements: [],
		notes: null,
	});
	return JSON.stringify({ before: pickCrewValues(before), after: pickCrewValues(after) });
}
