import type { TripChange } from "@crewlark/domain/trips/trip-change";
import { type ChangeRow, describeChange, formatRow } from "@crewlark/domain/trips/trip-change-wording";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { Icon } from "../icon.component";
import { Text } from "../text.component";

/** Each change as a headline above its old and new values. It has no padding or frame of its own. */
export function ChangeList({ changes }: { changes: readonly TripChange[] }) {
	return (
		<View style={styles.list}>
			{changes.map(describeChange).map(({ headline, rows }, index) => (
				<View key={index} style={styles.change}>
					<Text weight="semibold">{headline}</Text>
					{rows.map((row) => (
						<ChangeValues key={row.label} row={row} />
					))}
				</View>
			))}
		</View>
	);
}

function ChangeValues({ row }: { row: ChangeRow }) {
	const { label, oldValue, newValue } = row;
	return (
		<View accessible role="group" aria-label={formatRow(row)} style={styles.row}>
			<Text variant="secondary">{label}</Text>
			<View style={styles.values}>
				{oldValue !== null && (
					<Text variant="secondary" color="textMuted" style={[styles.value, styles.oldValue]}>
						{oldValue}
					</Text>
				)}
				{newValue !== null && (
					<View style={styles.newValue}>
						{oldValue !== null && <Icon name="arrow-forward" size={13} color="warning" />}
						<Text variant="secondary" weight="bold" style={styles.value}>
							{newValue}
						</Text>
					</View>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: SPACING.md },
	change: { gap: 6 },
	row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.md },
	values: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
	value: { flexShrink: 1 },
	oldValue: { textDecorationLine: "line-through" },
	newValue: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
