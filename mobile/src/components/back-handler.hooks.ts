import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button while `isEnabled` is true. The most recently enabled handler runs. */
export function useBackHandler(isEnabled: boolean, handleBack: () => void): void {
	const onBack = useEffectEvent(handleBack);
	useEffect(() => {
		if (!isEnabled || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		});
		return () => subscription.remove();
	}, [isEnabled]);
}
