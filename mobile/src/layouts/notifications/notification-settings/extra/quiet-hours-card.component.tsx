import { findQuietWindowError } from "@crewlark/domain/notifications/notification-prefs";
import { formatQuietStatus } from "@crewlark/domain/notifications/prefs-wording";
import { findPauseEnd, type QuietWindow } from "@crewlark/domain/notifications/quiet-hours";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../../components/banner.component";
import { Card } from "../../../../components/card.component";
import { DateTimeField } from "../../../../components/fields/date-time-field.component";
import { FieldError } from "../../../../components/fields/field-frame.component";
import { SwitchRow } from "../../../../components/toggle-rows.component";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";
import { DayBar } from "./day-bar.component";
import type { PrefsSectionProps } from "./prefs-section";
import { TimeZoneRow } from "./time-zone-row.component";

const TIME_FIELDS = [
	{ name: "quietStart", label: "From" },
	{ name: "quietEnd", label: "Until" },
] as const;

export function QuietHoursCard(props: PrefsSectionProps) {
	const { prefs, disabled, onChange } = props;
	const { now } = useClock();
	const isPaused = findPauseEnd(prefs, now) !== null;
	return (
		<Card>
			<SwitchRow
				icon="moon-outline"
				title="Quiet hours"
				description="Alerts wait while you sleep"
				checked={prefs.quietHours}
				disabled={disabled}
				onChange={(quietHours) => onChange({ quietHours })}
			/>
			{prefs.quietHours && (
				<View style={styles.details}>
					<QuietWindowFields {...props} />
					<TimeZoneRow {...props} />
					<DayBar quietWindow={prefs} />
				</View>
			)}
			{!isPaused && <Banner flush message={formatQuietStatus(prefs, now)} />}
		</Card>
	);
}

function QuietWindowFields({ prefs, disabled, onChange }: PrefsSectionProps) {
	// An invalid time stays on screen, unsaved, so that the user can correct either field.
	const [invalidUpdate, setInvalidUpdate] = useState<Partial<QuietWindow>>({});
	const quietWindow = { ...prefs, ...invalidUpdate };
	const errorMessage = findQuietWindowError(quietWindow);

	function changeTime(name: keyof QuietWindow, time: string): void {
		const update = { ...invalidUpdate, [name]: time };
		const isValid = findQuietWindowError({ ...prefs, ...update }) === null;
		setInvalidUpdate(isValid ? {} : update);
		if (isValid) onChange(update);
	}

	return (
		<View style={styles.fieldGroup}>
			<View style={styles.fields}>
				{TIME_FIELDS.map(({ name, label }) => (
					<DateTimeField
						key={name}
						mode="time"
						label={label}
						accessibleLabel={`Quiet ${label.toLowerCase()}`}
						value={quietWindow[name]}
						error={errorMessage !== null && name in invalidUpdate}
						disabled={disabled}
						onChange={(time) => changeTime(name, time)}
						style={styles.field}
					/>
				))}
			</View>
			{errorMessage !== null && <FieldError message={errorMessage} />}
		</View>
	);
}

const styles = StyleSheet.create({
	details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
	fieldGroup: { gap: SPACING.sm },
	fields: { flexDirection: "row", gap: SPACING.md },
	field: { flex: 1 },
});
