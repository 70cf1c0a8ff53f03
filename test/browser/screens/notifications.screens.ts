import { offerNewTrip, updatePrefs } from "../../support/notice-fixtures";
import { cancelTrip, createCrewedTrip, declineOffer, withdrawAssignment } from "../../support/trip-fixtures";
import { getButton, getVisibleText, pressButton, signInWithCode } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { VIEWPORTS } from "../support/environment";
import { test } from "../support/fixtures";
import {
	disableBannerTimeout,
	getBanner,
	getSwitch,
	openInbox,
	openNotificationSettings,
	relaunchApp,
	setPushState,
} from "../support/notification-actions";

test.use({ hasSampleFirm: true });

async function openSettings({ openApp, getSampleUser }, prefs = {}, name = "Ana Ruiz") {
	const user = await getSampleUser(name);
	await updatePrefs(user, prefs);
	const app = await openApp(user);
	await openNotificationSettings(app.page);
	return app;
}

defineScreen("notification-settings", async (fixtures) => {
	const { page } = await openSettings(fixtures, { quietHours: true });
	await getVisibleText(page, "New York (EDT)").waitFor();
	return page;
});

defineScreen("notification-settings-denied-paused", async (fixtures) => {
	const { page } = await openSettings(fixtures, { pausedUntil: "2027-05-07T04:00:00Z" }, "Dana Whitlock");
	await setPushState(page, { permission: "denied" });
	await relaunchApp(page);
	await openNotificationSettings(page);
	await getButton(page, "Open system settings").waitFor();
	return page;
});

defineScreen("notification-settings-offline", async (fixtures) => {
	const { page, setOffline } = await openSettings(fixtures, {
		quietHours: true,
		quietStart: "09:30",
		quietEnd: "11:00",
	});
	await setOffline(true);
	await getVisibleText(page, "Offline — showing saved data").waitFor();
	return page;
});

defineScreen("notification-settings-warning", async (fixtures) => {
	const { page } = await openSettings(fixtures);
	await getSwitch(page, "Trip changes").click();
	await getButton(page, "Turn off").waitFor();
	return page;
});

defineScreen("notification-settings-zone", async (fixtures) => {
	const { page } = await openSettings(fixtures, { quietHours: true });
	await pressButton(page, /^Time zone/);
	await getButton(page, /^Automatic/).waitFor();
	return page;
});

defineScreen("notification-permission", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Ana Ruiz"));
	await setPushState(page, { permission: "undetermined" });
	await relaunchApp(page);
	await getButton(page, "Continue").waitFor();
	return page;
});

defineScreen("notification-banner", async ({ server, openApp, getSampleUser }) => {
	const [admin, pilot] = [await getSampleUser("Dana Whitlock"), await getSampleUser("Ben Kowalski")];
	await withdrawAssignment(admin, (await offerNewTrip(server, admin, pilot)).offer);
	const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: 72 });
	const { page } = await openApp(pilot);
	await relaunchApp(page);
	await disableBannerTimeout(page);
	await cancelTrip(admin, trip);
	await getBanner(page, "is cancelled").waitFor();
	await getButton(page, "Dismiss").nth(1).waitFor();
	return page;
});

defineScreen("notification-inbox", async ({ server, openApp, getSampleUser }) => {
	const [admin, pilot] = [await getSampleUser("Dana Whitlock"), await getSampleUser("Ana Ruiz")];
	await updatePrefs(pilot, { pausedUntil: "2027-05-07T04:00:00Z" });
	await offerNewTrip(server, admin, pilot);
	const { page } = await openApp(pilot);
	await openInbox(page);
	await getButton(page, /Held for crew rest/).waitFor();
	return page;
});

defineScreen("notification-inbox-long-text-offline", async ({ server, openApp, getSampleUser }) => {
	const admin = await getSampleUser("Dana Whitlock");
	const pilot = await server.createUser("contractor", {
		name: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz",
	});
	await updatePrefs(admin, { assignmentResponse: false });
	const { offer } = await offerNewTrip(server, admin, pilot, { code: "WORLD-TOUR-2027-WEST" });
	await declineOffer(pilot, offer, "Recurrent training in Dallas that week. ".repeat(7));
	const { page, setOffline } = await openApp(admin);
	await openInbox(page);
	await getButton(page, /Muted/).waitFor();
	await setOffline(true);
	await getVisibleText(page, "Offline — showing saved data").waitFor();
	return page;
});

defineScreen("notification-inbox-empty", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Ben Kowalski"));
	await openInbox(page);
	await getVisibleText(page, "No notifications yet").waitFor();
	return page;
});

defineScreen("notification-inbox-error", async ({ server, openApp, getSampleUser }) => {
	const { page } = await openApp(null);
	const error = { code: "internal", message: "Something went wrong. Try again." };
	await page.route(/\/me\/notices(\?|$)/, (route) => route.fulfill({ status: 500, json: { error } }));
	await signInWithCode(page, server.mailbox, (await getSampleUser("Ana Ruiz")).email);
	await openInbox(page);
	await getButton(page, "Retry").waitFor();
	return page;
});

defineScreen("notification-notice", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Maya Lind"), { viewport: VIEWPORTS.tablet });
	await openInbox(page);
	await pressButton(page, /is cancelled/);
	await getButton(page, "Message admin").waitFor();
	return page;
});
