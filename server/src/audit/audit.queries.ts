import type { AuditEntry } from "@crewlark/domain/audit/audit.schema";
import { sql } from "kysely";
import { buildPageQuery, decodeCursor, joinConditions, sequenceCursorSchema } from "../database/pagination";
import type { RouteRequest } from "../http/router";

/** The arguments of `json_build_object` for an `AuditEntry`, from a row of `audit_entries as entry`. */
export const AUDIT_ENTRY_FIELDS = sql`
	'id', entry.id,
	'actorId', entry.actor_id,
	'actorName', (select name from users where id = entry.actor_id),
	'action', entry.action,
	'entity', entry.entity,
	'entityId', entry.entity_id,
	'at', app.format_instant(entry.at),
	'tripId', entry.trip_id,
	'tripCode', (select code from trips where id = entry.trip_id),
	'subjectName', case entry.entity
		when 'aircraft' then (select registration from aircraft where id = entry.entity_id)
		when 'user' then (select name from users where id = entry.entity_id)
		else (select name from users where id = entry.subject_user_id) end`;

/**
 * The leading filter is a one-element array whose column also leads the ORDER BY, so only its own index returns
 * rows in order. Given an equality, the planner can scan the whole log by `seq` to reach a former admin's entries.
 */
export function buildAuditListQuery({ entity, actorId, cursor, limit }: RouteRequest<"listAuditEntries">["query"]) {
	const sortKey = decodeCursor(cursor, sequenceCursorSchema);
	const leadingColumn = actorId ? sql`entry.actor_id` : sql`entry.entity`;
	const leadingValue = actorId ?? entity;
	return buildPageQuery<AuditEntry>(
		sql`
			select json_build_object(${AUDIT_ENTRY_FIELDS}) as item, json_build_array(entry.seq) as sort_key
			from audit_entries as entry
			where ${joinConditions([
				leadingValue && sql`${leadingColumn} = any (${[leadingValue]})`,
				actorId && entity && sql`entry.entity = ${entity}`,
				sortKey && sql`entry.seq < ${sortKey[0]}`,
			])}
			order by ${leadingValue ? sql`${leadingColumn} desc, entry.seq desc` : sql`entry.seq desc`}`,
		limit,
	);
}
