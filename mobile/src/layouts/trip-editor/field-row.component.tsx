import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "../../components/font-scale.hooks";
import { SPACING } from "../../model/metrics.model";

const MIN_FIELD_WIDTH = 150;

/** Fields of equal width. They stack when the system text size leaves too little room. */
export function FieldRow({ children }: { children: ReactNode }) {
	const fontScale = useFontScale();
	return (
		<View style={styles.row}>
			{Children.map(children, (child) => (
				<View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{child}</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
	cell: { flexGrow: 1, flexShrink: 1 },
});
