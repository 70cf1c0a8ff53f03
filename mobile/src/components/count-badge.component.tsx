import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS } from "../model/metrics.model";
import { Text } from "./text.component";
import { useColors } from "./theme.hooks";

const TONES = {
	alert: { background: "danger", text: "onDanger", maxCount: 99 },
	accent: { background: "accent", text: "onAccent", maxCount: 999 },
	neutral: { background: "primarySoft", text: "primary", maxCount: Infinity },
} as const;

interface CountBadgeProps {
	count: number;
	tone?: keyof typeof TONES;
	style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, tone = "alert", style }: CountBadgeProps) {
	const { background, text, maxCount } = TONES[tone];
	return (
		<View style={[styles.badge, { backgroundColor: useColors()[background] }, style]}>
			<Text variant="tag" color={text} maxFontSizeMultiplier={1.3}>
				{count > maxCount ? `${maxCount}+` : count}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		minWidth: 20,
		minHeight: 20,
		paddingHorizontal: 6,
		borderRadius: RADIUS.pill,
		alignItems: "center",
		justifyContent: "center",
	},
});
