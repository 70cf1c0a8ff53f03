import { HOUR_MS } from "@crewlark/domain/time/duration";
import { listSettledPushes, updatePrefs } from "../support/notice-fixtures";
import { getButton, getVisibleText, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
	getBanner,
	getSwitch,
	openNotificationSettings,
	relaunchApp,
	setForeground,
	waitForDeviceToken,
} from "./support/notification-actions";

let pilot, app, page, devTools;
test.beforeEach(async ({ server, openApp }) => {
	pilot = await server.createUser("contractor");
	// The zone is emulated by `setDeviceTimeZone` instead, because a context's zone cannot change.
	app = await openApp(pilot, { timezoneId: undefined });
	page = app.page;
	devTools = await page.context().newCDPSession(page);
	await openNotificationSettings(page);
	await setDeviceTimeZone("America/New_York");
});

/** Changes the device's zone in the background, and resolves once the reopened app has reported it. */
async function setDeviceTimeZone(timezoneId: string) {
	await setForeground(page, false);
	await devTools.send("Emulation.setTimezoneOverride", { timezoneId });
	const report = page.waitForResponse((response) => response.request().postData()?.includes(timezoneId));
	await setForeground(page, true);
	await report;
}

const readPrefs = () => pilot.api.getNotificationPrefs();

async function pickTime(buttonName: string | RegExp, time: string) {
	await pressButton(page, buttonName);
	await page.getByRole("dialog").getByLabel("Time", { exact: true }).fill(time);
	await pressButton(page, "Done");
}

/** Suspends every save until the returned function is called. Saves of `rejectedField` then get a 500. */
async function suspendSaves({ rejectedField }: { rejectedField?: string } = {}) {
	let resumeSaves;
	const resumed = new Promise((resolve) => (resumeSaves = resolve));
	await page.route("**/me/notification-prefs", async (route) => {
		if (route.request().method() !== "PATCH") return route.continue();
		await resumed;
		if (!(rejectedField in route.request().postDataJSON())) return route.continue();
		return route.fulfill({ status: 500, json: { error: { code: "internal", message: "Something went wrong." } } });
	});
	return resumeSaves;
}

test("a switch is saved at once and changes on the user's other device", async ({ openApp }) => {
	const { page: otherPage } = await openApp(pilot);
	await openNotificationSettings(otherPage);
	await getSwitch(page, "New messages").click();
	await expect(getSwitch(otherPage, "New messages")).not.toBeChecked();
	expect(await readPrefs()).toMatchObject({ newMessage: false });
});

test("Trip changes goes off only after its warning is confirmed", async () => {
	await getSwitch(page, "Trip changes").click();
	await expect(page.getByRole("dialog")).toContainText("changed or cancelled");
	await pressButton(page, "Keep on");
	await expect(getSwitch(page, "Trip changes")).toBeChecked();

	await getSwitch(page, "Trip changes").click();
	await pressButton(page, "Turn off");
	await expect.poll(readPrefs).toMatchObject({ tripChanged: false });
});

test("quick successive changes show immediately and are saved in order", async () => {
	const resumeSaves = await suspendSaves();
	await getSwitch(page, "New messages").click({ clickCount: 3 });
	await getSwitch(page, "Wake me").click();
	await expect(getSwitch(page, "New messages")).not.toBeChecked();
	await expect(getSwitch(page, "Wake me")).toBeChecked();

	resumeSaves();
	await expect.poll(readPrefs).toMatchObject({ wakeForImminentTrips: true });
	expect(await readPrefs()).toMatchObject({ newMessage: false });
	await expect(getSwitch(page, "New messages")).not.toBeChecked();
});

test("a failed save is rolled back with a message, and the change after it is kept", async () => {
	const resumeSaves = await suspendSaves({ rejectedField: "newMessage" });
	await getSwitch(page, "New messages").click();
	await getSwitch(page, "E-mail me what I miss").click();
	resumeSaves();

	await expect(getBanner(page, "That change wasn’t saved")).toBeVisible();
	await expect(getSwitch(page, "New messages")).toBeChecked();
	await expect(getSwitch(page, "E-mail me what I miss")).not.toBeChecked();
	await expect.poll(readPrefs).toMatchObject({ newMessage: true, emailMissed: false });
});

test("equal quiet times show an error and are saved once either is corrected", async () => {
	await getSwitch(page, "Quiet hours").click();
	await pickTime(/^Quiet from/, "07:00");
	await expect(page.getByRole("alert")).toContainText("must start and end at different times");
	expect(await readPrefs()).toMatchObject({ quietStart: "22:00" });

	await pickTime(/^Quiet until/, "15:30");
	await expect(
		getVisibleText(page, "Quiet until 15:30 New York time. Cancellations still come through."),
	).toBeVisible();
	await expect.poll(readPrefs).toMatchObject({ quietHours: true, quietStart: "07:00", quietEnd: "15:30" });
});

test("quiet hours follow the device to Dubai and still read 22:00 to 07:00", async () => {
	await getSwitch(page, "Quiet hours").click();
	await setDeviceTimeZone("Asia/Dubai");
	await expect(getVisibleText(page, "Quiet until 07:00 Dubai time. Cancellations still come through.")).toBeVisible();
	await expect(page.getByRole("img", { name: "Alerts are held from 22:00 to 07:00" })).toBeVisible();
});

test("a pinned zone stays when the device moves, until it is set to automatic", async () => {
	await updatePrefs(pilot, { quietHours: true });
	await pressButton(page, /^Time zone/);
	await pressButton(page, /^Pin a time zone/);
	await page.getByRole("searchbox").fill("london");
	await pressButton(page, /^London/);
	await expect.poll(readPrefs).toMatchObject({ timeZonePinned: true });
	await setDeviceTimeZone("Asia/Dubai");
	expect(await readPrefs()).toMatchObject({ timeZone: "Europe/London" });

	await pressButton(page, /^Time zone/);
	await pressButton(page, /^Automatic/);
	await expect.poll(readPrefs).toMatchObject({ timeZone: "Asia/Dubai", timeZonePinned: false });
});

test("a 10-hour pause is saved and can be ended early", async ({ server }) => {
	await pressButton(page, "Pause for 10 h");
	const readPauseHours = async () =>
		(Date.parse((await readPrefs()).pausedUntil) - server.clock.now().getTime()) / HOUR_MS;
	await expect.poll(readPauseHours).toBeCloseTo(10, 1);

	await pressButton(page, "Resume");
	await expect.poll(readPrefs).toMatchObject({ pausedUntil: null });
});

test("a pause until an earlier time of day ends tomorrow", async () => {
	await pickTime("Pause until a time", "06:30");
	await expect(getVisibleText(page, "Until Fri 7 May 06:30 EDT")).toBeVisible();
	await expect.poll(readPrefs).toMatchObject({ pausedUntil: "2027-05-07T10:30:00.000Z" });
});

test("Send me a test pushes to the device, shows a banner and names the route", async ({ server }) => {
	await waitForDeviceToken(server, pilot);
	await relaunchApp(page);
	await openNotificationSettings(page);
	await pressButton(page, "Send me a test");
	await expect(getBanner(page, "Test notification")).toBeVisible();
	await expect(getVisibleText(page, "Test sent by push.")).toBeVisible();
	expect(await listSettledPushes(server, pilot)).toMatchObject([{ event: "test" }]);
});

test("offline, the saved preferences show and cannot be changed", async () => {
	await app.setOffline(true);
	await expect(getSwitch(page, "New assignments")).toBeDisabled();
	await expect(getSwitch(page, "New assignments")).toBeChecked();
	await expect(getButton(page, "Pause for 1 h")).toBeDisabled();
	await expect(getButton(page, "Send me a test")).toBeDisabled();
});

test.describe("without a push gateway", () => {
	test.use({ serverOptions: { createPushGateway: null } });

	test("the screen says so, and a test goes by e-mail", async () => {
		await expect(getVisibleText(page, "Push notifications are not set up on this server")).toBeVisible();
		await pressButton(page, "Send me a test");
		await expect(getVisibleText(page, /^Test sent by e-mail\./)).toBeVisible();
	});
});
