import { StyleSheet, View } from "react-native";
import { listCalendarStatuses } from "../../model/calendar-trips.model";
import { DISPLAY_STATUS_LABELS } from "../../model/display-status.model";
import { RADIUS, SPACING } from "../../model/metrics.model";
import { useSession } from "../../store/session/session.hooks";
import { Icon } from "../icon.component";
import { Text } from "../text.component";
import { useColors } from "../theme.hooks";
import { getBarAppearance } from "./bar-appearance";

export function CalendarLegend() {
	const colors = useColors();
	const statuses = listCalendarStatuses(useSession().user.role);
	// Wrapping by halves keeps the two lines of a narrow legend equally long.
	const halves = [statuses.slice(0, statuses.length / 2), statuses.slice(statuses.length / 2)];

	return (
		<View role="group" aria-label="Legend" style={[styles.items, styles.legend]}>
			{halves.map((half, index) => (
				<View key={index} style={styles.items}>
					{half.map((status) => {
						const { icon, color, frameStyle } = getBarAppearance(colors, status);
						return (
							<View key={status} style={styles.item}>
								<View style={[styles.swatch, frameStyle]}>
									<Icon name={icon} size={11} style={{ color }} />
								</View>
								<Text variant="tag" weight="regular" color="textMuted">
									{DISPLAY_STATUS_LABELS[status]}
								</Text>
							</View>
						);
					})}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	legend: { paddingHorizontal: SPACING.sm, paddingVertical: 10 },
	items: {
		maxWidth: "100%",
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "center",
		columnGap: SPACING.md,
		rowGap: 6,
	},
	item: { flexDirection: "row", alignItems: "center", gap: 5 },
	swatch: { width: 18, height: 18, borderRadius: RADIUS.tag, alignItems: "center", justifyContent: "center" },
});
