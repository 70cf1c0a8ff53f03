import { App, type AppDependencies } from "@crewlark/mobile/src/app/app.component";
import type * as PhoneModule from "@crewlark/mobile/src/app/phone-dependencies";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";
import { createBrowserDependencies } from "./app/browser-dependencies";

/** The development server runs on the machine that serves the bundle. */
function buildServerUrl(hostname: string | undefined): string {
	return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}

function createDependencies(): AppDependencies {
	if (Platform.OS === "web") {
		// Browser tests pass their own server's address as `?server=`.
		return createBrowserDependencies(
			new URLSearchParams(location.search).get("server") ?? buildServerUrl(location.hostname),
		);
	}
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- Native modules throw when a browser imports them.
	const { createPhoneDependencies } = require("@crewlark/mobile/src/app/phone-dependencies") as typeof PhoneModule;
	return createPhoneDependencies(buildServerUrl(Constants.expoConfig?.hostUri?.split(":")[0]));
}

const dependencies = createDependencies();
registerRootComponent(() => createElement(App, dependencies));
