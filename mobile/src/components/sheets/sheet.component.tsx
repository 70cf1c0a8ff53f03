import { type ReactNode, type Ref, useContext, useState } from "react";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { useBackHandler } from "../back-handler.hooks";
import { Pane } from "../screen/pane.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";
import { BottomSheetFrame } from "./bottom-sheet-frame.component";
import { CenteredSheetFrame } from "./centered-sheet-frame.component";
import { DiscardPrompt } from "./discard-prompt.component";
import type { SheetHeaderProps } from "./sheet-header.component";
import { IsSheetVisibleContext } from "./sheet-host.component";

interface SheetProps extends SheetHeaderProps {
	/** Takes the full height and leaves padding and scrolling to `children`, for a searchable list. */
	tall?: boolean;
	/** Makes every way of dismissing the sheet ask first. */
	hasUnsavedInput?: boolean;
	/** Pinned below the content. */
	footer?: ReactNode;
	/** The scroll view around `children`. Unset for a `tall` sheet. */
	scrollRef?: Ref<ScrollView>;
	children?: ReactNode;
}

/** A bottom sheet on phones and a centred panel on tablets. Render it in a component wrapped by `createSheet`. */
export function Sheet({ tall = false, hasUnsavedInput = false, footer, scrollRef, children, ...header }: SheetProps) {
	const styles = useStyles();
	const Frame = useWindowLayout().hasTwoPanes ? CenteredSheetFrame : BottomSheetFrame;
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

	function requestClose(): void {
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
			<Frame header={{ ...header, onClose: requestClose }} tall={tall} canSlideClosed={!hasUnsavedInput}>
				<Pane innerEdges={["top", "right", "bottom", "left"]} gutter={SPACING.lg}>
					{tall ? (
						<View style={styles.tallContent}>{children}</View>
					) : (
						<ScrollView
							ref={scrollRef}
							keyboardShouldPersistTaps="handled"
							alwaysBounceVertical={false}
							style={styles.scroll}
							contentContainerStyle={styles.content}
						>
							{children}
						</ScrollView>
					)}
					{Boolean(visibleFooter) && <View style={styles.footer}>{visibleFooter}</View>}
				</Pane>
			</Frame>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	backdrop: { backgroundColor: colors.scrim },
	tallContent: { flex: 1 },
	scroll: { flexGrow: 0 },
	content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
	footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
