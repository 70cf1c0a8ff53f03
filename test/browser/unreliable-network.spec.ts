import { offerNewTrip } from "../support/notice-fixtures";
import { getButton, getTripCard, getVisibleText, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { waitForSavedQuery } from "./support/message-actions";
import { getCardInSection } from "./support/my-trips-actions";
import { getSwitch, openInbox, openNotificationSettings } from "./support/notification-actions";

let pilot, trip;
test.beforeEach(async ({ server }) => {
	pilot = await server.createUser("contractor");
	({ trip } = await offerNewTrip(server, await server.createUser("admin"), pilot));
});

test("an acceptance whose outcome cannot be checked is not reported as failed", async ({ openApp }) => {
	const { page, setOffline } = await openApp(pilot);
	await page.route(/\/respond$/, async (route) => {
		await route.fetch();
		await setOffline(true);
		await route.abort();
	});
	await pressButton(getTripCard(page, trip.code), "Accept");
	await expect(getVisibleText(page, /you may already have accepted/)).toBeVisible();

	await setOffline(false);
	await expect(getCardInSection(page, "Upcoming", trip.code)).toBeVisible();
});

test("the inbox and the notification settings show offline without an earlier visit", async ({ openApp }) => {
	const { page, setOffline } = await openApp(pilot);
	await waitForSavedQuery(page, "New assignment");
	await waitForSavedQuery(page, "quietHours");
	await setOffline(true);
	await page.reload();

	await openInbox(page);
	await expect(getButton(page, /New assignment/)).toBeVisible();
	await pressButton(page, "Back");
	await openNotificationSettings(page);
	await expect(getSwitch(page, "New assignments")).toBeChecked();
});
