import type { Leg, TripSnapshot } from "@crewlark/domain/trips/trip.schema";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { listStops, type Stop, type StopTime } from "../../model/itinerary.model";
import { RADIUS, SPACING, TYPOGRAPHY } from "../../model/metrics.model";
import { Card } from "../card.component";
import { Icon } from "../icon.component";
import { MAX_FONT_SCALE, Text } from "../text.component";
import { createThemedStyles, useColors } from "../theme.hooks";

const MARKER_SIZE = 12;
const CLOCK_TIME_WIDTH = 46;
const SUFFIX_CHARACTER_WIDTH = 8;

interface LegRailProps {
	legs: Leg[];
	/** Airports and times that differ from this snapshot are highlighted. */
	before?: TripSnapshot;
}

/** The airports of a trip on a dotted rail, with local times, flight durations, UTC times and stopovers. */
export function LegRail({ legs, before }: LegRailProps) {
	const styles = useStyles();
	const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
	const stops = useMemo(() => listStops(legs, before), [legs, before]);
	const timeColumnWidth = estimateTimeColumnWidth(stops) * fontScale;

	return (
		<Card role="list" aria-label="Itinerary" style={styles.card}>
			{stops.map((stop, index) => (
				<View key={index} accessible role="listitem" style={styles.stop}>
					<RailSegment stop={stop} markerRowHeight={TYPOGRAPHY.input.lineHeight * fontScale} />
					<View style={styles.stopBody}>
						<View style={styles.columns}>
							<StopLabel stop={stop} />
							<View style={styles.times}>
								{stop.arrival && <TimeRow label="Arr" stopTime={stop.arrival} columnWidth={timeColumnWidth} />}
								{stop.departure && <TimeRow label="Dep" stopTime={stop.departure} columnWidth={timeColumnWidth} />}
							</View>
						</View>
						{stop.outboundFlight && <FlightRow flight={stop.outboundFlight} isNumbered={legs.length > 1} />}
					</View>
				</View>
			))}
		</Card>
	);
}

/** Every row uses the width of the longest time, so that the times align. */
function estimateTimeColumnWidth(stops: Stop[]): number {
	const suffixLengths = stops
		.flatMap(({ arrival, departure }) => [arrival, departure])
		.map((stopTime) => (stopTime ? stopTime.dayOffset.length + stopTime.zoneCode.length : 0));
	return CLOCK_TIME_WIDTH + Math.max(...suffixLengths) * SUFFIX_CHARACTER_WIDTH;
}

function RailSegment({ stop, markerRowHeight }: { stop: Stop; markerRowHeight: number }) {
	const styles = useStyles();
	const colors = useColors();
	return (
		<View aria-hidden style={styles.rail}>
			<View style={[styles.markerRow, { height: markerRowHeight }]}>
				<View style={[styles.marker, !stop.arrival && styles.startMarker, !stop.departure && styles.endMarker]} />
			</View>
			{stop.departure && (
				<View style={styles.dottedLine}>
					<Svg width={MARKER_SIZE} height="100%" style={StyleSheet.absoluteFill}>
						<Line
							x1={MARKER_SIZE / 2}
							x2={MARKER_SIZE / 2}
							y1={1}
							y2="100%"
							stroke={colors.outline}
							strokeWidth={2}
							strokeLinecap="round"
							strokeDasharray="0.1 5.9"
						/>
					</Svg>
				</View>
			)}
		</View>
	);
}

function StopLabel({ stop }: { stop: Stop }) {
	const styles = useStyles();
	const { fontScale } = useWindowDimensions();
	return (
		<View style={[styles.stopLabel, { flexBasis: 56 * fontScale }]}>
			<View style={styles.airport}>
				<Text variant="input" weight="bold" color={stop.isAirportChanged ? "warning" : "text"}>
					{stop.code}
				</Text>
				{stop.name !== null && (
					<Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.airportName}>
						{stop.name}
					</Text>
				)}
			</View>
			{stop.stopover !== null && (
				<Text variant="secondary" color="textMuted" style={styles.stopover}>
					{stop.stopover}
				</Text>
			)}
		</View>
	);
}

function TimeRow({ label, stopTime, columnWidth }: { label: string; stopTime: StopTime; columnWidth: number }) {
	const styles = useStyles();
	const { day, time, dayOffset, zoneCode, isChanged } = stopTime;
	return (
		<View style={styles.timeRow}>
			<Text variant="secondary" color="textMuted">
				{`${label} ${day}`}
			</Text>
			<Text variant="input" weight="semibold" color={isChanged ? "warning" : "text"} style={{ minWidth: columnWidth }}>
				{time}
				<Text variant="tag" weight="semibold" color={isChanged ? "warning" : "textMuted"}>
					{` ${zoneCode}`}
				</Text>
				{dayOffset !== "" && (
					<Text variant="tag" color={isChanged ? "warning" : "primary"}>
						{` ${dayOffset}`}
					</Text>
				)}
			</Text>
		</View>
	);
}

function FlightRow({ flight, isNumbered }: { flight: NonNullable<Stop["outboundFlight"]>; isNumbered: boolean }) {
	const styles = useStyles();
	return (
		<View style={styles.flight}>
			<Icon name="airplane" size={13} color="outline" />
			<Text variant="tag" weight="regular" color="textMuted">
				{isNumbered ? `Leg ${flight.seq} · ${flight.duration}` : flight.duration}
			</Text>
			<Text variant="tag" weight="regular" color="textMuted" style={styles.utcTimes}>
				{flight.utcTimes}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	card: { paddingVertical: 14, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
	stop: { flexDirection: "row", gap: SPACING.md },
	rail: { width: MARKER_SIZE },
	markerRow: { justifyContent: "center" },
	marker: {
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		borderRadius: RADIUS.pill,
		borderWidth: 2,
		borderColor: colors.outline,
	},
	startMarker: { backgroundColor: colors.success, borderColor: colors.success },
	endMarker: { backgroundColor: colors.danger, borderColor: colors.danger },
	dottedLine: { flex: 1 },
	stopBody: { flex: 1 },
	columns: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
	stopLabel: { flexGrow: 1, flexShrink: 1 },
	airport: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
	airportName: { maxWidth: "100%" },
	stopover: { marginTop: SPACING.xs },
	times: { maxWidth: "100%", gap: 2 },
	timeRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "flex-end",
		columnGap: SPACING.sm,
	},
	flight: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, paddingVertical: SPACING.sm },
	utcTimes: { marginLeft: "auto" },
}));
