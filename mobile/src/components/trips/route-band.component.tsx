import { formatDateRange } from "@crewlark/domain/time/time-format";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { getRouteEndpoints } from "../../model/itinerary.model";
import { MAX_CONTENT_WIDTH, SPACING } from "../../model/metrics.model";
import { useClock } from "../../store/clock.hooks";
import { RouteArc } from "../brand/route-arc.component";
import { Tag } from "../tag.component";
import { Text } from "../text.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";

const ARC_HEIGHT = 30;
const MAX_CODE_FONT_SCALE = 1.3;

interface RouteBandProps {
	trip: Pick<Trip, "legs" | "startDate" | "endDate" | "aircraft">;
	badge: ReactNode;
}

/** The navy band at the top of a trip's detail: its airports, dates, aircraft and `badge`. */
export function RouteBand({ trip, badge }: RouteBandProps) {
	const styles = useStyles();
	const { gutter } = useWindowLayout();
	const [arcWidth, setArcWidth] = useState(0);
	const { origin, destination, isRoundTrip } = getRouteEndpoints(trip.legs);
	const dates = formatDateRange(trip.startDate, trip.endDate, { showWeekday: false, currentDate: useClock().today });

	return (
		<View role="group" aria-label="Trip summary" style={styles.band}>
			<View style={[styles.content, { paddingHorizontal: gutter }]}>
				<View style={styles.codes}>
					<Text variant="display" color="onBrand" maxFontSizeMultiplier={MAX_CODE_FONT_SCALE} style={styles.code}>
						{origin.code}
					</Text>
					<View style={styles.arc} onLayout={(event) => setArcWidth(event.nativeEvent.layout.width)}>
						{arcWidth > 0 && <RouteArc width={arcWidth} height={ARC_HEIGHT} />}
					</View>
					<Text
						variant="display"
						color="onBrand"
						align="right"
						maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
						style={styles.code}
					>
						{destination.code}
					</Text>
				</View>
				<View style={styles.captions}>
					<Text variant="secondary" color="onBrandMuted" numberOfLines={2} style={styles.airportName}>
						{origin.name ?? ""}
					</Text>
					<View style={styles.dates}>
						<Text variant="secondary" weight="semibold" color="onBrand" align="center">
							{dates}
						</Text>
						{(isRoundTrip || trip.legs.length > 2) && (
							<Text variant="tag" weight="regular" color="onBrandMuted" align="center">
								{isRoundTrip ? "Round trip" : `${trip.legs.length} legs`}
							</Text>
						)}
					</View>
					<Text variant="secondary" color="onBrandMuted" align="right" numberOfLines={2} style={styles.airportName}>
						{destination.name ?? ""}
					</Text>
				</View>
				<View style={styles.aircraft}>
					<Tag appearance="onBrand" label={trip.aircraft.registration} />
					<Text variant="secondary" color="onBrand" style={styles.aircraftType}>
						{trip.aircraft.type}
					</Text>
					{badge}
				</View>
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	band: { backgroundColor: colors.brandPanel },
	content: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", paddingVertical: 14 },
	codes: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	code: { minWidth: 92 },
	arc: { flex: 1, height: ARC_HEIGHT, overflow: "hidden" },
	captions: { flexDirection: "row", gap: SPACING.sm },
	airportName: { flex: 1 },
	dates: { maxWidth: "50%" },
	aircraft: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm, marginTop: 14 },
	aircraftType: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
}));
