import { View } from "react-native";
import { RADIUS, SPACING } from "../../model/metrics.model";
import { Button, type ButtonProps } from "../button.component";
import { Icon, type IconName } from "../icon.component";
import { Text } from "../text.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";

interface EmptyStateProps {
	icon: IconName;
	title: string;
	description?: string;
	action?: ButtonProps;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps) {
	const styles = useStyles();
	const { isShort } = useWindowLayout();
	return (
		<View style={[styles.container, isShort && styles.short]}>
			{!isShort && (
				<View style={styles.circle}>
					<Icon name={icon} size={36} />
				</View>
			)}
			<Text variant="heading" align="center" style={styles.text}>
				{title}
			</Text>
			{description !== undefined && (
				<Text color="textMuted" align="center" style={styles.text}>
					{description}
				</Text>
			)}
			{action && <Button style={styles.action} {...action} />}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xl,
		paddingVertical: 2 * SPACING.xxl,
	},
	short: { paddingVertical: SPACING.lg },
	circle: {
		width: 80,
		height: 80,
		marginBottom: SPACING.sm,
		borderRadius: RADIUS.pill,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.primarySoft,
	},
	text: { maxWidth: 340 },
	action: { marginTop: SPACING.md },
}));
