import { StyleSheet, View } from "react-native";
import { getInitials, hashText } from "../model/avatar.model";
import { RADIUS } from "../model/metrics.model";
import { Text } from "./text.component";
import { useColors } from "./theme.hooks";

const PALETTE = ["in_progress", "completed", "confirmed", "published", "draft"] as const;

/** Initials in a colour that depends only on `name`. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
	const { text, tint } = useColors().trip[PALETTE[hashText(name) % PALETTE.length] ?? "draft"];
	return (
		<View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
			<Text
				weight="bold"
				allowFontScaling={false}
				style={{ color: text, fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) }}
			>
				{getInitials(name)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	circle: { borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
});
