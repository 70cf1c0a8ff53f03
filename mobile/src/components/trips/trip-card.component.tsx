import type { ReactNode } from "react";
import { View } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { Card } from "../card.component";
import { ChangeTint } from "../change-tint.component";
import { Tag } from "../tag.component";
import { Text } from "../text.component";
import { createThemedStyles } from "../theme.hooks";
import { Touchable } from "../touchable.component";
import { RouteText } from "./route-text.component";

interface TripCardProps {
	trip: { id: string; code: string; route: string[] };
	/** Shown beside the code. */
	registration?: string;
	badge: ReactNode;
	/** The line below the route, such as the dates. */
	description: string;
	/** Inside the pressable area, below `description`. */
	children?: ReactNode;
	/** Outside the pressable area, for controls of their own. */
	footer?: ReactNode;
	hasAccentEdge?: boolean;
	selected?: boolean;
	onPress: () => void;
}

/** The frame that every list uses for a trip. */
export function TripCard({
	trip,
	registration,
	badge,
	description,
	children,
	footer,
	hasAccentEdge,
	selected,
	onPress,
}: TripCardProps) {
	const styles = useStyles();
	return (
		<Card role="group" aria-label={`Trip ${trip.code}`} style={selected && styles.selected}>
			{hasAccentEdge && <View style={styles.accentEdge} />}
			<Touchable onPress={() => onPress()} style={styles.content}>
				<View style={styles.tags}>
					<View style={styles.identifiers}>
						<Tag label={trip.code} />
						{registration !== undefined && <Tag appearance="outline" label={registration} />}
					</View>
					{badge}
				</View>
				<View style={styles.summary}>
					<RouteText route={trip.route} />
					<Text variant="secondary" color="textMuted">
						{description}
					</Text>
				</View>
				{children}
			</Touchable>
			{footer}
			<ChangeTint entityId={trip.id} />
		</Card>
	);
}

const useStyles = createThemedStyles((colors) => ({
	selected: { borderColor: colors.primary },
	accentEdge: { height: 4, backgroundColor: colors.accent },
	content: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
	tags: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: SPACING.sm,
	},
	identifiers: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	summary: { gap: 2 },
}));
