import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import { useState } from "react";
import { Button } from "../../../../components/button.component";
import { Card, CardGroup } from "../../../../components/card.component";
import { QueryView } from "../../../../components/states/query-view.component";
import { Text } from "../../../../components/text.component";
import { DetailSection } from "../../../../components/trips/trip-sections.component";
import type { QueryState } from "../../../../store/queries/paged-query.hooks";
import { UserTripRow } from "./user-trip-row.component";

const COLLAPSED_TRIP_COUNT = 4;

export function UserTrips({
	query,
	onOpenTrip,
}: {
	query: QueryState<TripSummary[]>;
	onOpenTrip: (tripId: string) => void;
}) {
	const [visibleCount, setVisibleCount] = useState(COLLAPSED_TRIP_COUNT);
	return (
		<DetailSection title="Upcoming trips">
			<QueryView query={query} skeleton="rows">
				{(trips) =>
					trips.length === 0 ? (
						<Card padded>
							<Text color="textMuted">No open offers or accepted trips</Text>
						</Card>
					) : (
						<CardGroup>
							{trips.slice(0, visibleCount).map((trip) => (
								<UserTripRow key={trip.id} trip={trip} onPress={() => onOpenTrip(trip.id)} />
							))}
							{trips.length > visibleCount && (
								<Button
									appearance="ghost"
									label={`Show all ${trips.length} trips`}
									onPress={() => setVisibleCount(Infinity)}
								/>
							)}
						</CardGroup>
					)
				}
			</QueryView>
		</DetailSection>
	);
}
