import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { SPACING } from "../model/metrics.model";
import { useFontScale } from "./font-scale.hooks";

const MIN_TEXT_WIDTH = 120;

interface WrappingRowProps {
	/** A button or a short label. */
	trailing: ReactNode;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** Text with `trailing` beside it, or below it when the system text size leaves too little width. */
export function WrappingRow({ trailing, style, children }: WrappingRowProps) {
	const flexBasis = MIN_TEXT_WIDTH * useFontScale();
	return (
		<View style={[styles.row, style]}>
			<View style={[styles.text, { flexBasis }]}>{children}</View>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm, rowGap: SPACING.xs },
	text: { flexGrow: 1, flexShrink: 1 },
});
