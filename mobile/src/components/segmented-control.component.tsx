import { View } from "react-native";
import { RADIUS, SPACING } from "../model/metrics.model";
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
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => (
				<Touchable
					key={option.value}
					role="radio"
					aria-checked={option.value === value}
					hitSlop={SPACING.xs}
					onPress={() => onChange(option.value)}
					style={[styles.segment, option.value === value && styles.selected]}
				>
					<Text
						variant="secondary"
						weight="semibold"
						color={option.value === value ? "onPrimary" : "textMuted"}
						align="center"
						maxFontSizeMultiplier={1.4}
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
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.pill,
	},
	selected: { backgroundColor: colors.primary },
}));
