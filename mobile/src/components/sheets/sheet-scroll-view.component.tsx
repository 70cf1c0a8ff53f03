import { type ReactNode, type RefObject, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { computeFieldScrollOffset } from "../../model/form-layout.model";

interface SheetScrollViewProps {
	scrollRef?: RefObject<ScrollView | null>;
	isKeyboardOpen: boolean;
	children: ReactNode;
}

/** The body of a sheet. When the keyboard shortens it, it scrolls to the focused input, which iOS does not do. */
export function SheetScrollView({ scrollRef: ownerRef, isKeyboardOpen, children }: SheetScrollViewProps) {
	const defaultRef = useRef<ScrollView>(null);
	const contentRef = useRef<View>(null);
	const scrollRef = ownerRef ?? defaultRef;

	function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		if (!isKeyboardOpen || !contentRef.current) return;
		TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) =>
			scrollRef.current?.scrollTo({ y: computeFieldScrollOffset({ top, height }, layout.height) }),
		);
	}

	return (
		<ScrollView
			ref={scrollRef}
			keyboardShouldPersistTaps="handled"
			alwaysBounceVertical={false}
			onLayout={scrollToFocusedInput}
			style={styles.scroll}
		>
			<View ref={contentRef} collapsable={false} style={styles.content}>
				{children}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroll: { flexGrow: 0 },
	content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
