import * as Notifications from "expo-notifications";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createExpoPushService, TOKEN_TIMEOUT_MS } from "./expo-push.service";

const device = vi.hoisted(() => ({ isDevice: true }));
vi.mock("expo-device", () => device);

// The enum values are those of the library's type declarations. Any other export, such as the hosted service's
// getExpoPushTokenAsync, throws on access.
vi.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6, MAX: 7 },
	IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 },
	PermissionStatus: { GRANTED: "granted" },
	DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT",
	setNotificationHandler: vi.fn(),
	setNotificationChannelAsync: vi.fn(),
	getPermissionsAsync: vi.fn(),
	requestPermissionsAsync: vi.fn(),
	getDevicePushTokenAsync: vi.fn(),
	addPushTokenListener: vi.fn(),
	addNotificationReceivedListener: vi.fn(),
	addNotificationResponseReceivedListener: vi.fn(),
	getLastNotificationResponse: vi.fn(),
	clearLastNotificationResponse: vi.fn(),
	dismissAllNotificationsAsync: vi.fn(),
	unregisterForNotificationsAsync: vi.fn(),
}));

const library = vi.mocked(Notifications);
const { NOT_DETERMINED, DENIED, AUTHORIZED, PROVISIONAL } = Notifications.IosAuthorizationStatus;

const PUSH_DATA = {
	recipientId: crypto.randomUUID(),
	noticeId: crypto.randomUUID(),
	kind: "cancellation",
	tripId: crypto.randomUUID(),
};

function buildNotification(data: unknown = PUSH_DATA) {
	const content = { title: "TR-1042 is cancelled", body: "KTEB → EGGW", data };
	return { date: 0, request: { identifier: "request-1", content, trigger: { type: "push" } } };
}

function buildResponse(data?: unknown, actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER) {
	return { actionIdentifier, notification: buildNotification(data) };
}

function emitEvent(addListener, event): void {
	for (const [listener] of addListener.mock.calls) listener(event);
}

beforeEach(() => {
	vi.resetAllMocks();
	device.isDevice = true;
});
afterEach(() => vi.useRealTimers());

describe("permission", () => {
	test.each([
		["undetermined", { status: "undetermined", granted: false, canAskAgain: true, ios: { status: NOT_DETERMINED } }],
		["granted", { status: "granted", granted: true, canAskAgain: true, ios: { status: AUTHORIZED } }],
		["provisional", { status: "undetermined", granted: false, canAskAgain: true, ios: { status: PROVISIONAL } }],
		["denied", { status: "denied", granted: false, canAskAgain: false, ios: { status: DENIED } }],
	])("iOS reports %s", async (expected, response) => {
		library.getPermissionsAsync.mockResolvedValue(response);
		expect(await createExpoPushService("ios").getPermission()).toBe(expected);
	});

	test.each([
		["13 before the first prompt", "undetermined", { status: "denied", granted: false, canAskAgain: true }],
		["13 after a final denial", "denied", { status: "denied", granted: false, canAskAgain: false }],
		["13 with notifications switched off", "denied", { status: "denied", granted: true, canAskAgain: true }],
		["12 by default", "granted", { status: "granted", granted: true, canAskAgain: true }],
	])("Android %s reports %s", async (_name, expected, response) => {
		library.getPermissionsAsync.mockResolvedValue(response);
		expect(await createExpoPushService("android").getPermission()).toBe(expected);
	});

	test("Android creates both channels before it prompts", async () => {
		const completedCalls = [];
		library.setNotificationChannelAsync.mockImplementation(async (channelId) => {
			await new Promise(setImmediate);
			completedCalls.push(channelId);
		});
		library.requestPermissionsAsync.mockImplementation(async () => {
			completedCalls.push("prompt");
			return { status: "granted" };
		});
		await createExpoPushService("android").requestPermission();
		expect(completedCalls).toEqual(["default", "urgent", "prompt"]);
	});

	test("iOS creates no channel", () => {
		createExpoPushService("ios");
		expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
	});
});

describe("device token", () => {
	test.each(["ios", "android"])("the native token is returned with the platform %s", async (platform) => {
		library.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: "native-token" });
		expect(await createExpoPushService(platform).getDeviceToken()).toEqual({ token: "native-token", platform });
	});

	test("a simulator has no token", async () => {
		device.isDevice = false;
		expect(await createExpoPushService("ios").getDeviceToken()).toBeNull();
	});

	test("an Android build without a Firebase configuration has no token", async () => {
		library.getDevicePushTokenAsync.mockRejectedValue(new Error("E_REGISTRATION_FAILED"));
		expect(await createExpoPushService("android").getDeviceToken()).toBeNull();
	});

	test("a request that never settles times out with no token", async () => {
		vi.useFakeTimers();
		library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
		const request = createExpoPushService("ios").getDeviceToken();
		await vi.advanceTimersByTimeAsync(TOKEN_TIMEOUT_MS);
		expect(await request).toBeNull();
	});

	test.each([
		["the same token", "first-token", 0],
		["a new token", "second-token", 1],
	])("token events with %s (%s) report %i changes", async (_name, emittedToken, expectedCount) => {
		const service = createExpoPushService("android");
		const listener = vi.fn();
		service.onDeviceTokenChange(listener);
		library.getDevicePushTokenAsync.mockResolvedValue({ type: "android", data: "first-token" });
		await service.getDeviceToken();

		emitEvent(library.addPushTokenListener, { type: "android", data: emittedToken });
		emitEvent(library.addPushTokenListener, { type: "android", data: emittedToken });
		expect(listener).toHaveBeenCalledTimes(expectedCount);
	});
});

describe("pushes", () => {
	test("the system displays nothing in the foreground", async () => {
		createExpoPushService("ios");
		const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
		expect(await handleNotification(buildNotification())).toMatchObject({
			shouldShowBanner: false,
			shouldShowList: false,
		});
	});

	test("a received push is reported with its text and data", () => {
		const listener = vi.fn();
		createExpoPushService("ios").onPushReceived(listener);
		emitEvent(library.addNotificationReceivedListener, buildNotification());
		expect(listener).toHaveBeenCalledWith({ title: "TR-1042 is cancelled", body: "KTEB → EGGW", data: PUSH_DATA });
	});

	test.each([[null], [{}], [{ ...PUSH_DATA, noticeId: "42" }]])("a push with the data %j is ignored", (data) => {
		const listener = vi.fn();
		createExpoPushService("ios").onPushReceived(listener);
		emitEvent(library.addNotificationReceivedListener, buildNotification(data));
		expect(listener).not.toHaveBeenCalled();
	});

	test("a tap is reported without the other extras of its Android intent", () => {
		const listener = vi.fn();
		createExpoPushService("android").onPushTapped(listener);
		emitEvent(library.addNotificationResponseReceivedListener, buildResponse({ ...PUSH_DATA, "google.ttl": 2419200 }));
		expect(listener).toHaveBeenCalledWith(PUSH_DATA);
	});

	test.each([
		["a tap", buildResponse(), PUSH_DATA],
		["a dismissal", buildResponse(PUSH_DATA, "com.apple.UNNotificationDismissActionIdentifier"), null],
		["no response", null, null],
	])("the pending tap after %s", (_name, response, expected) => {
		library.getLastNotificationResponse.mockReturnValue(response);
		expect(createExpoPushService("ios").getPendingTap()).toEqual(expected);
	});

	test("clearing the pending tap clears the library's last response", () => {
		createExpoPushService("ios").clearPendingTap();
		expect(library.clearLastNotificationResponse).toHaveBeenCalledOnce();
	});

	test("delivered pushes are removed even when unregistering fails offline", async () => {
		library.unregisterForNotificationsAsync.mockRejectedValue(new Error("E_UNREGISTER_FOR_NOTIFICATIONS_FAILED"));
		await createExpoPushService("android").unregisterDevice();
		expect(library.dismissAllNotificationsAsync).toHaveBeenCalledOnce();
	});
});

test.each([
	["onDeviceTokenChange", "addPushTokenListener"],
	["onPushReceived", "addNotificationReceivedListener"],
	["onPushTapped", "addNotificationResponseReceivedListener"],
])("%s returns a function that removes its subscription", (methodName, libraryFunctionName) => {
	const subscription = { remove: vi.fn() };
	library[libraryFunctionName].mockReturnValue(subscription);
	const unsubscribe = createExpoPushService("ios")[methodName](vi.fn());
	unsubscribe();
	expect(subscription.remove).toHaveBeenCalledOnce();
});
