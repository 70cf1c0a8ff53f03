import { ScrollView, View } from "react-native";
import { RADIUS, SPACING } from "../../model/metrics.model";
import { Button, type ButtonProps } from "../button.component";
import { useFontScale, useHasLargeText } from "../font-scale.hooks";
import { Icon, type IconName } from "../icon.component";
import { Text } from "../text.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";

const MAX_TEXT_WIDTH = 340;

interface EmptyStateProps {
	icon: IconName;
	title: string;
	description?: string;
	action?: ButtonProps;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps) {
	const styles = useStyles();
	const hasLargeText = useHasLargeText();
	const isCompact = useWindowLayout().isShort || hasLargeText;
	const textStyle = { maxWidth: MAX_TEXT_WIDTH * useFontScale() };
	return (
		<ScrollView
			alwaysBounceVertical={false}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.container, isCompact && styles.compact]}
		>
			{!isCompact && (
				<View style={styles.circle}>
					<Icon name={icon} size={36} />
				</View>
			)}
			<Text variant="heading" align="center" style={textStyle}>
				{title}
			</Text>
			{description !== undefined && (
				<Text color="textMuted" align="center" style={textStyle}>
					{description}
				</Text>
			)}
			{action && <Button style={styles.action} {...action} />}
		</ScrollView>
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
	compact: { paddingVertical: SPACING.lg },
	circle: {
		width: 80,
		height: 80,
		marginBottom: SPACING.sm,
		borderRadius: RADIUS.pill,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.primarySoft,
	},
	action: { marginTop: SPACING.md },
}));
