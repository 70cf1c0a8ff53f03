import { type RawBuilder, sql } from "kysely";
import type { Queryable } from "../database/database";
import { type NoticeOwner, publishNoticeUpdates } from "./notice-events";

/** Marks the caller's notices of a trip as opened. Does nothing when the trip is hidden from the caller. */
export function markTripNoticesOpened(
	transaction: Queryable,
	{ tripId, now }: { tripId: string; now: Date },
): Promise<void> {
	return markNoticesOpened(transaction, sql`trip_id = (select id from trips where id = ${tripId})`, now);
}

/** Marks the caller's notices of a thread's messages up to `lastReadSeq` as opened. */
export function markThreadNoticesOpened(
	transaction: Queryable,
	{ threadId, lastReadSeq, now }: { threadId: string; lastReadSeq: number; now: Date },
): Promise<void> {
	const isRead = sql`(select seq from messages where id = message_id) <= ${lastReadSeq}`;
	return markNoticesOpened(transaction, sql`thread_id = ${threadId} and ${isRead}`, now);
}

/** Marks the caller's unopened notices that match `condition`. An opened notice is no longer pushed or mailed. */
export async function markNoticesOpened(
	transaction: Queryable,
	condition: RawBuilder<unknown>,
	now: Date,
): Promise<void> {
	const { rows } = await sql<NoticeOwner>`
		update notices set opened_at = ${now}
		where opened_at is null and (${condition})
		returning user_id, user_role, trip_id`.execute(transaction);
	await publishNoticeUpdates(transaction, rows);
}
