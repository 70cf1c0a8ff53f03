import { useState } from "react";
import { Animated, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useServerFrames } from "../store/session/session.hooks";
import { createThemedStyles } from "./theme.hooks";

const PEAK_OPACITY = 0.2;
const FADE_DURATION_MS = 1400;

/** Overlays its parent, and tints it briefly when the trip or assignment `entityId` changes. */
export function ChangeTint({ entityId }: { entityId: string }) {
	const styles = useStyles();
	const isMotionReduced = useReducedMotion();
	const [opacity] = useState(() => new Animated.Value(0));
	const [tintedId, setTintedId] = useState<string | null>(null);

	useServerFrames((frame) => {
		if (frame.type !== "trip.updated" && frame.type !== "assignment.updated") return;
		if (isMotionReduced || !Object.values(frame.data).includes(entityId)) return;
		setTintedId(entityId);
		opacity.setValue(PEAK_OPACITY);
		Animated.timing(opacity, { toValue: 0, duration: FADE_DURATION_MS, useNativeDriver: true }).start(
			({ finished }) => {
				if (finished) setTintedId(null);
			},
		);
	});

	// A recycled list row receives another entityId while the animation runs.
	return (
		tintedId === entityId && (
			<Animated.View testID="change-tint" style={[StyleSheet.absoluteFill, styles.tint, { opacity }]} />
		)
	);
}

const useStyles = createThemedStyles((colors) => ({ tint: { backgroundColor: colors.accent, pointerEvents: "none" } }));
