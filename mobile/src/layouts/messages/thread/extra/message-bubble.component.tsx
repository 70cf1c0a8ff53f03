import { View } from "react-native";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { RADIUS, SPACING } from "../../../../model/metrics.model";

const BUBBLE_RADIUS = 18;

interface MessageBubbleProps {
	body: string;
	appearance: "incoming" | "outgoing" | "pending" | "refused";
}

export function MessageBubble({ body, appearance }: MessageBubbleProps) {
	const styles = useStyles();
	return (
		<View style={[styles.bubble, appearance === "incoming" ? styles.left : styles.right, styles[appearance]]}>
			<Text selectable testID="message-body" color={appearance === "outgoing" ? "onPrimary" : "text"}>
				{body}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	bubble: {
		maxWidth: "80%",
		paddingHorizontal: 14,
		paddingVertical: SPACING.sm,
		borderRadius: BUBBLE_RADIUS,
		borderWidth: 1,
	},
	left: { borderBottomLeftRadius: RADIUS.tag },
	right: { alignSelf: "flex-end", borderBottomRightRadius: RADIUS.tag },
	incoming: { backgroundColor: colors.surface, borderColor: colors.divider },
	outgoing: { backgroundColor: colors.primary, borderColor: colors.primary },
	pending: { backgroundColor: colors.primarySoft, borderColor: colors.primary, borderStyle: "dashed" },
	refused: { backgroundColor: colors.dangerSoft, borderColor: colors.danger },
}));
