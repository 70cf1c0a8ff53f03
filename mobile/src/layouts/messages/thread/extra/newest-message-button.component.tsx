import { View } from "react-native";
import { IconButton } from "../../../../components/icon-button.component";
import { createThemedStyles, useWindowLayout } from "../../../../components/theme.hooks";
import { RADIUS, SPACING } from "../../../../model/metrics.model";

export function NewestMessageButton({ unreadCount, onPress }: { unreadCount: number; onPress: () => void }) {
	const styles = useStyles();
	const { gutter } = useWindowLayout();
	return (
		<View style={[styles.button, { right: gutter }]}>
			<IconButton
				icon="arrow-down"
				label={unreadCount > 0 ? `Go to newest message, ${unreadCount} unread` : "Go to newest message"}
				badgeCount={unreadCount}
				onPress={onPress}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	button: {
		position: "absolute",
		bottom: SPACING.md,
		borderRadius: RADIUS.pill,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.surface,
	},
}));
