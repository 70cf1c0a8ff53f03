import type { ErrorEntry } from "@crewlark/domain/diagnostics/diagnostics.schema";
import { formatDateTimeWithZone } from "@crewlark/domain/time/time-format";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/card.component";
import { PagedList } from "../../../components/screen/paged-list.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import { Text } from "../../../components/text.component";
import { ToneBadge } from "../../../components/tone-badge.component";
import { SPACING } from "../../../model/metrics.model";
import { useClock } from "../../../store/clock.hooks";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";

const SOURCE_BADGES = {
	server: { label: "Server", icon: "server", tone: "error" },
	app: { label: "App crash", icon: "bug", tone: "error" },
	mail: { label: "Mail", icon: "mail", tone: "warning" },
	push: { label: "Push", icon: "notifications", tone: "warning" },
} as const;

export function ErrorListLayout({ query }: { query: PagedQuery<ErrorEntry> }) {
	return (
		<PagedList
			query={query}
			appearance="cards"
			renderItem={(entry) => <ErrorCard entry={entry} />}
			emptyState={
				<EmptyState
					icon="checkmark-circle-outline"
					title="No recent errors"
					description="Server, mail and push failures and app crashes show here."
					action={{ label: "Check again", appearance: "outline", onPress: () => void query.refetch() }}
				/>
			}
		/>
	);
}

function ErrorCard({ entry }: { entry: ErrorEntry }) {
	const badge = SOURCE_BADGES[entry.source];
	return (
		<Card padded role="group" aria-label={badge.label}>
			<View style={styles.header}>
				<ToneBadge {...badge} />
				<Text variant="secondary" color="textMuted">
					{formatDateTimeWithZone(entry.at, useClock().timeZone)}
				</Text>
			</View>
			<Text selectable variant="secondary">
				{entry.message}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: SPACING.sm,
	},
});
