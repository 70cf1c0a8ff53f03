import { idSchema, instantSchema } from "@crewlark/domain/api/common.schema";
import type { Thread } from "@crewlark/domain/messages/thread.schema";
import { sql } from "kysely";
import { z } from "zod";
import type { Caller } from "../auth/caller";
import { buildPageQuery, decodeCursor, joinConditions } from "../database/pagination";
import type { RouteRequest } from "../http/router";
import { buildUserSearchCondition } from "../users/user.queries";
import { MESSAGE_JSON } from "./message.queries";

const threadCursorSchema = z.tuple([instantSchema, idSchema]);

/** True for a row of `users` whose thread accepts messages. */
export const IS_ACTIVE_CONTRACTOR = sql<boolean>`(users.role = 'contractor' and users.active)`;

/** A `Thread`, from a row of `threads` joined to its contractor's row of `users`. */
const THREAD_JSON = sql`json_build_object(
	'id', threads.id,
	'contractorId', threads.contractor_id,
	'contractorName', users.name,
	'crewType', users.crew_type,
	'canSend', ${IS_ACTIVE_CONTRACTOR},
	'lastMessageAt', app.format_instant(threads.last_message_at),
	'lastMessage', (select ${MESSAGE_JSON} from messages where thread_id = threads.id order by seq desc limit 1),
	'unreadCount', coalesce((select unread_count from thread_unread_counts where thread_id = threads.id), 0))`;

export function buildThreadQuery(threadId: string) {
	return sql<Thread>`
		select ${THREAD_JSON} from threads join users on users.id = threads.contractor_id where threads.id = ${threadId}`;
}

export function buildThreadListQuery(caller: Caller, { q, cursor, limit }: RouteRequest<"listThreads">["query"]) {
	const sortKey = decodeCursor(cursor, threadCursorSchema);
	return buildPageQuery<Thread>(
		sql`
			select ${THREAD_JSON} as item, json_build_array(app.format_instant(threads.sort_at), threads.id) as sort_key
			from threads join users on users.id = threads.contractor_id
			where ${joinConditions([
				// Repeats the policy in a form that can use an index.
				caller.role === "contractor" && sql`threads.contractor_id = ${caller.id}`,
				// IS TRUE makes this a hashed subplan. As a join, a short search looks up and sorts every thread.
				q && sql`(threads.contractor_id in (select id from users where ${buildUserSearchCondition(q)})) is true`,
				sortKey && sql`(threads.sort_at, threads.id) < (${new Date(sortKey[0])}, ${sortKey[1]})`,
			])}
			order by threads.sort_at desc, threads.id desc`,
		limit,
	);
}

/** Row-level security limits the sum to the caller's counts. */
export const UNREAD_COUNT_QUERY = sql<{ count: number }>`
	select json_build_object('count', coalesce(sum(unread_count), 0)) from thread_unread_counts`;
