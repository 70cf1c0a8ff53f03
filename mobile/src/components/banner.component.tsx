import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../model/metrics.model";
import { Icon, type IconName } from "./icon.component";
import { Text } from "./text.component";
import { useColors } from "./theme.hooks";
import { Touchable } from "./touchable.component";
import { useVoiceOverAnnouncement } from "./voice-over.hooks";
import { WrappingRow } from "./wrapping-row.component";

const TONES = {
	info: { background: "primarySoft", color: "primary", icon: "information-circle" },
	success: { background: "successSoft", color: "success", icon: "checkmark-circle" },
	warning: { background: "warningSoft", color: "warning", icon: "warning" },
	error: { background: "dangerSoft", color: "danger", icon: "alert-circle" },
} as const;

interface BannerProps {
	message: string;
	tone?: keyof typeof TONES;
	icon?: IconName;
	/** Square corners, for a strip across a screen or a card. */
	flush?: boolean;
	/** Makes the whole banner a button. */
	action?: { label?: string; onPress: () => void };
}

export function Banner({ message, tone = "info", icon, flush, action }: BannerProps) {
	useVoiceOverAnnouncement(tone === "error" ? message : null);
	const { background, color, icon: defaultIcon } = TONES[tone];
	const style = [styles.banner, !flush && styles.rounded, { backgroundColor: useColors()[background] }];
	const actionLabel = action?.label !== undefined && (
		<Text variant="secondary" weight="bold" color={color}>
			{action.label}
		</Text>
	);
	const content = (
		<>
			<Icon name={icon ?? defaultIcon} size={16} color={color} />
			<WrappingRow trailing={actionLabel} style={styles.message}>
				<Text variant="secondary" weight="semibold" color={color}>
					{message}
				</Text>
			</WrappingRow>
		</>
	);
	if (!action) {
		return (
			<View role={tone === "error" ? "alert" : undefined} aria-live="polite" style={style}>
				{content}
			</View>
		);
	}
	return (
		<Touchable onPress={() => action.onPress()} style={[style, styles.pressable]}>
			{content}
			<Icon name="chevron-forward" size={16} color={color} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: 10,
	},
	rounded: { borderRadius: RADIUS.field },
	pressable: { minHeight: 44 },
	message: { flex: 1 },
});
