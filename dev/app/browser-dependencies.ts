import type { AppDependencies } from "@crewlark/mobile/src/app/app.component";
import { createAxiosTransport } from "@crewlark/mobile/src/services/axios-api.service";
import { createWebSocketConnector } from "@crewlark/mobile/src/services/websocket.service";
import { TextInput } from "react-native";
import { enableScreens } from "react-native-screens";
import { BrowserDateTimePicker } from "./browser-date-time-picker.component";
import { browserDevice } from "./browser-device";
import { registerFontScaleListener } from "./browser-font-scale";
import { browserPush } from "./browser-push";
import { browserSecureStorage, browserStorage } from "./browser-storage";

export function createBrowserDependencies(serverUrl: string): AppDependencies {
	// Hides inactive tabs, as on a phone. It is off by default in a browser.
	enableScreens();
	preventSheetContainerScrolling();
	registerFontScaleListener();
	return {
		services: {
			sendRequest: createAxiosTransport(serverUrl),
			// The development server turns the subprotocol into the bearer header.
			openSocket: createWebSocketConnector(serverUrl, (url, accessToken) => new WebSocket(url, accessToken)),
			storage: browserStorage,
			secureStorage: browserSecureStorage,
			device: browserDevice,
			push: browserPush,
		},
		platformComponents: { DateTimePicker: BrowserDateTimePicker, SheetTextInput: TextInput },
	};
}

/** Unlike a phone, a browser scrolls an `overflow: hidden` view to reveal a field that is focused while its sheet slides in. */
function preventSheetContainerScrolling(): void {
	const style = document.createElement("style");
	style.textContent = '[role="dialog"] [style*="overflow: hidden"] { overflow: clip !important }';
	document.head.append(style);
}
