import { toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import type { Page } from "@crewlark/domain/api/common.schema";
import type { Trip, TripSummary } from "@crewlark/domain/trips/trip.schema";
import type { Role } from "@crewlark/domain/users/user.schema";
import { type RawBuilder, sql } from "kysely";
import { joinConditions } from "../database/pagination";
import type { RouteRequest } from "../http/router";
import { buildAttentionJson, buildNeedsAttention } from "./attention.queries";
import {
	buildIsCurrent,
	buildOpaqueInstant,
	buildStartBound,
	getAutoCompleteCutoff,
	getInstantAfterDate,
	getInstantBeforeDate,
} from "./trip-intervals";
import { buildSummaryFields, CALLER_ID, getTripJson } from "./trip-json";
import { buildPageIds, buildTripPageQuery, type TripSelection } from "./trip-page";
import { buildSearchCondition, buildSearchPageIds } from "./trip-search";

type TripFilter = RouteRequest<"listTrips">["query"];

export function buildTripListQuery(role: Role, filter: TripFilter, now: Date): RawBuilder<Page<TripSummary>> {
	const isContractor = role === "contractor";
	const filteredUserId = filter.userId ? sql`${filter.userId}` : undefined;
	const attention = isContractor || filter.omitAttention ? sql`json_build_array()` : buildAttentionJson(now);
	const fields = sql`${buildSummaryFields(isContractor ? CALLER_ID : filteredUserId)}, 'attention', ${attention}`;
	return buildTripPageQuery(buildFilteredPageIds(role, filter, now), sql`json_build_object(${fields})`, filter.limit);
}

export function buildUpcomingTripsQuery(
	role: Role,
	page: RouteRequest<"listUpcomingTrips">["query"],
	now: Date,
): RawBuilder<Page<Trip>> {
	const pageIds = buildFilteredPageIds(role, { ...page, period: "current" }, now);
	return buildTripPageQuery(pageIds, getTripJson(role), page.limit);
}

/** True for the trips of the `assignments` rows that match `conditions`. */
function buildHasAssignment(conditions: TripSelection["conditions"]): RawBuilder<unknown> {
	return sql`trip.id = any (array(select trip_id from assignments where ${joinConditions(conditions)}))`;
}

function buildFilteredPageIds(role: Role, filter: TripFilter, now: Date): RawBuilder<unknown> {
	const { status, from, to, attention, period, userId, cursor, limit } = filter;
	const searchKey = toMatchKey(filter.q ?? "");
	const earliestEnd = getEarliestEnd(filter, now);
	const selectTrips = (extraConditions: TripSelection["conditions"]): TripSelection => ({
		conditions: [
			// The subqueries hide the values from the planner, as in buildOpaqueInstant.
			status && sql`trip.status = (select ${status}::text)`,
			from && sql`trip.end_date >= (select ${from}::date)`,
			to && sql`trip.start_date <= (select ${to}::date)`,
			period === "current" && buildIsCurrent(now),
			period === "past" && sql`not ${buildIsCurrent(now)}`,
			attention && (role === "contractor" ? sql`false` : buildNeedsAttention(now)),
			...extraConditions,
		],
		isDescending: period === "past",
		cursor,
		limit,
	});

	// One person's trips are found through their assignments, and everyone's through a range of start_at.
	if (role === "contractor" || userId) {
		const hasAssignment = buildHasAssignment([
			userId
				? sql`user_id = ${userId} and state in ('offered', 'accepted')`
				: sql`user_id = ${CALLER_ID} and state <> 'withdrawn'`,
			earliestEnd && sql`trip_end_at >= ${earliestEnd}`,
		]);
		return buildPageIds(selectTrips([hasAssignment, searchKey && buildSearchCondition(searchKey)]));
	}
	const selection = selectTrips([
		earliestEnd && buildStartBound(earliestEnd),
		to && sql`trip.start_at < ${buildOpaqueInstant(getInstantAfterDate(to))}`,
		// A trip that was delayed while in progress can be completed before its start.
		period === "past" &&
			sql`trip.start_at <= (select greatest(${now}, max(start_at)) from trips where status = 'completed')`,
	]);
	return searchKey ? buildSearchPageIds(selection, searchKey) : buildPageIds(selection);
}

/** An instant before which no trip that matches `filter` ends. */
function getEarliestEnd({ from, period, attention }: TripFilter, now: Date): Date | undefined {
	const fromBound = from ? getInstantBeforeDate(from) : undefined;
	if (period !== "current" && !attention) return fromBound;
	const currentBound = getAutoCompleteCutoff(now);
	return fromBound && fromBound > currentBound ? fromBound : currentBound;
}
