import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { type PlatformComponents, PlatformComponentsContext } from "../components/platform-components";
import { SignInScene } from "../scenes/sign-in/sign-in.component";
import type { AppServices } from "../services/app-services";
import { SessionManager } from "../store/session/session-manager";
import { ServicesContext, SessionManagerContext, useSessionManager } from "../store/session/session.hooks";
import { SignedInApp } from "./signed-in-app.component";
import { ThemeProvider } from "./theme-provider.component";

const FONTS = { OpenSans_400Regular, OpenSans_600SemiBold, OpenSans_700Bold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

/** What an entry point passes in. */
export interface AppDependencies {
	services: AppServices;
	platformComponents: PlatformComponents;
}

export function App({ services, platformComponents }: AppDependencies) {
	const [sessionManager] = useState(() => new SessionManager(services));
	useEffect(() => {
		void sessionManager.restoreSession();
		return () => sessionManager.stop();
	}, [sessionManager]);

	return (
		<ServicesContext value={services}>
			<PlatformComponentsContext value={platformComponents}>
				<SessionManagerContext value={sessionManager}>
					<GestureHandlerRootView>
						<SafeAreaProvider initialMetrics={initialWindowMetrics}>
							<KeyboardProvider>
								<ThemeProvider>
									<StatusBar style="auto" />
									<SessionSwitch />
								</ThemeProvider>
							</KeyboardProvider>
						</SafeAreaProvider>
					</GestureHandlerRootView>
				</SessionManagerContext>
			</PlatformComponentsContext>
		</ServicesContext>
	);
}

function SessionSwitch() {
	const [areFontsLoaded, fontError] = useFonts(FONTS);
	const state = useStore(useSessionManager().store);
	const isReady = (areFontsLoaded || fontError !== null) && state.status !== "restoring";
	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	if (!isReady) return null;
	if (state.status === "signedOut") return <SignInScene sessionEnd={state.sessionEnd} />;
	return <SignedInApp key={state.session.user.role} session={state.session} />;
}
