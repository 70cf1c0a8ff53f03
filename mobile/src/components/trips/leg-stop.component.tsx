import { View } from "react-native";
import type { Stop, StopTime } from "../../model/itinerary.model";
import { RADIUS, SPACING } from "../../model/metrics.model";
import { Text } from "../text.component";
import { createThemedStyles } from "../theme.hooks";

interface StopLayout {
	timeColumnWidth: number;
	/** Puts the times below the airport instead of beside it. */
	isStacked: boolean;
}

/** One airport of a `LegRail`, with its arrival, stopover and departure. */
export function LegStop({ stop, ...layout }: StopLayout & { stop: Stop }) {
	const styles = useStyles();
	return (
		<View style={layout.isStacked ? styles.stackedStop : styles.inlineStop}>
			<View style={layout.isStacked ? styles.stackedLabels : styles.inlineLabels}>
				<View style={styles.airport}>
					<Text variant="input" weight="bold" color={stop.isAirportChanged ? "warning" : "text"}>
						{stop.code}
					</Text>
					{stop.name !== null && (
						<Text variant="secondary" color="textMuted" numberOfLines={2} style={styles.airportName}>
							{stop.name}
						</Text>
					)}
				</View>
				{stop.stopover !== null && (
					<Text variant="secondary" color="textMuted">
						{stop.stopover}
					</Text>
				)}
			</View>
			<View style={styles.times}>
				{stop.arrival && <TimeRow label="Arr" stopTime={stop.arrival} {...layout} />}
				{stop.departure && <TimeRow label="Dep" stopTime={stop.departure} {...layout} />}
			</View>
		</View>
	);
}

function TimeRow({ label, stopTime, timeColumnWidth, isStacked }: StopLayout & { label: string; stopTime: StopTime }) {
	const styles = useStyles();
	const { day, time, dayOffset, zoneCode, isChanged } = stopTime;
	return (
		<View style={[styles.timeRow, isStacked && styles.stackedTimeRow]}>
			<Text variant="secondary" color="textMuted">
				{`${label} ${day}`}
			</Text>
			<View style={[styles.time, { minWidth: timeColumnWidth }]}>
				<Text variant="input" weight="semibold" color={isChanged ? "warning" : "text"}>
					{time}
					<Text variant="tag" weight="semibold" color={isChanged ? "warning" : "textMuted"}>
						{` ${zoneCode} `}
					</Text>
				</Text>
				{dayOffset !== "" && (
					<View style={styles.dayOffset}>
						<Text variant="tag" color="primary">
							{dayOffset}
						</Text>
					</View>
				)}
			</View>
		</View>
	);
}

const WRAPPING_ROW = { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" } as const;

const useStyles = createThemedStyles((colors) => ({
	inlineStop: { flexDirection: "row", gap: SPACING.sm },
	stackedStop: { gap: 2 },
	inlineLabels: { flex: 1, gap: SPACING.xs },
	stackedLabels: { ...WRAPPING_ROW, justifyContent: "space-between", columnGap: SPACING.sm },
	airport: { ...WRAPPING_ROW, maxWidth: "100%", columnGap: 6 },
	airportName: { maxWidth: "100%" },
	times: { gap: 2 },
	timeRow: { ...WRAPPING_ROW, justifyContent: "flex-end", columnGap: SPACING.sm },
	stackedTimeRow: { justifyContent: "space-between" },
	time: { flexDirection: "row", alignItems: "baseline" },
	dayOffset: { paddingHorizontal: 3, borderRadius: RADIUS.tag, backgroundColor: colors.primarySoft },
}));
