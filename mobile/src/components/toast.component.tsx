import { AccessibilityInfo, View } from "react-native";
import FlashMessage, { type MessageComponentProps, showMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_SHEET_WIDTH, RADIUS, SPACING } from "../model/metrics.model";
import { getErrorMessage } from "../store/error-message";
import { Icon } from "./icon.component";
import { Text } from "./text.component";
import { createThemedStyles, useColors } from "./theme.hooks";

const TONES = {
	success: { color: "success", icon: "checkmark-circle", durationMs: 2000 },
	info: { color: "primary", icon: "notifications", durationMs: 5000 },
	danger: { color: "danger", icon: "alert-circle", durationMs: 6000 },
} as const;
type ToastTone = keyof typeof TONES;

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
	return <FlashMessage position="top" MessageComponent={Toast} />;
}

function Toast({ message, icon: _icon, ...touchProps }: MessageComponentProps) {
	const styles = useStyles();
	const { color, icon } = TONES[message.type as ToastTone];
	return (
		<View
			{...touchProps}
			role="alert"
			style={[styles.toast, { marginTop: useSafeAreaInsets().top + SPACING.sm, borderColor: useColors()[color] }]}
		>
			<Icon name={icon} size={22} color={color} />
			<View style={styles.body}>
				<Text weight="semibold" numberOfLines={3}>
					{message.message}
				</Text>
				{Boolean(message.description) && (
					<Text variant="secondary" color="textMuted" numberOfLines={3}>
						{message.description}
					</Text>
				)}
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	toast: {
		alignSelf: "center",
		width: "94%",
		maxWidth: MAX_SHEET_WIDTH,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		backgroundColor: colors.surface,
		boxShadow: `0 6px 20px -6px ${colors.scrim}`,
	},
	body: { flex: 1 },
}));
