import { toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import type { Api } from "@crewlark/domain/api/api";
import type { Page } from "@crewlark/domain/api/common.schema";
import { listAttentionReasons } from "@crewlark/domain/trips/trip-attention";
import { isCurrentTrip } from "@crewlark/domain/trips/trip-status";
import { type Trip, TRIP_STATUS_LABELS, TRIP_STATUSES, type TripSummary } from "@crewlark/domain/trips/trip.schema";
import type { DateRange } from "./date-range.model";

export const TRIP_CATEGORIES = ["all", "attention", ...TRIP_STATUSES, "past"] as const;
export type TripCategory = (typeof TRIP_CATEGORIES)[number];

export const TRIP_CATEGORY_LABELS: Record<TripCategory, string> = {
	...TRIP_STATUS_LABELS,
	all: "All",
	attention: "Needs attention",
	past: "Past",
};

export interface TripFilters {
	category: TripCategory;
	dateRange: DateRange | null;
	searchText: string;
}

export const DEFAULT_TRIP_FILTERS: TripFilters = { category: "all", dateRange: null, searchText: "" };

interface ListPosition {
	period: "current" | "past";
	cursor?: string;
}

export type ListedTrip = TripSummary & Pick<ListPosition, "period">;

export interface TripListPage extends Page<ListedTrip> {
	/** The filters that produced this page. The previous result stays on screen while new filters load. */
	filters: TripFilters;
}

/** Pages through the current trips, soonest first, and then through the past trips, latest first. */
export async function fetchTripListPage(
	api: Pick<Api, "listTrips">,
	filters: TripFilters,
	pageCursor?: string,
): Promise<TripListPage> {
	const { category, dateRange, searchText } = filters;
	const firstPosition: ListPosition = { period: category === "past" || category === "completed" ? "past" : "current" };
	const position = pageCursor ? (JSON.parse(pageCursor) as ListPosition) : firstPosition;
	const page = await api.listTrips({
		query: {
			...position,
			...dateRange,
			q: searchText || undefined,
			status: TRIP_STATUSES.find((status) => status === category),
			attention: category === "attention" || undefined,
		},
	});

	const nextPosition = getNextPosition(category, position, page.nextCursor);
	const nextCursor = nextPosition && JSON.stringify(nextPosition);
	if (page.items.length === 0 && nextCursor) return fetchTripListPage(api, filters, nextCursor);
	return { filters, nextCursor, items: page.items.map((trip) => ({ ...trip, period: position.period })) };
}

/** Filters and orders cached trips as `fetchTripListPage` would, for use offline. */
export function filterSavedTrips(trips: Trip[], filters: TripFilters, now: Date): ListedTrip[] {
	const matchingTrips = trips
		.map((trip): ListedTrip => ({
			...trip,
			attention: listAttentionReasons(trip, now),
			period: isCurrentTrip(trip, now) ? "current" : "past",
		}))
		.filter((trip) => matchesFilters(trip, filters))
		.sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
	return [
		...matchingTrips.filter(({ period }) => period === "current"),
		...matchingTrips.filter(({ period }) => period === "past").reverse(),
	];
}

function getNextPosition(category: TripCategory, { period }: ListPosition, cursor: string | null): ListPosition | null {
	if (cursor) return { period, cursor };
	return period === "current" && category !== "attention" ? { period: "past" } : null;
}

function matchesFilters(trip: ListedTrip, { category, dateRange, searchText }: TripFilters): boolean {
	const searchKey = toMatchKey(searchText);
	return (
		(category === "attention" ? trip.attention.length > 0 : ["all", trip.status, trip.period].includes(category)) &&
		(!dateRange || (trip.endDate >= dateRange.from && trip.startDate <= dateRange.to)) &&
		[trip.code, trip.aircraft.registration].some((text) => toMatchKey(text).includes(searchKey))
	);
}
