import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { PageDirection } from "../../model/calendar-dates.model";

const ACTIVATION_DISTANCE = 20;
const PAGING_DISTANCE = 60;

/** Calls `onPage` after a horizontal swipe. A vertical drag is left to the scroll view in `children`. */
export function SwipePager({ onPage, children }: { onPage: (direction: PageDirection) => void; children: ReactNode }) {
	const swipe = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.onEnd(({ translationX }, isSuccessful) => {
			if (isSuccessful && Math.abs(translationX) >= PAGING_DISTANCE) onPage(translationX < 0 ? 1 : -1);
		});

	return (
		<GestureDetector gesture={swipe} touchAction="pan-y">
			<View collapsable={false} style={styles.page}>
				{children}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({ page: { flex: 1 } });
