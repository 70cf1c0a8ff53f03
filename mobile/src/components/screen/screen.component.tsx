import { createContext, type ReactNode, useContext, useMemo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from "../../model/metrics.model";
import { MaxFontScaleContext } from "../font-scale.hooks";
import { OfflineBanner } from "../states/offline-banner.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";
import { Pane } from "./pane.component";
import { IsSidePaneContext } from "./split-view.component";

/** The padding that keeps the body of a `Screen` clear of a notch in landscape. */
export const SidePaddingContext = createContext({ paddingLeft: 0, paddingRight: 0 });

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
	const sidePadding = useMemo(
		() => ({ paddingLeft: insets.left, paddingRight: insets.right }),
		[insets.left, insets.right],
	);

	return (
		<View style={[styles.fill, styles[background]]}>
			<MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
				<View style={[styles.header, sidePadding, { paddingTop: insets.top }]}>
					{header}
					{Boolean(toolbar) && <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>{toolbar}</View>}
				</View>
				{!isSidePane && <OfflineBanner />}
			</MaxFontScaleContext>
			<View style={[styles.fill, sidePadding]}>
				<Pane innerEdges={footer ? ["top", "left", "right", "bottom"] : ["top", "left", "right"]}>
					<SidePaddingContext value={sidePadding}>{children}</SidePaddingContext>
				</Pane>
			</View>
			{Boolean(footer) && (
				<View style={[styles.footer, sidePadding, { paddingBottom: insets.bottom }]}>
					<View
						style={[
							styles.footerContent,
							{ paddingHorizontal: gutter, paddingVertical: isShort ? SPACING.sm : SPACING.md },
						]}
					>
						<MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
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
