import type { Page } from "@crewlark/domain/api/common.schema";
import { type ChannelDelivery, summarizeDelivery } from "@crewlark/domain/notifications/delivery-status";
import { formatNotice } from "@crewlark/domain/notifications/notice-wording";
import type { Notice, NoticeContent } from "@crewlark/domain/notifications/notice.schema";
import { type RawBuilder, sql } from "kysely";
import type { Database } from "../database/database";
import { buildPageQuery, decodeCursor, joinConditions, sequenceCursorSchema } from "../database/pagination";

/** Matches the predicate of `notices_card_idx`. */
export const CARD_CONDITION = sql`kind in ('cancellation', 'removal', 'offer_withdrawal') and dismissed_at is null`;

interface NoticeRecord {
	content: NoticeContent;
	deliveries: ChannelDelivery[];
}

export async function findNoticeRecord(
	database: Database,
	userId: string,
	noticeId: string,
): Promise<NoticeRecord | null> {
	const json = await database.readJsonAsUser(userId, sql<NoticeRecord>`select app.get_notice_record(${noticeId})`);
	return json?.parse() ?? null;
}

export async function findNotice(database: Database, userId: string, noticeId: string): Promise<Notice | null> {
	const record = await findNoticeRecord(database, userId, noticeId);
	return record && toNotice(record);
}

export async function listNotices(
	database: Database,
	userId: string,
	{ condition, cursor, limit }: { condition?: RawBuilder<unknown>; cursor?: string; limit: number },
): Promise<Page<Notice> | null> {
	const sortKey = decodeCursor(cursor, sequenceCursorSchema);
	const query = buildPageQuery<NoticeRecord>(
		sql`
			select app.get_notice_record(id) as item, json_build_array(seq) as sort_key from notices
			where ${joinConditions([sql`user_id = ${userId}`, condition, sortKey && sql`seq < ${sortKey[0]}`])}
			order by seq desc`,
		limit,
	);
	const page = (await database.readJsonAsUser(userId, query))?.parse();
	return page ? { ...page, items: page.items.map(toNotice) } : null;
}

export function buildUnreadCountQuery(userId: string): RawBuilder<{ count: number }> {
	return sql`select json_build_object('count', count(*)) from notices where user_id = ${userId} and opened_at is null`;
}

function toNotice({ content, deliveries }: NoticeRecord): Notice {
	return {
		...content,
		...formatNotice({ primary: content, notices: [content] }),
		delivery: summarizeDelivery(deliveries, content.openedAt),
	};
}
