import { View } from "react-native";
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from "../model/metrics.model";
import { useHasLargeText } from "./font-scale.hooks";
import { Text } from "./text.component";
import { createThemedStyles } from "./theme.hooks";
import { Touchable } from "./touchable.component";

interface SegmentedControlProps<Value> {
	/** The accessible name of the group. */
	label: string;
	options: readonly { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
	label,
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>) {
	const styles = useStyles();
	const paddingHorizontal = useHasLargeText() ? SPACING.sm : SPACING.lg;
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => (
				<Touchable
					key={option.value}
					role="radio"
					aria-checked={option.value === value}
					hitSlop={SPACING.xs}
					onPress={() => onChange(option.value)}
					style={[styles.segment, { paddingHorizontal }, option.value === value && styles.selected]}
				>
					<Text
						variant="secondary"
						weight="semibold"
						color={option.value === value ? "onPrimary" : "textMuted"}
						align="center"
						maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
					>
						{option.label}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	track: { flexDirection: "row", padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceAlt },
	segment: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: 40,
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
	selected: { backgroundColor: colors.primary },
}));
