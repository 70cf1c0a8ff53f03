import { DAY_MS } from "@crewlark/domain/time/duration";
import { formatDateRange } from "@crewlark/domain/time/time-format";
import { hasReached } from "@crewlark/domain/trips/trip-deadlines";
import type { TripReference } from "@crewlark/domain/trips/trip-reference.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useWatch } from "react-hook-form";
import { Banner } from "../../../../components/banner.component";
import { computeInterval, computeLegDurationMs } from "../../../../model/leg-values.model";
import { useClock } from "../../../../store/clock.hooks";
import { useAircraftConflicts } from "../../../../store/trip-editor/trip-aircraft.hooks";
import type { TripForm } from "../../../../store/trip-editor/trip-form.hooks";

const MAX_NAMED_TRIP_COUNT = 2;

interface ScheduleWarningsProps {
	form: TripForm;
	trip?: Trip;
	/** A trip that is expected to use the aircraft at the same time. */
	excludedTripId: string;
}

/** Likely mistakes that never block a save: a busy aircraft, a departure in the past, and an implausibly long leg. */
export function ScheduleWarnings({ form: { control }, trip, excludedTripId }: ScheduleWarningsProps) {
	const { now, today } = useClock();
	const [registration, legs] = useWatch({ control, name: ["aircraft.registration", "legs"] });
	const interval = computeInterval(legs);
	const conflicts = useAircraftConflicts(registration, interval, excludedTripId);
	const hasStarted = trip !== undefined && trip.status !== "draft" && hasReached(trip.startAt, now);
	const isSetInPast = !hasStarted && interval !== null && hasReached(interval.startAt, now);
	const longLegIndex = legs.findIndex((leg) => (computeLegDurationMs(leg) ?? 0) > DAY_MS);

	return (
		<>
			{conflicts.length > 0 && (
				<Banner flush tone="warning" message={`${registration} is already on ${describeTrips(conflicts, today)}.`} />
			)}
			{isSetInPast && <Banner flush tone="warning" icon="time" message="The first departure is in the past." />}
			{longLegIndex !== -1 && (
				<Banner
					flush
					tone="warning"
					icon="time"
					message={`Leg ${longLegIndex + 1} lasts over a day. Check its dates.`}
				/>
			)}
		</>
	);
}

/** "trip CL-1042 (10 – 12 May), trip CL-1043 (13 May) and 3 more" */
function describeTrips(trips: TripReference[], today: string): string {
	const descriptions = trips.slice(0, MAX_NAMED_TRIP_COUNT).map(({ code, startDate, endDate }) => {
		return `trip ${code} (${formatDateRange(startDate, endDate, { showWeekday: false, currentDate: today })})`;
	});
	if (trips.length <= MAX_NAMED_TRIP_COUNT) return descriptions.join(" and ");
	return `${descriptions.join(", ")} and ${trips.length - MAX_NAMED_TRIP_COUNT} more`;
}
