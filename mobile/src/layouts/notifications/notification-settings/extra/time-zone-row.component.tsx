import { formatZoneCity, formatZoneCode } from "@crewlark/domain/time/time-format";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../../components/icon.component";
import { ActionSheet } from "../../../../components/sheets/action-sheet.component";
import { TimeZoneSheet } from "../../../../components/sheets/time-zone-sheet.component";
import { Text } from "../../../../components/text.component";
import { Touchable } from "../../../../components/touchable.component";
import { SPACING, TOUCH_TARGET_SIZE } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";
import type { PrefsSectionProps } from "./prefs-section";

export function TimeZoneRow({ prefs, disabled, onChange }: PrefsSectionProps) {
	const { now, timeZone: deviceTimeZone } = useClock();
	const [openSheet, setOpenSheet] = useState<"mode" | "zone" | null>(null);
	const closeSheet = () => setOpenSheet(null);
	const valueColor = disabled ? "textMuted" : "primary";

	return (
		<>
			<Touchable disabled={disabled} onPress={() => setOpenSheet("mode")} style={styles.row}>
				<View style={styles.text}>
					<Text variant="secondary" color="textMuted">
						{prefs.timeZonePinned ? "Time zone · pinned" : "Time zone · automatic"}
					</Text>
					<Text variant="secondary" weight="bold" color={valueColor}>
						{`${formatZoneCity(prefs.timeZone)} (${formatZoneCode(now, prefs.timeZone)})`}
					</Text>
				</View>
				<Icon name="chevron-forward" size={16} color={valueColor} />
			</Touchable>
			{openSheet === "mode" && (
				<ActionSheet
					title="Time zone for quiet hours"
					onClose={closeSheet}
					actions={[
						{
							icon: prefs.timeZonePinned ? "radio-button-off" : "radio-button-on",
							title: "Automatic",
							description: "Follows your device as you travel",
							onPress: () => onChange({ timeZonePinned: false, deviceTimeZone }),
						},
						{
							icon: prefs.timeZonePinned ? "radio-button-on" : "radio-button-off",
							title: "Pin a time zone",
							description: "Stays the same wherever you are",
							onPress: () => setOpenSheet("zone"),
						},
					]}
				/>
			)}
			{openSheet === "zone" && (
				<TimeZoneSheet
					title="Pin a time zone"
					value={prefs.timeZone}
					onClose={closeSheet}
					onSelect={(timeZone) => {
						closeSheet();
						onChange({ timeZone, timeZonePinned: true });
					}}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	text: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.md },
});
