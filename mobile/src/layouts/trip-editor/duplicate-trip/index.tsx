import { addDays, countDaysBetween, toLocalDate } from "@crewlark/domain/time/local-time";
import { formatDateRange } from "@crewlark/domain/time/time-format";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../components/button.component";
import { DateTimeField } from "../../../components/fields/date-time-field.component";
import { createSheet } from "../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../components/sheets/sheet.component";
import { Text } from "../../../components/text.component";
import { useClock } from "../../../store/clock.hooks";

const DAYS_PER_WEEK = 7;

/** Asks for the date of a copy of `trip`, and opens that copy in the editor. */
export const DuplicateTripSheet = createSheet(function DuplicateTripSheet({
	trip,
	onClose,
}: {
	trip: Trip;
	onClose: () => void;
}) {
	const navigation = useNavigation();
	const { today } = useClock();
	const departureDate = toLocalDate(trip.startAt, trip.startTz);
	const [date, setDate] = useState(() => findNextSameWeekday(departureDate, today));
	const dayCount = countDaysBetween(departureDate, date);
	const dateRange = formatDateRange(addDays(trip.startDate, dayCount), addDays(trip.endDate, dayCount), {
		currentDate: today,
	});

	function openEditor() {
		onClose();
		navigation.navigate("TripEditor", { mode: "duplicate", tripId: trip.id, date });
	}

	return (
		<Sheet title={`Duplicate ${trip.code}`} onClose={onClose} footer={<Button label="Continue" onPress={openEditor} />}>
			<Text>The copy keeps the route, local times, aircraft, seats and notes. It has no crew yet.</Text>
			<DateTimeField
				mode="date"
				label="First departure"
				hint={`The new trip covers ${dateRange}.`}
				value={date}
				onChange={setDate}
			/>
		</Sheet>
	);
});

/** The first date after both `date` and `today` that has the weekday of `date`. */
function findNextSameWeekday(date: string, today: string): string {
	const elapsedWeekCount = Math.max(0, Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK));
	return addDays(date, (elapsedWeekCount + 1) * DAYS_PER_WEEK);
}
