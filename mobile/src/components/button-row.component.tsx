import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../model/metrics.model";
import { useFontScale } from "./font-scale.hooks";

const MIN_BUTTON_WIDTH = 130;

/** Buttons of equal width. They stack when the system text size leaves too little room. */
export function ButtonRow({ children }: { children: ReactNode }) {
	const fontScale = useFontScale();
	return (
		<View style={styles.row}>
			{Children.map(
				children,
				(child) => child && <View style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }}>{child}</View>,
			)}
		</View>
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md } });
