import { formatDateRange } from "@crewlark/domain/time/time-format";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getRouteEndpoints } from "../../model/itinerary.model";
import { SPACING } from "../../model/metrics.model";
import { useClock } from "../../store/clock.hooks";
import { RouteArc } from "../brand/route-arc.component";
import { useHasLargeText } from "../font-scale.hooks";
import { BrandBand } from "../screen/brand-band.component";
import { Tag } from "../tag.component";
import { Text } from "../text.component";

const ARC_HEIGHT = 30;
const MIN_AIRCRAFT_TYPE_WIDTH = 96;

interface RouteBandProps {
	trip: Pick<Trip, "legs" | "startDate" | "endDate" | "aircraft">;
	badge: ReactNode;
}

/** The navy band at the top of a trip's detail: its airports, dates, aircraft and `badge`. */
export function RouteBand({ trip, badge }: RouteBandProps) {
	const isStacked = useHasLargeText();
	const flexBasis = isStacked ? "auto" : MIN_AIRCRAFT_TYPE_WIDTH;
	const [arcWidth, setArcWidth] = useState(0);
	const { origin, destination, isRoundTrip } = getRouteEndpoints(trip.legs);
	const dates = formatDateRange(trip.startDate, trip.endDate, { showWeekday: false, currentDate: useClock().today });
	const dateCaption = (
		<View style={isStacked ? styles.stackedDates : styles.inlineDates}>
			<Text variant="secondary" weight="semibold" color="onBrand" align="center">
				{dates}
			</Text>
			{(isRoundTrip || trip.legs.length > 2) && (
				<Text variant="tag" weight="regular" color="onBrandMuted" align="center">
					{isRoundTrip ? "Round trip" : `${trip.legs.length} legs`}
				</Text>
			)}
		</View>
	);

	return (
		<BrandBand role="group" aria-label="Trip summary" contentStyle={styles.content}>
			<View style={styles.codes}>
				<Text variant="display" color="onBrand" style={styles.code}>
					{origin.code}
				</Text>
				<View style={styles.arc} onLayout={(event) => setArcWidth(event.nativeEvent.layout.width)}>
					{arcWidth > 0 && <RouteArc width={arcWidth} height={ARC_HEIGHT} />}
				</View>
				<Text
					variant="display"
					color="onBrand"
					align="right"

					style={styles.code}
				>
					{destination.code}
				</Text>
			</View>
			<View style={styles.captions}>
				<Text variant="secondary" color="onBrandMuted" numberOfLines={2} style={styles.airportName}>
					{origin.name ?? ""}
				</Text>
				{!isStacked && dateCaption}
				<Text variant="secondary" color="onBrandMuted" align="right" numberOfLines={2} style={styles.airportName}>
					{destination.name ?? ""}
				</Text>
			</View>
			{isStacked && dateCaption}
			<View style={styles.aircraft}>
				<Tag appearance="onBrand" label={trip.aircraft.registration} />
				<Text variant="secondary" color="onBrand" style={[styles.aircraftType, { flexBasis }]}>
					{trip.aircraft.type}
				</Text>
				{badge}
			</View>
		</BrandBand>
	);
}

const styles = StyleSheet.create({
	content: { paddingVertical: 14 },
	codes: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	code: { minWidth: 92 },
	arc: { flex: 1, height: ARC_HEIGHT, overflow: "hidden" },
	captions: { flexDirection: "row", gap: SPACING.sm },
	airportName: { flex: 1 },
	inlineDates: { maxWidth: "50%" },
	stackedDates: { marginTop: SPACING.sm },
	aircraft: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm, marginTop: 14 },
	aircraftType: { flexGrow: 1, flexShrink: 1 },
});
