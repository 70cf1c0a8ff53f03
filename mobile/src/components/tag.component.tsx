import { View } from "react-native";
import { RADIUS, SPACING } from "../model/metrics.model";
import { Text } from "./text.component";
import { createThemedStyles } from "./theme.hooks";

const TEXT_COLORS = { filled: "onPrimary", outline: "primary", onBrand: "onBrand" } as const;

/** `filled` marks a trip code. `outline` and `onBrand` mark a registration. */
export function Tag({ label, appearance = "filled" }: { label: string; appearance?: keyof typeof TEXT_COLORS }) {
	const styles = useStyles();
	return (
		<View style={[styles.tag, styles[appearance]]}>
			<Text variant="tag" color={TEXT_COLORS[appearance]}>
				{label}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	tag: {
		maxWidth: "100%",
		borderRadius: RADIUS.tag,
		borderWidth: 1,
		paddingHorizontal: SPACING.sm - 1,
		paddingVertical: 3,
	},
	filled: { backgroundColor: colors.primary, borderColor: colors.primary },
	outline: { borderColor: colors.primary },
	onBrand: { borderColor: colors.onBrand },
}));
