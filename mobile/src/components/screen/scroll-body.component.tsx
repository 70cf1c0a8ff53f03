import { type ReactNode, useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "../../model/metrics.model";
import { useWindowLayout } from "../theme.hooks";
import { usePullToRefresh } from "./pull-to-refresh.hooks";
import { SidePaddingContext } from "./screen.component";

interface ScrollBodyProps {
	/** Scrolls with the content and spans the full width. */
	header?: ReactNode;
	onRefresh?: () => Promise<unknown>;
	children: ReactNode;
}

/** A scrolling, centred column with gutters. */
export function ScrollBody({ header, onRefresh, children }: ScrollBodyProps) {
	const { gutter } = useWindowLayout();
	const { bottom } = useSafeAreaInsets();
	const sidePadding = useContext(SidePaddingContext);
	return (
		<ScrollView
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			refreshControl={usePullToRefresh(onRefresh)}
			// Cancels the padding of the screen, so that `header` reaches the sides of the window.
			style={{ marginLeft: -sidePadding.paddingLeft, marginRight: -sidePadding.paddingRight }}
		>
			{header}
			<View style={sidePadding}>
				<View style={[styles.column, { paddingHorizontal: gutter, paddingBottom: SPACING.xl + bottom }]}>
					{children}
				</View>
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", gap: SPACING.lg, paddingTop: SPACING.lg },
});
