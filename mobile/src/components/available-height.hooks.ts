import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { isHeightCompact } from "../model/form-layout.model";
import { useFontScale } from "./font-scale.hooks";

/** Zero while the keyboard is closed. */
export function useKeyboardHeight(): number {
	return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}

/** True when the keyboard or large text leaves a form too little height for a pinned footer. */
export function useIsHeightCompact(): boolean {
	const windowHeight = useWindowDimensions().height;
	return isHeightCompact({ windowHeight, keyboardHeight: useKeyboardHeight(), fontScale: useFontScale() });
}
