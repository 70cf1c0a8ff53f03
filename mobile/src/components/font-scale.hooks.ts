import { createContext, useContext } from "react";
import { LARGE_FONT_SCALE, MAX_FONT_SCALE } from "../model/metrics.model";

/** The window's `fontScale`. Unlike `useWindowDimensions`, it does not render every `Text` again on a resize. */
export const SystemFontScaleContext = createContext(1);

/** The largest system text scale that `Text` and `TextInput` follow. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The scale at which text is drawn here, for measures that grow with it. */
export function useFontScale(): number {
	return Math.min(useContext(SystemFontScaleContext), useContext(MaxFontScaleContext));
}

export function useHasLargeText(): boolean {
	return useFontScale() > LARGE_FONT_SCALE;
}
