import { AccessibilityInfo, View } from "react-native";
import FlashMessage, { hideMessage, type MessageComponentProps, showMessage } from "react-native-flash-message";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_SHEET_WIDTH, RADIUS, SPACING } from "../model/metrics.model";
import { getErrorMessage } from "../store/error-message";
import { IconButton } from "./icon-button.component";
import { Icon } from "./icon.component";
import { Text } from "./text.component";
import { createThemedStyles, useColors } from "./theme.hooks";
import { Touchable } from "./touchable.component";

const TONES = {
	success: { color: "success", icon: "checkmark-circle", durationMs: 2000 },
	info: { color: "primary", icon: "notifications", durationMs: 4000 },
	danger: { color: "danger", icon: "alert-circle", durationMs: 6000 },
} as const;
type ToastTone = keyof typeof TONES;

const DISMISS_SWIPE_DISTANCE = 12;
const ENTERING_ANIMATION = FadeInUp.duration(180);

interface ToastOptions {
	title: string;
	body?: string;
	tone?: ToastTone;
	onPress?: () => void;
}

/** A toast covers the header, so use one only for a result that the screen does not already show. */
export function showToast({ title, body, tone = "success", onPress }: ToastOptions): void {
	showMessage({ message: title, description: body, type: tone, duration: TONES[tone].durationMs, onPress });
	AccessibilityInfo.announceForAccessibility(body ? `${title}. ${body}` : title);
}

export function showErrorToast(error: unknown): void {
	showToast({ title: getErrorMessage(error), tone: "danger" });
}

export function ToastHost() {
	// When animated, the library discards a message that is shown while the previous one is fading out.
	return <FlashMessage position="top" animated={false} MessageComponent={Toast} />;
}

/** A tap runs the toast's action. The close button and an upward swipe only dismiss it. */
function Toast({ message }: MessageComponentProps) {
	const styles = useStyles();
	const colors = useColors();
	const { top } = useSafeAreaInsets();
	const { color, icon } = TONES[message.type as ToastTone];
	const swipeUp = Gesture.Pan()
		.activeOffsetY(-DISMISS_SWIPE_DISTANCE)
		.runOnJS(true)
		.onStart(() => hideMessage());

	function handlePress(): void {
		hideMessage();
		(message as Pick<ToastOptions, "onPress">).onPress?.();
	}

	return (
		<GestureDetector gesture={swipeUp}>
			<Animated.View
				role="alert"
				entering={ENTERING_ANIMATION}
				style={[styles.toast, { marginTop: top + SPACING.xs, borderColor: colors[color] }]}
			>
				<Touchable onPress={handlePress} style={styles.content}>
					<Icon name={icon} size={22} color={color} />
					<View style={styles.text}>
						<Text weight="semibold" numberOfLines={3}>
							{message.message}
						</Text>
						{Boolean(message.description) && (
							<Text variant="secondary" color="textMuted" numberOfLines={2}>
								{message.description}
							</Text>
						)}
					</View>
				</Touchable>
				<IconButton icon="close" label="Dismiss notification" onPress={hideMessage} />
			</Animated.View>
		</GestureDetector>
	);
}

const useStyles = createThemedStyles((colors) => ({
	toast: {
		alignSelf: "center",
		width: "97.5%",
		maxWidth: MAX_SHEET_WIDTH,
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADIUS.card,
		borderWidth: 1,
		backgroundColor: colors.surface,
		boxShadow: `0 6px 20px -6px ${colors.scrim}`,
	},
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingLeft: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	text: { flex: 1 },
}));
