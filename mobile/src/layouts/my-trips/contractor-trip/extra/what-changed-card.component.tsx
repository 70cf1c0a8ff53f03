import { formatTimeAgo } from "@crewlark/domain/time/time-format";
import { listCrewChanges } from "@crewlark/domain/trips/trip-change";
import type { PendingChange, Trip } from "@crewlark/domain/trips/trip.schema";
import { View } from "react-native";
import { Card } from "../../../../components/card.component";
import { CommandButton } from "../../../../components/command-button.component";
import { Icon } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { ChangeList } from "../../../../components/trips/change-list.component";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";
import { useAcknowledgeChange, useIsEditUnread } from "../../../../store/my-trips/trip-responses.hooks";

/** The net change since the contractor last acknowledged `trip`. */
export function WhatChangedCard({ trip, change }: { trip: Trip; change: PendingChange }) {
	const styles = useStyles();
	const { now } = useClock();
	const isEditUnread = useIsEditUnread(trip.version);
	const acknowledgeChange = useAcknowledgeChange(trip.id);

	return (
		<Card role="group" aria-label="What changed">
			<View style={styles.header}>
				<Icon name="swap-horizontal" size={18} color="warning" />
				<Text role="heading" weight="bold" color="warning" style={styles.title}>
					What changed
				</Text>
				<Text variant="secondary" color="warning" style={styles.author}>
					{`${change.changedByName} · ${formatTimeAgo(change.changedAt, now)}`}
				</Text>
			</View>
			<View style={styles.body}>
				<ChangeList changes={listCrewChanges(change.before, trip)} />
				<CommandButton
					label="Got it"
					disabled={isEditUnread}
					command={acknowledgeChange}
					onPress={() => acknowledgeChange.mutate(trip.version)}
				/>
			</View>
		</Card>
	);
}

const useStyles = createThemedStyles((colors) => ({
	header: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		backgroundColor: colors.warningSoft,
	},
	title: { flexGrow: 1 },
	author: { maxWidth: "100%" },
	body: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.md },
}));
