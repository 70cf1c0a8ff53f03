import { App } from "@crewlark/mobile/src/app/app.component";
import { createPhoneDependencies } from "@crewlark/mobile/src/app/phone-dependencies";
import { render } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import type { FakeServer } from "../../fake/fake-server";
import { enterText, pressControl, waitForIdle } from "./actions";

export const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

/** Renders the root component with the production dependencies, except that `server` replaces the network. */
export async function launchApp(server: FakeServer, windowSize = WINDOW_SIZES.phone): Promise<void> {
	const metrics = { ...windowSize, scale: 2, fontScale: 1 };
	Dimensions.set({ window: metrics, screen: metrics });
	const { services, platformComponents } = createPhoneDependencies("https://crewlark.example.com");
	const { sendRequest, openSocket } = server;
	render(<App services={{ ...services, sendRequest, openSocket }} platformComponents={platformComponents} />);
	await waitForIdle();
}

export async function launchAndSignIn(server: FakeServer, { email }, windowSize = WINDOW_SIZES.phone): Promise<void> {
	await launchApp(server, windowSize);
	await enterText("E-mail", email);
	await pressControl("Send code");
	await enterText("Sign-in code", server.getSignInCode(email));
}
