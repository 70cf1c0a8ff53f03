import { type ReactNode, type RefObject, useContext, useState } from "react";
import { Keyboard, Pressable, type ScrollView, StyleSheet, View } from "react-native";
import { MAX_BAR_FONT_SCALE, SPACING } from "../../model/metrics.model";
import { useIsHeightCompact, useKeyboardHeight } from "../available-height.hooks";
import { useBackHandler } from "../back-handler.hooks";
import { MaxFontScaleContext } from "../font-scale.hooks";
import { Pane } from "../screen/pane.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";
import { BottomSheetFrame } from "./bottom-sheet-frame.component";
import { CenteredSheetFrame } from "./centered-sheet-frame.component";
import { DiscardPrompt } from "./discard-prompt.component";
import type { SheetHeaderProps } from "./sheet-header.component";
import { IsSheetVisibleContext } from "./sheet-host.component";
import { SheetScrollView } from "./sheet-scroll-view.component";

interface SheetProps extends SheetHeaderProps {
	/** Takes the full height and leaves padding and scrolling to `children`, for a searchable list. */
	tall?: boolean;
	/** Makes every way of dismissing the sheet ask first. */
	hasUnsavedInput?: boolean;
	/** Pinned below the content. Where height is short, it scrolls with the content, or yields to the keyboard if `tall`. */
	footer?: ReactNode;
	/** The scroll view around `children`. Unset for a `tall` sheet. */
	scrollRef?: RefObject<ScrollView | null>;
	children?: ReactNode;
}

/** A bottom sheet on phones and a centred panel on tablets. Render it in a component wrapped by `createSheet`. */
export function Sheet({ tall = false, hasUnsavedInput = false, footer, scrollRef, children, ...header }: SheetProps) {
	const styles = useStyles();
	const Frame = useWindowLayout().hasTwoPanes ? CenteredSheetFrame : BottomSheetFrame;
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const isCompact = useIsHeightCompact();
	const isKeyboardOpen = useKeyboardHeight() > 0;
	const isHeaderVisible = !(isCompact && isKeyboardOpen);
	const isFooterPinned = !isCompact || isConfirmingDiscard || (tall && !isKeyboardOpen);

	function requestClose(): void {
		Keyboard.dismiss();
		if (hasUnsavedInput) setIsConfirmingDiscard(true);
		else header.onClose();
	}
	useBackHandler(useContext(IsSheetVisibleContext), requestClose);

	const visibleFooter = isConfirmingDiscard ? (
		<DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={header.onClose} />
	) : (
		footer
	);

	return (
		<View
			role="dialog"
			aria-modal
			aria-label={header.title}
			onAccessibilityEscape={requestClose}
			style={StyleSheet.absoluteFill}
		>
			<Pressable
				aria-hidden
				tabIndex={-1}
				onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : requestClose())}
				style={[StyleSheet.absoluteFill, styles.backdrop]}
			/>
			<Frame
				header={{ ...header, onClose: requestClose }}
				isHeaderVisible={isHeaderVisible}
				tall={tall}
				canSlideClosed={!hasUnsavedInput}
			>
				<Pane innerEdges={["top", "right", "bottom", "left"]} gutter={SPACING.lg}>
					{tall ? (
						<View style={styles.tallContent}>{children}</View>
					) : (
						<SheetScrollView scrollRef={scrollRef} isKeyboardOpen={isKeyboardOpen}>
							{children}
							{!isFooterPinned && Boolean(footer) && <View style={styles.inlineFooter}>{footer}</View>}
						</SheetScrollView>
					)}
					{isFooterPinned && Boolean(visibleFooter) && (
						<View style={styles.pinnedFooter}>
							<MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{visibleFooter}</MaxFontScaleContext>
						</View>
					)}
				</Pane>
			</Frame>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	backdrop: { backgroundColor: colors.scrim },
	tallContent: { flex: 1 },
	inlineFooter: { gap: SPACING.sm },
	pinnedFooter: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
