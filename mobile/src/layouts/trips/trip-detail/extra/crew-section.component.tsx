import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { checkTripTakesOffers } from "@crewlark/domain/trips/trip-actions";
import { StyleSheet, View } from "react-native";
import { Card, CardGroup } from "../../../../components/card.component";
import { CommandButton } from "../../../../components/command-button.component";
import { Text } from "../../../../components/text.component";
import { CrewFill } from "../../../../components/trips/crew-fill.component";
import { DetailSection } from "../../../../components/trips/trip-sections.component";
import { buildCrewRoster } from "../../../../model/crew-roster.model";
import { SPACING } from "../../../../model/metrics.model";
import { formatCount } from "../../../../model/plural.model";
import { useClock } from "../../../../store/clock.hooks";
import { useReleaseOffers } from "../../../../store/trips/crewing.hooks";
import { AssignmentRow } from "./assignment-row.component";
import { OpenSeatRow } from "./open-seat-row.component";
import type { TripDetailProps } from "./trip-detail-handlers";

export function CrewSection(props: TripDetailProps & { isReadOnly: boolean }) {
	const { trip, isReadOnly } = props;
	const { now } = useClock();
	const { slots, releasableOffers, closedAssignments } = buildCrewRoster(trip, now);
	const hasOpenSeat = slots.some(({ assignment }) => !assignment);
	const offerViolation = hasOpenSeat && !isReadOnly ? checkTripTakesOffers(trip, now) : null;
	const renderAssignment = (assignment: Assignment) => (
		<AssignmentRow key={assignment.id} assignment={assignment} {...props} />
	);

	if (slots.length === 0) {
		return (
			<DetailSection title="Crew">
				{closedAssignments.length > 0 ? (
					<CardGroup>{closedAssignments.map(renderAssignment)}</CardGroup>
				) : (
					<Card padded>
						<Text color="textMuted">{trip.status === "draft" ? "No seats yet." : "Nobody was assigned."}</Text>
					</Card>
				)}
			</DetailSection>
		);
	}
	return (
		<DetailSection title="Crew" trailing={<CrewFill requirements={trip.requirements} />}>
			<CardGroup>
				{slots.map(({ key, crewType, assignment }) =>
					assignment ? renderAssignment(assignment) : <OpenSeatRow key={key} crewType={crewType} {...props} />,
				)}
			</CardGroup>
			{offerViolation && (
				<Text variant="secondary" color="textMuted">
					{offerViolation.message}
				</Text>
			)}
			{releasableOffers.length > 0 && (
				<View style={styles.group}>
					<CardGroup caption="Other offers">{releasableOffers.map(renderAssignment)}</CardGroup>
					{!isReadOnly && <ReleaseOffersButton tripId={trip.id} offers={releasableOffers} />}
				</View>
			)}
			{closedAssignments.length > 0 && (
				<View style={styles.group}>
					<CardGroup caption="Earlier offers">{closedAssignments.map(renderAssignment)}</CardGroup>
				</View>
			)}
		</DetailSection>
	);
}

function ReleaseOffersButton({ tripId, offers }: { tripId: string; offers: Assignment[] }) {
	const command = useReleaseOffers(tripId);
	return (
		<CommandButton
			appearance="outline"
			label={`Release ${formatCount(offers.length, "other offer")}`}
			command={command}
			onPress={() => command.mutate(offers)}
		/>
	);
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm, marginTop: SPACING.sm } });
