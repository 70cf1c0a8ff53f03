import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import type { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { SPACING } from "../../../../model/metrics.model";
import type { TripForm } from "../../../../store/trip-editor/trip-form.hooks";

/** The `aircraft` section also holds the trip code. */
type SectionName = "aircraft" | `legs.${number}` | "seats" | "notes";
export type RegisterSection = (name: SectionName, view: View | null) => void;

/** Scrolls to the first registered section that has an error, each time `rejectionCount` changes. */
export function useScrollToError(form: TripForm, rejectionCount: number) {
	const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
	const contentRef = useRef<View>(null);
	const sectionsRef = useRef(new Map<SectionName, View | null>());
	const registerSection = useCallback<RegisterSection>((name, view) => void sectionsRef.current.set(name, view), []);
	const animated = !useReducedMotion();

	const scrollToFirstError = useEffectEvent(() => {
		const name = findFirstInvalidSection(form);
		if (!name || !contentRef.current) return;
		sectionsRef.current.get(name)?.measureLayout(contentRef.current, (_left, top) => {
			scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xl), animated });
		});
	});
	useEffect(() => {
		if (rejectionCount === 0) return;
		// The error messages change the layout, so it is measured after they have been drawn.
		const frame = requestAnimationFrame(() => scrollToFirstError());
		return () => cancelAnimationFrame(frame);
	}, [rejectionCount]);

	return { scrollViewRef, contentRef, registerSection };
}

function findFirstInvalidSection({ getValues, getFieldState }: TripForm): SectionName | undefined {
	if (getFieldState("code").invalid) return "aircraft";
	const legNames = getValues("legs").map((_leg, index) => `legs.${index}` as const);
	return (["aircraft", ...legNames, "seats", "notes"] as const).find((name) => getFieldState(name).invalid);
}
