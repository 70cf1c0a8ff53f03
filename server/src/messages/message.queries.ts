import type { Page } from "@crewlark/domain/api/common.schema";
import type { Message } from "@crewlark/domain/messages/message.schema";
import { sql } from "kysely";
import { z } from "zod";
import { buildPageQuery, decodeCursor, joinConditions } from "../database/pagination";
import type { RouteRequest } from "../http/router";

const messageCursorSchema = z.tuple([z.int32()]);

/** A `Message`, from a row of `messages`. The slower definer function runs only for a sender hidden from the caller. */
export const MESSAGE_JSON = sql`json_build_object(
	'id', messages.id,
	'threadId', messages.thread_id,
	'seq', messages.seq,
	'senderId', messages.sender_id,
	'senderName', coalesce((select name from users where id = messages.sender_id), app.get_sender_name(messages.id)),
	'body', messages.body,
	'sentAt', app.format_instant(messages.sent_at),
	'readAt', app.format_instant(messages.read_at))`;

export function buildMessageQuery(messageId: string) {
	return sql<Message>`select ${MESSAGE_JSON} from messages where id = ${messageId}`;
}

/** Selects no row when the caller cannot read the thread. */
export function buildMessageListQuery(
	threadId: string,
	{ beforeSeq, cursor, limit }: RouteRequest<"listMessages">["query"],
) {
	const sortKey = decodeCursor(cursor, messageCursorSchema);
	const pageQuery = buildPageQuery<Message>(
		sql`
			select ${MESSAGE_JSON} as item, json_build_array(seq) as sort_key
			from messages
			where ${joinConditions([
				sql`thread_id = ${threadId}`,
				beforeSeq !== undefined && sql`seq < ${beforeSeq}`,
				sortKey && sql`seq < ${sortKey[0]}`,
			])}
			order by seq desc`,
		limit,
	);
	return sql<Page<Message>>`select (${pageQuery}) from threads where id = ${threadId}`;
}
