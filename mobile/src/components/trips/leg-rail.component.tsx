import type { Leg, TripSnapshot } from "@crewlark/domain/trips/trip.schema";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { listStops, type Stop } from "../../model/itinerary.model";
import { RADIUS, SPACING, TYPOGRAPHY } from "../../model/metrics.model";
import { Card } from "../card.component";
import { useFontScale } from "../font-scale.hooks";
import { Icon } from "../icon.component";
import { Text } from "../text.component";
import { createThemedStyles, useColors, useWindowLayout } from "../theme.hooks";
import { LegStop } from "./leg-stop.component";

const MARKER_SIZE = 12;
const CLOCK_TIME_WIDTH = 48;
const ZONE_CHARACTER_WIDTH = 8;
const DAY_OFFSET_WIDTH = 22;
/** The width that a card needs besides its time column to show each airport beside its times. */
const MIN_LABELS_WIDTH = 236;

interface LegRailProps {
	legs: Leg[];
	/** Airports and times that differ from this snapshot are highlighted. */
	before?: TripSnapshot;
}

/** The airports of a trip on a dotted rail, with local times, flight durations, UTC times and stopovers. */
export function LegRail({ legs, before }: LegRailProps) {
	const styles = useStyles();
	const window = useWindowDimensions();
	const { gutter } = useWindowLayout();
	const [cardWidth, setCardWidth] = useState(window.width - 2 * gutter);
	const stops = useMemo(() => listStops(legs, before), [legs, before]);
	const fontScale = useFontScale();
	const timeColumnWidth = estimateTimeColumnWidth(stops) * fontScale;
	const isStacked = cardWidth < MIN_LABELS_WIDTH * fontScale + timeColumnWidth;

	return (
		<Card
			role="list"
			aria-label="Itinerary"
			onLayout={(event) => setCardWidth(event.nativeEvent.layout.width)}
			style={styles.card}
		>
			{stops.map((stop, index) => (
				<View key={index} accessible role="listitem" style={styles.stop}>
					<RailSegment stop={stop} markerRowHeight={TYPOGRAPHY.input.lineHeight * fontScale} />
					<View style={styles.stopBody}>
						<LegStop stop={stop} timeColumnWidth={timeColumnWidth} isStacked={isStacked} />
						{stop.outboundFlight && <FlightRow flight={stop.outboundFlight} isNumbered={legs.length > 1} />}
					</View>
				</View>
			))}
		</Card>
	);
}

/** Every row uses the width of the longest time, so that the times align. */
function estimateTimeColumnWidth(stops: Stop[]): number {
	const suffixWidths = stops
		.flatMap(({ arrival, departure }) => [arrival, departure])
		.filter((stopTime) => stopTime !== null)
		.map(({ zoneCode, dayOffset }) => zoneCode.length * ZONE_CHARACTER_WIDTH + (dayOffset ? DAY_OFFSET_WIDTH : 0));
	return CLOCK_TIME_WIDTH + Math.max(...suffixWidths);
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
	flight: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, paddingVertical: SPACING.sm },
	utcTimes: { marginLeft: "auto" },
}));
