import NetInfo from "@react-native-community/netinfo";
import { openURL } from "expo-linking";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { ACCESSIBLE, setGenericPassword, STORAGE_TYPE } from "react-native-keychain";
import { createExpoDeviceService } from "./expo-device.service";
import { keychainStorage } from "./keychain.service";
import { createBearerWebSocket, createWebSocketConnector } from "./websocket.service";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

const SERVER_URL = "https://crewlark.example.com";

describe("keychain", () => {
	test("a missing value reads as null", async () => {
		expect(await keychainStorage.readValue()).toBeNull();
	});

	test("a value is stored for this device only, without a biometric prompt", async () => {
		await keychainStorage.writeValue("tokens");
		expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
			accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
			storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
		});
	});

	test("a write that the library reports as false rejects", async () => {
		setGenericPassword.mockResolvedValueOnce(false);
		await expect(keychainStorage.writeValue("tokens")).rejects.toThrow("setGenericPassword failed");
	});
});

describe("device", () => {
	const device = createExpoDeviceService(SERVER_URL);

	test("NetInfo's own reachability requests are disabled", () => {
		expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
	});

	test.each([
		["Asia/Dubai", "Asia/Dubai"],
		["Unknown/Zone", "UTC"],
		[null, "UTC"],
	])("the system time zone %s reads as %s", (timeZone, expectedTimeZone) => {
		getCalendars.mockReturnValue([{ timeZone }]);
		expect(device.getTimeZone()).toBe(expectedTimeZone);
	});

	test("only the active state is the foreground", () => {
		const listener = jest.fn();
		device.onForegroundChange(listener);
		["inactive", "background", "active"].forEach(AppState.addEventListener.mock.lastCall[1]);
		expect(listener.mock.calls.flat()).toEqual([false, false, true]);
	});

	test("dialPhone opens a tel: URL", async () => {
		await device.dialPhone("+12015550142");
		expect(openURL).toHaveBeenLastCalledWith("tel:+12015550142");
	});
});

describe("WebSocket", () => {
	function openSocket() {
		const socket = { close: jest.fn() };
		const handlers = { onFrame: jest.fn(), onClose: jest.fn() };
		globalThis.WebSocket = jest.fn(() => socket);
		const connection = createWebSocketConnector(`${SERVER_URL}/`, createBearerWebSocket)("access-token", handlers);
		return { socket, handlers, connection };
	}

	test("the token is sent in a header over TLS", () => {
		openSocket();
		expect(WebSocket).toHaveBeenCalledWith("wss://crewlark.example.com/ws", undefined, {
			headers: { Authorization: "Bearer access-token" },
		});
	});

	test("a failed connection, which emits error and then close, is reported once", () => {
		const { socket, handlers } = openSocket();
		socket.onerror();
		socket.onclose();
		expect(handlers.onClose).toHaveBeenCalledTimes(1);
	});

	test("the close event of a connection that the app closed is not reported", () => {
		const { socket, handlers, connection } = openSocket();
		connection.close();
		socket.onclose?.();
		expect(handlers.onClose).not.toHaveBeenCalled();
	});
});
