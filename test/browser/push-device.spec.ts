import { listSettledPushes, offerNewTrip } from "../support/notice-fixtures";
import { cancelTrip, createCrewedTrip } from "../support/trip-fixtures";
import { signOut } from "./support/account-actions";
import { getButton, getVisibleText, openTab, pressButton, requestSignInCode, signInWithCode } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
	emitPushEvent,
	getBanner,
	getPushState,
	listDeviceTokens,
	openNotificationSettings,
	relaunchApp,
	setForeground,
	setPushState,
	waitForDeviceToken,
} from "./support/notification-actions";

const DENIED_MESSAGE = "Notifications are off in system settings";

let admin, pilot, app, page, token;
test.beforeEach(async ({ server, openApp }) => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
	app = await openApp(pilot);
	page = app.page;
	token = await waitForDeviceToken(server, pilot);
});

const getHeading = (name: string) => page.getByRole("heading", { name, exact: true });

/** Cancels a trip that the pilot accepted, and resolves to the payload of its push. */
async function pushCancellation(server) {
	await cancelTrip(admin, await createCrewedTrip(server, admin, [pilot]));
	return (await listSettledPushes(server, pilot)).find(({ urgent }) => urgent).payload;
}

test("after sign-in the app gives its reasons, asks for permission and registers the device", async ({ server }) => {
	await signOut(page);
	await setPushState(page, { permission: "undetermined" });
	await signInWithCode(page, server.mailbox, pilot.email);
	await expect(page.getByRole("dialog")).toContainText("Hear when a trip moves or is cancelled");
	await expect.poll(() => listDeviceTokens(server)).toEqual([]);

	await pressButton(page, "Continue");
	await expect(page.getByRole("dialog")).toBeHidden();
	await expect.poll(() => listDeviceTokens(server)).toEqual([{ userId: pilot.id, token }]);
});

test("Not now is remembered, and notifications can be turned on later", async ({ server }) => {
	await setPushState(page, { permission: "undetermined" });
	await relaunchApp(page);
	await pressButton(page, "Not now");
	await expect.poll(() => listDeviceTokens(server)).toEqual([]);

	await relaunchApp(page);
	await openNotificationSettings(page);
	await pressButton(page, "Turn on notifications");
	await expect.poll(() => listDeviceTokens(server)).toEqual([{ userId: pilot.id, token }]);
});

test("after a denial Settings opens the system settings and checks again on return", async ({ server }) => {
	await setPushState(page, { permission: "undetermined", promptResult: "denied" });
	await relaunchApp(page);
	await pressButton(page, "Continue");
	await openTab(page, "Settings");
	await expect(getVisibleText(page, DENIED_MESSAGE)).toBeVisible();

	const dialogMessages = [];
	page.on("dialog", (dialog) => {
		dialogMessages.push(dialog.message());
		return dialog.accept();
	});
	await pressButton(page, "Open system settings");
	await expect.poll(() => dialogMessages).toEqual([expect.stringContaining("system settings")]);

	await setPushState(page, { permission: "granted" });
	await setForeground(page, true);
	await expect(getVisibleText(page, DENIED_MESSAGE)).toBeHidden();
	await expect.poll(() => listDeviceTokens(server)).toEqual([{ userId: pilot.id, token }]);
});

test("a revoked permission deletes the token", async ({ server }) => {
	await setPushState(page, { permission: "denied" });
	await setForeground(page, true);
	await expect.poll(() => listDeviceTokens(server)).toEqual([]);
});

test("a changed token replaces the registered one", async ({ server }) => {
	await relaunchApp(page);
	await setPushState(page, { token: "rotated-token" });
	await emitPushEvent(page, "tokenChanged");
	await expect.poll(() => listDeviceTokens(server)).toEqual([{ userId: pilot.id, token: "rotated-token" }]);
});

test("signing out clears the delivered pushes and deletes the token", async ({ server }) => {
	await setPushState(page, { deliveredPushes: "TR-1001 is cancelled" });
	await signOut(page);
	expect(await getPushState(page, "deliveredPushes")).toBeNull();
	await expect.poll(() => listDeviceTokens(server)).toEqual([]);
});

test("after an offline sign-out, the next user is the only owner of the device's token", async ({ server }) => {
	const nextUser = await server.createUser("contractor");
	await app.setOffline(true);
	await signOut(page);
	// The first user's sign-out never arrives, so only the new registration can move the token.
	await page.route("**/auth/signout", (route) => route.abort());
	await app.setOffline(false);
	await signInWithCode(page, server.mailbox, nextUser.email);
	await expect.poll(() => listDeviceTokens(server)).toEqual([{ userId: nextUser.id, token }]);

	await offerNewTrip(server, admin, pilot);
	expect(await listSettledPushes(server, pilot)).toEqual([]);
	expect(await getBanner(page).count()).toBe(0);
});

test("a cancellation tapped while the app is closed opens its notice, and the next launch is ordinary", async ({
	server,
}) => {
	const { title, data } = await pushCancellation(server);
	await setPushState(page, { pendingTap: JSON.stringify(data) });
	await relaunchApp(page);
	await expect(getHeading(title)).toBeVisible();
	await expect.poll(() => getPushState(page, "pendingTap")).toBeNull();

	// Android can deliver the same launch intent again.
	await setPushState(page, { pendingTap: JSON.stringify(data) });
	await relaunchApp(page);
	await expect(getButton(page, "Dismiss")).toBeVisible();
	await expect(getHeading("My Trips")).toBeVisible();
});

test("a tap is held through an expired session until its recipient signs in", async ({ server }) => {
	const { title, data } = await pushCancellation(server);
	await app.setOffline(true);
	await server.database.query("delete from private.sessions where user_id = $1", [pilot.id]);
	await setPushState(page, { pendingTap: JSON.stringify(data) });
	page.once("framenavigated", () => app.network.setMode("forward"));
	await page.reload();
	await expect(getVisibleText(page, /You were signed out/)).toBeVisible();

	await requestSignInCode(page, pilot.email);
	await page.getByRole("textbox", { name: "Sign-in code" }).fill(await server.mailbox.takeSignInCode(pilot.email));
	await expect(getHeading(title)).toBeVisible();
});

test("a push for the device's previous user shows and opens nothing", async ({ server }) => {
	const payload = await pushCancellation(server);
	await signOut(page);
	await setPushState(page, { pendingTap: JSON.stringify(payload.data) });
	await signInWithCode(page, server.mailbox, (await server.createUser("contractor")).email);
	await expect.poll(() => getPushState(page, "pendingTap")).toBeNull();
	await emitPushEvent(page, "received", payload);

	await expect(getHeading("My Trips")).toBeVisible();
	expect(await getBanner(page).count()).toBe(0);
});

test("a push that arrives while the socket is down shows a banner, which hides by itself", async ({ server }) => {
	await app.setOffline(true);
	const payload = await pushCancellation(server);
	await emitPushEvent(page, "received", payload);
	await expect(getBanner(page, payload.title)).toBeVisible();
	await expect(getBanner(page)).toBeHidden();
});

test("an offer tapped while the app is in the background opens its trip", async ({ server }) => {
	await setForeground(page, false);
	const { trip } = await offerNewTrip(server, admin, pilot);
	const [{ payload }] = await listSettledPushes(server, pilot);
	await emitPushEvent(page, "tapped", payload.data);
	await setForeground(page, true);
	await expect(getHeading(trip.code)).toBeVisible();
	expect(await getBanner(page).count()).toBe(0);
});
