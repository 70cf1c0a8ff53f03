import { createVerbatimTextSchema, idSchema } from "@crewlark/domain/api/common.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import { type RawBuilder, sql } from "kysely";
import { z } from "zod";
import type { Queryable } from "../database/database";
import { buildPageQuery, decodeCursor, joinConditions } from "../database/pagination";
import type { RouteRequest } from "../http/router";

const nameCursorSchema = z.tuple([createVerbatimTextSchema(100), idSchema]);

/** A `User`, from a row of `users`. */
export const USER_JSON = sql<User>`json_build_object(
	'id', users.id,
	'email', users.email,
	'name', users.name,
	'phone', users.phone,
	'role', users.role,
	'crewType', users.crew_type,
	'active', users.active,
	'createdAt', app.format_instant(users.created_at),
	'lastSignInAt', app.format_instant(users.last_sign_in_at),
	'deletionRequestedAt', app.format_instant(users.deletion_requested_at),
	'deletedAt', app.format_instant(users.deleted_at))`;

export const DELETION_REQUEST_COUNT_QUERY = sql<{ count: number }>`
	select json_build_object('count', count(*)) from users where deletion_requested_at is not null and deleted_at is null`;

export function selectUser(transaction: Queryable, userId: string) {
	return transaction.selectFrom("users").select(USER_JSON.as("user")).where("id", "=", userId);
}

export function buildUserQuery(userId: string): RawBuilder<User> {
	return sql`select ${USER_JSON} from users where id = ${userId}`;
}

/** Matches name, e-mail and phone. The e-mail's domain is searched only when `searchText` contains "@" or ".". */
export function buildUserSearchCondition(searchText: string): RawBuilder<boolean> {
	const wordCondition = buildWordCondition(searchText, "search_text");
	if (!/[@.]/.test(searchText)) return wordCondition;
	return sql`(${wordCondition} or strpos(users.email, ${searchText.toLowerCase()}) > 0)`;
}

/** True when `column` of `users` contains every word of `searchText`. */
export function buildWordCondition(searchText: string, column: "search_text" | "sort_name"): RawBuilder<boolean> {
	const words = searchText.split(/[\s\p{Dash}]+/u);
	// fold_text removes punctuation, which includes the wildcards of LIKE.
	return sql`${sql.id("users", column)} like all (array(select '%' || app.fold_text(word) || '%' from unnest(${words}::text[]) as word))`;
}

export function buildUserListQuery(query: RouteRequest<"listUsers">["query"]) {
	const { q, role, crewType, active, deletionRequested, cursor, limit } = query;
	const sortKey = decodeCursor(cursor, nameCursorSchema);
	return buildPageQuery<User>(
		// The inner LIMIT keeps a plan that sorts from building JSON for every matching row.
		sql`
			select ${USER_JSON} as item, json_build_array(sort_name, id) as sort_key
			from (
				select * from users
				where ${joinConditions([
					sql`deleted_at is null`,
					q && buildUserSearchCondition(q),
					role && sql`role = ${role}`,
					crewType && sql`crew_type = ${crewType}`,
					// Literal conditions, unlike parameters, let a generic plan use the partial indexes.
					active !== undefined && (active ? sql`active` : sql`not active`),
					deletionRequested !== undefined &&
						(deletionRequested ? sql`deletion_requested_at is not null` : sql`deletion_requested_at is null`),
					sortKey && sql`(sort_name, id) > (${sortKey[0]}, ${sortKey[1]})`,
				])}
				order by sort_name, id limit ${limit + 1}) as users
			order by sort_name, id`,
		limit,
	);
}
