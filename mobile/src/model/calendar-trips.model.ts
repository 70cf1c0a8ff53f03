import { countDaysBetween, type Instant, toLocalDate } from "@crewlark/domain/time/local-time";
import { formatDate, formatDateRange, formatTimeWithZone } from "@crewlark/domain/time/time-format";
import { formatFill } from "@crewlark/domain/trips/crew-fill";
import { TRIP_STATUSES, type TripSummary } from "@crewlark/domain/trips/trip.schema";
import type { Role } from "@crewlark/domain/users/user.schema";
import { DAYS_PER_WEEK, formatDayTitle } from "./calendar-dates.model";
import { DISPLAY_STATUS_LABELS, type DisplayStatus, getDisplayStatus } from "./display-status.model";
import { formatCount } from "./plural.model";

/** The statuses that the calendar draws and its legend lists. Declined trips and expired offers are not drawn. */
export function listCalendarStatuses(role: Role): readonly DisplayStatus[] {
	return role === "contractor" ? ["offered", "accepted", "in_progress", "completed"] : TRIP_STATUSES;
}

/** The trips to draw, by ascending departure. Of two copies of a trip, the later one in `trips` is kept. */
export function selectCalendarTrips(trips: TripSummary[], role: Role, now: Instant): TripSummary[] {
	const statuses = listCalendarStatuses(role);
	return [...new Map(trips.map((trip) => [trip.id, trip])).values()]
		.filter((trip) => statuses.includes(getDisplayStatus(trip, now)))
		.sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

/** The most informative label of at most `maxLength` characters, or the shortest label when none fits. */
export function chooseBarLabel(
	{ code, route }: Pick<TripSummary, "code" | "route">,
	maxLength: number,
): { code: string; route: string | null } {
	const isRoundTrip = route[0] === route.at(-1);
	const routeLabels = [route, isRoundTrip ? route.slice(1, 2) : route.slice(-1)].map((codes) => codes.join(" → "));
	return {
		// Codes usually share the prefix before their hyphen, so the rest identifies the trip.
		code: code.length <= maxLength ? code : code.replace(/^[^-]*-(?=.)/, ""),
		route: routeLabels.find((label) => `${code} ${label}`.length <= maxLength) ?? null,
	};
}

/** "CL-1042, Published, KTEB to EGGW, Mon 10 – Wed 12 May" */
export function describeBar(trip: TripSummary, status: DisplayStatus): string {
	const dates = formatDateRange(trip.startDate, trip.endDate);
	return [trip.code, DISPLAY_STATUS_LABELS[status], trip.route.join(" to "), dates].join(", ");
}

export function describeWeekRow(trip: TripSummary, status: DisplayStatus): string {
	return [describeBar(trip, status), formatTripTimes(trip), formatAircraft(trip), formatFill(trip.requirements)].join(
		", ",
	);
}

/** "Mon 10:30 EDT – Wed 12:55 CEST", with dates when the trip is long enough for a weekday to repeat. */
export function formatTripTimes(trip: TripSummary): string {
	const dayPattern = countDaysBetween(trip.startDate, trip.endDate) < DAYS_PER_WEEK ? "ddd" : "D MMM";
	const formatEndpoint = (instant: Instant, timeZone: string) =>
		`${formatDate(toLocalDate(instant, timeZone), dayPattern)} ${formatTimeWithZone(instant, timeZone)}`;
	return `${formatEndpoint(trip.startAt, trip.startTz)} – ${formatEndpoint(trip.endAt, trip.endTz)}`;
}

/** "N650CL · Gulfstream G650" */
export function formatAircraft({ aircraft }: TripSummary): string {
	return `${aircraft.registration} · ${aircraft.type}`;
}

/** "Monday 10 May, 2 trips". `tripCount` is undefined while the trips load. */
export function describeDay(date: string, tripCount: number | undefined): string {
	return tripCount === undefined ? formatDayTitle(date) : `${formatDayTitle(date)}, ${formatCount(tripCount, "trip")}`;
}
