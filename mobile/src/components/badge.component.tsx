import { StyleSheet, View } from "react-native";
import type { StatusColors } from "../model/colors.model";
import { RADIUS, SPACING } from "../model/metrics.model";
import { Icon, type IconName } from "./icon.component";
import { Text } from "./text.component";

interface BadgeProps {
	label: string;
	icon: IconName;
	colors: Pick<StatusColors, "text" | "tint">;
}

/** A status as a colour, an icon and a word. */
export function Badge({ label, icon, colors }: BadgeProps) {
	return (
		<View style={[styles.badge, { backgroundColor: colors.tint }]}>
			<Icon name={icon} size={13} style={{ color: colors.text }} />
			<Text variant="tag" style={[styles.label, { color: colors.text }]}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		borderRadius: RADIUS.tag,
		paddingHorizontal: SPACING.sm,
		paddingVertical: SPACING.xs,
	},
	label: { flexShrink: 1 },
});
