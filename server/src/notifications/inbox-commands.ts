import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import { type NoticeOwner, publishNoticeUpdates } from "./notice-events";
import { findNotice } from "./notice.queries";
import { markNoticesOpened, markTripNoticesOpened } from "./open-notices";

export async function openNotice(
	{ database, clock }: ServerContext,
	userId: string,
	noticeId: string,
): Promise<Notice | null> {
	await database.runAsUser(userId, (transaction) => markOpenedThrough(transaction, noticeId, clock.now()));
	return findNotice(database, userId, noticeId);
}

/** Opens every notice of the user when `tripId` is undefined. */
export function openNotices(
	{ database, clock }: ServerContext,
	userId: string,
	tripId: string | undefined,
): Promise<void> {
	const now = clock.now();
	return database.runAsUser(userId, (transaction) =>
		tripId ? markTripNoticesOpened(transaction, { tripId, now }) : markNoticesOpened(transaction, sql`true`, now),
	);
}

export async function dismissNotice(
	{ database, clock }: ServerContext,
	userId: string,
	noticeId: string,
): Promise<Notice | null> {
	const now = clock.now();
	await database.runAsUser(userId, async (transaction) => {
		await markOpenedThrough(transaction, noticeId, now);
		const { rows } = await sql<NoticeOwner>`
			update notices set dismissed_at = ${now} where id = ${noticeId} and dismissed_at is null
			returning user_id, user_role, trip_id`.execute(transaction);
		await publishNoticeUpdates(transaction, rows);
	});
	return findNotice(database, userId, noticeId);
}

/** Includes the earlier notices of the same trip or thread, which would otherwise arrive later with older values. */
function markOpenedThrough(transaction: Queryable, noticeId: string, now: Date): Promise<void> {
	const condition = sql`exists (
		select from notices as target
		where target.id = ${noticeId} and notices.seq <= target.seq
			and (notices.id = target.id or notices.trip_id = target.trip_id or notices.thread_id = target.thread_id))`;
	return markNoticesOpened(transaction, condition, now);
}
