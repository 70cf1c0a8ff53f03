import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { ApplicationProvider } from "@ui-kitten/components";
import { type ReactNode, useMemo } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { SystemFontScaleContext } from "../components/font-scale.hooks";
import { WindowLayoutContext } from "../components/theme.hooks";
import { COLORS_BY_SCHEME, type ColorScheme } from "../model/colors.model";
import { computeWindowLayout } from "../model/metrics.model";
import { KIT_MAPPING } from "./kit-mapping";

function buildKitTheme(scheme: ColorScheme) {
	const { primary, primaryPressed, primarySoft, surfaceAlt, divider, danger } = COLORS_BY_SCHEME[scheme];
	return {
		"color-scheme": scheme,
		primary,
		primaryPressed,
		primarySoft,
		surfaceAlt,
		divider,
		danger,
	};
}

function buildNavigationTheme(scheme: ColorScheme) {
	const { primary, canvas, surface, text, divider, danger } = COLORS_BY_SCHEME[scheme];
	return {
		...DefaultTheme,
		dark: scheme === "dark",
		colors: { primary, background: canvas, card: surface, text, border: divider, notification: danger },
	};
}

/** Applies the system's colour scheme to UI Kitten and React Navigation. */
export function ThemeProvider({ children }: { children: ReactNode }) {
	const scheme = useColorScheme() === "dark" ? "dark" : "light";
	return (
		<ApplicationProvider mapping={KIT_MAPPING} theme={buildKitTheme(scheme)}>
			<NavigationContainer theme={buildNavigationTheme(scheme)} documentTitle={{ enabled: false }}>
				<WindowLayoutProvider>{children}</WindowLayoutProvider>
			</NavigationContainer>
		</ApplicationProvider>
	);
}

function WindowLayoutProvider({ children }: { children: ReactNode }) {
	const { width, height, fontScale } = useWindowDimensions();
	const layout = useMemo(() => computeWindowLayout(width, height), [width, height]);
	return (
		<WindowLayoutContext value={layout}>
			<SystemFontScaleContext value={fontScale}>{children}</SystemFontScaleContext>
		</WindowLayoutContext>
	);
}
