import { useTheme } from "@ui-kitten/components";
import { StyleSheet } from "react-native";
import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from "../model/colors.model";
import type { WindowLayout } from "../model/metrics.model";
import { createRequiredContext } from "../store/required-context";

export const [WindowLayoutContext, useWindowLayout] = createRequiredContext<WindowLayout>("WindowLayoutContext");

export function useThemeScheme(): ColorScheme {
	return useTheme()["color-scheme"] as ColorScheme;
}

export function useColors(): Colors {
	return COLORS_BY_SCHEME[useThemeScheme()];
}

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	buildStyles: (colors: Colors) => Styles,
): () => Styles {
	const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
	const getStyles = (scheme: ColorScheme) =>
		(stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(COLORS_BY_SCHEME[scheme])));
	return function useStyles() {
		return getStyles(useThemeScheme());
	};
}
