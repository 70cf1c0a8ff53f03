import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { formatDateRange } from "@crewlark/domain/time/time-format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { formatCount } from "../../model/plural.model";
import { useClock } from "../../store/clock.hooks";
import { Tag } from "../tag.component";
import { Text } from "../text.component";
import { CrewFill } from "./crew-fill.component";
import { TripStatusBadge } from "./status-badge.component";
import { TripCard } from "./trip-card.component";

interface TripSummaryCardProps {
	trip: TripSummary;
	/** Defaults to the trip's status. */
	badge?: ReactNode;
	footer?: ReactNode;
	selected?: boolean;
	onPress: () => void;
}

/** A trip's code, status, route, dates, aircraft and crew fill. */
export function TripSummaryCard({ trip, badge, ...cardProps }: TripSummaryCardProps) {
	const dates = formatDateRange(trip.startDate, trip.endDate, { currentDate: useClock().today });
	return (
		<TripCard
			trip={trip}
			badge={badge ?? <TripStatusBadge status={trip.status} />}
			description={`${dates} · ${formatCount(trip.route.length - 1, "leg")}`}
			{...cardProps}
		>
			<View style={styles.row}>
				<Tag appearance="outline" label={trip.aircraft.registration} />
				<Text variant="secondary" color="textMuted" numberOfLines={2} style={styles.aircraftType}>
					{trip.aircraft.type}
				</Text>
				{trip.status !== "cancelled" && <CrewFill requirements={trip.requirements} />}
			</View>
		</TripCard>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
	aircraftType: { flexGrow: 1, flexBasis: 68 },
});
