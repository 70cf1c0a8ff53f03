import type { Locator, Page } from "@playwright/test";
import { PUSH_EVENTS, PUSH_STORAGE_KEYS } from "../../../dev/app/browser-push-protocol";
import type { TestServer } from "../../support/test-server";
import { waitUntil } from "../../support/wait-until";
import { getButton, openTab, pressButton } from "./actions";

const BANNER_DURATIONS_MS = [4000, 6000];

type PushStateName = keyof typeof PUSH_STORAGE_KEYS;

export function getBanner(page: Page, text?: string | RegExp): Locator {
	return page.getByRole("alert").filter({ has: getButton(page, "Dismiss notification"), hasText: text });
}

/** Discards the timers that hide a banner, so that it cannot disappear before a slow machine reaches it. */
export function disableBannerTimeout(page: Page): Promise<void> {
	return page.evaluate((bannerDurationsMs) => {
		const nativeSetTimeout = window.setTimeout;
		window.setTimeout = (callback, delayMs, ...args) =>
			bannerDurationsMs.includes(delayMs) ? 0 : nativeSetTimeout(callback, delayMs, ...args);
	}, BANNER_DURATIONS_MS);
}

export function getSwitch(page: Page, title: string): Locator {
	return page.getByRole("switch", { name: new RegExp(`^${title}`) });
}

export async function openNotificationSettings(page: Page): Promise<void> {
	await openTab(page, "Settings");
	await pressButton(page, /^Notifications/);
	await getButton(page, "Send me a test").waitFor();
}

export async function openInbox(page: Page): Promise<void> {
	await pressButton(page, /^Inbox/);
	await page.getByRole("heading", { name: "Inbox" }).waitFor();
}

/** Reloads the page and resolves once its socket is subscribed, so that no later banner can be missed. */
export async function relaunchApp(page: Page): Promise<void> {
	const readyFrame = new Promise<void>((resolve) =>
		page.once("framenavigated", () =>
			page.on("websocket", (socket) =>
				socket.on("framereceived", ({ payload }) => JSON.parse(String(payload)).type === "ready" && resolve()),
			),
		),
	);
	await page.reload();
	await readyFrame;
	await page.getByRole("tablist", { includeHidden: true }).waitFor({ state: "attached" });
}

/** Writes the simulated operating system's push state. The app reads it on its next launch or foreground event. */
export async function setPushState(page: Page, state: Partial<Record<PushStateName, string>>): Promise<void> {
	const entries = Object.entries(state).map(([name, value]) => [PUSH_STORAGE_KEYS[name], value]);
	await page.evaluate((pairs) => pairs.forEach(([key, value]) => sessionStorage.setItem(key, value)), entries);
}

export function getPushState(page: Page, name: PushStateName): Promise<string | null> {
	return page.evaluate((key) => sessionStorage.getItem(key), PUSH_STORAGE_KEYS[name]);
}

export async function emitPushEvent(page: Page, name: keyof typeof PUSH_EVENTS, detail?: unknown): Promise<void> {
	const event = { type: PUSH_EVENTS[name], detail };
	await page.evaluate(({ type, detail }) => window.dispatchEvent(new CustomEvent(type, { detail })), event);
}

export async function setForeground(page: Page, isForeground: boolean): Promise<void> {
	await page.evaluate((isHidden) => {
		Object.defineProperty(document, "hidden", { value: isHidden, configurable: true });
		document.dispatchEvent(new Event("visibilitychange"));
	}, !isForeground);
}

export function listDeviceTokens(server: TestServer) {
	return server.database.query('select user_id as "userId", token from device_tokens');
}

/** Resolves to the user's token once the app has registered it. */
export async function waitForDeviceToken(server: TestServer, user: { id: string }): Promise<string> {
	const findToken = async () => (await listDeviceTokens(server)).find(({ userId }) => userId === user.id)?.token;
	await waitUntil(findToken, "a device token");
	return findToken();
}
