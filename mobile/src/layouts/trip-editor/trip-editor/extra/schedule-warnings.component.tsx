import { formatDateRange } from "@crewlark/domain/time/time-format";
import { hasReached } from "@crewlark/domain/trips/trip-deadlines";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useWatch } from "react-hook-form";
import { Banner } from "../../../../components/banner.component";
import { computeInterval } from "../../../../model/leg-values.model";
import { formatCount } from "../../../../model/plural.model";
import { useClock } from "../../../../store/clock.hooks";
import { useAircraftConflicts } from "../../../../store/trip-editor/trip-aircraft.hooks";
import type { TripForm } from "../../../../store/trip-editor/trip-form.hooks";

interface ScheduleWarningsProps {
	form: TripForm;
	trip?: Trip;
	/** A trip that is expected to use the aircraft at the same time. */
	excludedTripId: string;
}

/** Likely mistakes that never block a save: a busy aircraft, and a departure that was set in the past. */
export function ScheduleWarnings({ form: { control }, trip, excludedTripId }: ScheduleWarningsProps) {
	const { now, today } = useClock();
	const [registration, legs] = useWatch({ control, name: ["aircraft.registration", "legs"] });
	const interval = computeInterval(legs);
	const [conflict, ...otherConflicts] = useAircraftConflicts(registration, interval, excludedTripId);
	const isSetInPast = interval !== null && interval.startAt !== trip?.startAt && hasReached(interval.startAt, now);
	const otherTrips = otherConflicts.length > 0 ? `, and on ${formatCount(otherConflicts.length, "other trip")}` : "";

	return (
		<>
			{conflict && (
				<Banner
					flush
					tone="warning"
					message={`${registration} is already on trip ${conflict.code}, ${formatDateRange(conflict.startDate, conflict.endDate, { showWeekday: false, currentDate: today })}${otherTrips}.`}
				/>
			)}
			{isSetInPast && <Banner flush tone="warning" icon="time" message="The first departure is in the past." />}
		</>
	);
}
