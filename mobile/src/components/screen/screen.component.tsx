import { type ReactNode, useContext } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "../../model/metrics.model";
import { OfflineBanner } from "../states/offline-banner.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";
import { Pane } from "./pane.component";
import { IsSidePaneContext } from "./split-view.component";

interface ScreenProps {
	/** Usually a `ScreenHeader`. */
	header: ReactNode;
	/** Pinned below the header, such as a search field and a `ChipBar`. */
	toolbar?: ReactNode;
	/** Pinned above the home indicator, such as a `ButtonRow`. */
	footer?: ReactNode;
	/** Forms use `surface`, which notched fields require. */
	background?: "canvas" | "surface";
	children: ReactNode;
}

/** The frame of a screen or a pane: safe areas, header, offline banner and footer. */
export function Screen({ header, toolbar, footer, background = "canvas", children }: ScreenProps) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const { gutter, isShort } = useWindowLayout();
	const isSidePane = useContext(IsSidePaneContext);
	const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

	return (
		<View style={[styles.fill, styles[background]]}>
			<View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
				{header}
				{Boolean(toolbar) && <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>{toolbar}</View>}
			</View>
			{!isSidePane && <OfflineBanner />}
			<View style={[styles.fill, sideInsets]}>
				<Pane innerEdges={footer ? ["top", "left", "right", "bottom"] : ["top", "left", "right"]}>{children}</Pane>
			</View>
			{Boolean(footer) && (
				<View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>
					<View
						style={[
							styles.footerContent,
							{ paddingHorizontal: gutter, paddingVertical: isShort ? SPACING.sm : SPACING.md },
						]}
					>
						{footer}
					</View>
				</View>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	fill: { flex: 1 },
	canvas: { backgroundColor: colors.canvas },
	surface: { backgroundColor: colors.surface },
	header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider },
	toolbar: { gap: SPACING.sm, paddingBottom: SPACING.sm },
	footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
	footerContent: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", gap: SPACING.sm },
}));
