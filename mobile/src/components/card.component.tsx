import { Divider } from "@ui-kitten/components";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACING } from "../model/metrics.model";
import { Text } from "./text.component";
import { createThemedStyles } from "./theme.hooks";

export function Card({ padded, style, ...props }: ViewProps & { padded?: boolean }) {
	const styles = useStyles();
	return <View style={[styles.card, padded && styles.padded, style]} {...props} />;
}

/** A card with a divider between its children, under an optional caption. */
export function CardGroup({ caption, children }: { caption?: string; children: ReactNode }) {
	const styles = useStyles();
	return (
		<View style={styles.group}>
			{caption !== undefined && (
				<Text role="heading" variant="secondary" weight="semibold" color="textMuted">
					{caption}
				</Text>
			)}
			<Card>
				{Children.toArray(children)
					.filter(isValidElement)
					.map((child, index) => (
						<Fragment key={child.key}>
							{index > 0 && <Divider />}
							{child}
						</Fragment>
					))}
			</Card>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	card: {
		backgroundColor: colors.surface,
		borderColor: colors.divider,
		borderWidth: 1,
		borderRadius: RADIUS.card,
		overflow: "hidden",
	},
	padded: { padding: SPACING.lg, gap: SPACING.sm },
	group: { gap: SPACING.sm },
}));
