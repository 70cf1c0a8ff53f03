import { Dimensions } from "react-native";
import { FONT_SCALE_PROPERTY } from "./browser-font-scale-protocol";

/** A browser always reports a `fontScale` of 1. Call this before rendering, so that its listener runs first. */
export function registerFontScaleListener(): void {
	Dimensions.addEventListener("change", ({ window }) => {
		window.fontScale = Number(document.documentElement.style.getPropertyValue(FONT_SCALE_PROPERTY) || 1);
	});
}
