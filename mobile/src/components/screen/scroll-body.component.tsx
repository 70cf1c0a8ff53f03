import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "../../model/metrics.model";
import { useWindowLayout } from "../theme.hooks";
import { usePullToRefresh } from "./pull-to-refresh.hooks";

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
	return (
		<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={usePullToRefresh(onRefresh)}>
			{header}
			<View style={[styles.column, { paddingHorizontal: gutter, paddingBottom: SPACING.xl + bottom }]}>{children}</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", gap: SPACING.lg, paddingTop: SPACING.lg },
});
