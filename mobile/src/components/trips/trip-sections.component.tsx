import type { Leg, TripSnapshot } from "@crewlark/domain/trips/trip.schema";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { Card } from "../card.component";
import { SectionHeader } from "../section-header.component";
import { Text } from "../text.component";
import { LegRail } from "./leg-rail.component";

interface DetailSectionProps {
	title: string;
	trailing?: ReactNode;
	children: ReactNode;
}

export function DetailSection({ title, trailing, children }: DetailSectionProps) {
	return (
		<View role="group" aria-label={title} style={styles.section}>
			<SectionHeader title={title} trailing={trailing} />
			{children}
		</View>
	);
}

/** Memoised, so that a change to the crew does not render the itinerary. */
export const LegsSection = memo(function LegsSection({ legs, before }: { legs: Leg[]; before?: TripSnapshot }) {
	return (
		<DetailSection
			title="Legs"
			trailing={
				<Text variant="secondary" color="textMuted">
					Airport local time
				</Text>
			}
		>
			<LegRail legs={legs} before={before} />
		</DetailSection>
	);
});

export function NotesSection({ notes }: { notes: string | null }) {
	if (!notes) return null;
	return (
		<DetailSection title="Notes">
			<Card padded>
				<Text selectable>{notes}</Text>
			</Card>
		</DetailSection>
	);
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
