import { PAUSE_PRESETS_MS } from "@crewlark/domain/notifications/notification-prefs";
import { formatQuietStatus } from "@crewlark/domain/notifications/prefs-wording";
import { findNextTimeOfDay, findPauseEnd } from "@crewlark/domain/notifications/quiet-hours";
import { formatDuration } from "@crewlark/domain/time/duration";
import { formatDateTimeWithZone, formatZoneCode } from "@crewlark/domain/time/time-format";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../../components/banner.component";
import { Button } from "../../../../components/button.component";
import { CardGroup } from "../../../../components/card.component";
import { useHasLargeText } from "../../../../components/font-scale.hooks";
import { ListRow } from "../../../../components/list-row.component";
import { usePlatformComponents } from "../../../../components/platform-components";
import { SwitchRow } from "../../../../components/toggle-rows.component";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";
import type { PrefsSectionProps } from "./prefs-section";

export function CrewRestGroup(props: PrefsSectionProps) {
	const { prefs, disabled, onChange } = props;
	const { now, timeZone } = useClock();
	const pauseEnd = findPauseEnd(prefs, now);
	const hasLargeText = useHasLargeText();
	const resumeButton = (
		<Button size="small" label="Resume" disabled={disabled} onPress={() => onChange({ pausedUntil: null })} />
	);
	return (
		<CardGroup>
			{pauseEnd ? (
				<View>
					<ListRow
						icon="pause-circle"
						title="Paused for crew rest"
						description={`Until ${formatDateTimeWithZone(pauseEnd, timeZone)}`}
						trailing={!hasLargeText && resumeButton}
					>
						{hasLargeText && <View style={styles.stackedButton}>{resumeButton}</View>}
					</ListRow>
					<Banner flush message={formatQuietStatus(prefs, now)} />
				</View>
			) : (
				<PauseOptions {...props} />
			)}
			<SwitchRow
				icon="alarm-outline"
				title={"Wake me for trips within\u00a024\u00a0hours"}
				description="Even in quiet hours or a pause"
				checked={prefs.wakeForImminentTrips}
				disabled={disabled}
				onChange={(wakeForImminentTrips) => onChange({ wakeForImminentTrips })}
			/>
		</CardGroup>
	);
}

function PauseOptions({ prefs, disabled, onChange }: PrefsSectionProps) {
	const { DateTimePicker } = usePlatformComponents();
	const { now, timeZone } = useClock();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const pauseUntil = (end: Date) => onChange({ pausedUntil: end.toISOString() });
	const buttonProps = { appearance: "outline", size: "small", disabled, style: styles.option } as const;

	return (
		<View>
			<ListRow icon="bed-outline" title="Pause for crew rest" description="Alerts wait, starting now" />
			<View style={styles.options}>
				{PAUSE_PRESETS_MS.map((durationMs) => (
					<Button
						key={durationMs}
						label={formatDuration(durationMs)}
						aria-label={`Pause for ${formatDuration(durationMs)}`}
						onPress={() => pauseUntil(new Date(now.getTime() + durationMs))}
						{...buttonProps}
					/>
				))}
				<Button
					label="Until a time"
					aria-label="Pause until a time"
					onPress={() => setIsPickerOpen(true)}
					{...buttonProps}
				/>
			</View>
			{isPickerOpen && (
				<DateTimePicker
					mode="time"
					title={`Pause until (${formatZoneCode(now, timeZone)})`}
					value={prefs.quietEnd}
					onCancel={() => setIsPickerOpen(false)}
					onConfirm={(time) => {
						setIsPickerOpen(false);
						pauseUntil(findNextTimeOfDay(time, timeZone, now));
					}}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	options: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.lg,
	},
	stackedButton: { marginTop: SPACING.sm },
	option: { flexGrow: 1, minWidth: 64 },
});
