import { findOwnAssignment } from "@crewlark/domain/assignments/assignment-state";
import { listCrewChanges } from "@crewlark/domain/trips/trip-change";
import { formatChangeFlag } from "@crewlark/domain/trips/trip-change-wording";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { View } from "react-native";
import { Banner } from "../../../components/banner.component";
import { createThemedStyles } from "../../../components/theme.hooks";
import { showToast } from "../../../components/toast.component";
import { DisplayStatusBadge } from "../../../components/trips/display-status-badge.component";
import { TripCard } from "../../../components/trips/trip-card.component";
import { SPACING } from "../../../model/metrics.model";
import { formatCardDescription, getResponsePrompt } from "../../../model/my-trips.model";
import { useClock } from "../../../store/clock.hooks";
import { TripResponses } from "../trip-responses";

export interface OwnTripCardHandlers {
	onOpenTrip: (tripId: string) => void;
	onMessageAdmin: (tripCode: string) => void;
}

/** A trip as its contractor sees it: their state, an unacknowledged change and the responses that they may give. */
export function OwnTripCard({
	trip,
	selected,
	onOpenTrip,
	onMessageAdmin,
}: OwnTripCardHandlers & { trip: Trip; selected: boolean }) {
	const styles = useStyles();
	const clock = useClock();
	const assignment = findOwnAssignment(trip);
	if (!assignment) return null;

	const prompt = getResponsePrompt(trip, assignment, clock.now);
	const changeFlag = trip.pendingChange && formatChangeFlag(listCrewChanges(trip.pendingChange.before, trip));
	const openTrip = () => onOpenTrip(trip.id);

	return (
		<TripCard
			trip={trip}
			registration={trip.aircraft.registration}
			badge={<DisplayStatusBadge trip={trip} />}
			description={formatCardDescription(trip, assignment, clock)}
			hasAccentEdge={prompt?.kind === "offer"}
			selected={selected}
			onPress={openTrip}
			footer={
				prompt && (
					<>
						{changeFlag !== null && (
							<Banner
								flush
								tone="warning"
								icon="swap-horizontal"
								message={changeFlag}
								action={{ label: "Review", onPress: openTrip }}
							/>
						)}
						<View style={[styles.responses, (changeFlag !== null || prompt.kind !== "offer") && styles.divided]}>
							<TripResponses
								trip={trip}
								assignment={assignment}
								prompt={prompt}
								// The card moves to another section, which may be off screen.
								onResponded={({ state }) => showToast({ title: `You ${state} ${trip.code}` })}
								onMessageAdmin={() => onMessageAdmin(trip.code)}
							/>
						</View>
					</>
				)
			}
		/>
	);
}

const useStyles = createThemedStyles((colors) => ({
	responses: { paddingHorizontal: SPACING.lg, paddingBottom: 10 },
	divided: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.divider },
}));
