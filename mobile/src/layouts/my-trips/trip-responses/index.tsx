import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner.component";
import { SPACING } from "../../../model/metrics.model";
import type { ResponsePrompt } from "../../../model/my-trips.model";
import { AcceptedResponses } from "./extra/accepted-responses.component";
import { DeclineSheet } from "./extra/decline-sheet.component";
import { OfferResponses } from "./extra/offer-responses.component";

interface TripResponsesProps {
	trip: Trip;
	assignment: Assignment;
	prompt: ResponsePrompt;
	onResponded?: (assignment: Assignment) => void;
	onMessageAdmin: () => void;
}

/** The responses that `prompt` allows, for a trip's card and for the foot of its detail. */
export function TripResponses({ trip, assignment, prompt, onResponded, onMessageAdmin }: TripResponsesProps) {
	const [isDeclineSheetOpen, setIsDeclineSheetOpen] = useState(false);
	const openDeclineSheet = () => setIsDeclineSheetOpen(true);

	return (
		<View style={styles.responses}>
			{prompt.warning !== null && <Banner tone="warning" message={prompt.warning} />}
			{prompt.kind === "offer" ? (
				<OfferResponses
					tripVersion={trip.version}
					assignment={assignment}
					prompt={prompt}
					onAccepted={onResponded}
					onDecline={openDeclineSheet}
				/>
			) : (
				<AcceptedResponses prompt={prompt} onDecline={openDeclineSheet} onMessageAdmin={onMessageAdmin} />
			)}
			{isDeclineSheetOpen && (
				<DeclineSheet
					tripCode={trip.code}
					assignment={assignment}
					onDeclined={onResponded}
					onClose={() => setIsDeclineSheetOpen(false)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ responses: { gap: SPACING.sm } });
