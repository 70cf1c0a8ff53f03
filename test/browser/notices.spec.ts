import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { listInbox, listSettledPushes, offerNewTrip, updatePrefs } from "../support/notice-fixtures";
import { sendTestMessage } from "../support/test-messages";
import { cancelTrip, createCrewedTrip, delayTrip, offerSeat, withdrawAssignment } from "../support/trip-fixtures";
import { getButton, getTripCard, getVisibleText, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
	disableBannerTimeout,
	emitPushEvent,
	getBanner,
	openInbox,
	relaunchApp,
	setForeground,
	waitForDeviceToken,
} from "./support/notification-actions";

/** Contains the test clock's 14:00 in New York. */
const AFTERNOON_QUIET_HOURS = {
	quietHours: true,
	quietStart: "13:00",
	quietEnd: "14:10",
	timeZone: "America/New_York",
};

let admin, pilot, page;
test.beforeEach(async ({ server, openApp }) => {
	admin = await server.createUser("admin", { name: "Dana Whitlock" });
	pilot = await server.createUser("contractor", { name: "Ana Ruiz" });
	({ page } = await openApp(pilot));
	await waitForDeviceToken(server, pilot);
	await relaunchApp(page);
	await disableBannerTimeout(page);
});

const countUnreadNotices = async () => (await pilot.api.countUnreadNotices()).count;

async function sendAdminMessage(body: string) {
	const thread = await admin.api.findOrCreateThread({ body: { contractorId: pilot.id } });
	await sendTestMessage(await admin.openSocket(), thread.id, body);
}

test("a tap on an offer's banner opens the trip and its notice", async ({ server }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	await pressButton(getBanner(page), /^New assignment/);
	await expect(page.getByRole("heading", { name: trip.code })).toBeVisible();
	await expect.poll(countUnreadNotices).toBe(0);
});

test("a dismissed banner leaves its notice unread, and its push shows no second banner", async ({ server }) => {
	await offerNewTrip(server, admin, pilot);
	await pressButton(page, "Dismiss notification");
	const [push] = await listSettledPushes(server, pilot);
	await emitPushEvent(page, "received", push.payload);
	await expect(getButton(page, "Inbox, 1 unread")).toBeVisible();
	expect(await getBanner(page).count()).toBe(0);
});

test("an upward swipe dismisses a banner without opening it", async ({ server }) => {
	await offerNewTrip(server, admin, pilot);
	const { x, y, width, height } = await getBanner(page).boundingBox();
	await page.mouse.move(x + width / 2, y + height - 4);
	await page.mouse.down();
	await page.mouse.move(x + width / 2, y + 4, { steps: 5 });
	await page.mouse.up();
	await expect(getBanner(page)).toBeHidden();
	await expect(getButton(page, "Inbox, 1 unread")).toBeVisible();
});

test("a message's banner opens the thread", async () => {
	await sendAdminMessage("Are you free on Friday?");
	await pressButton(getBanner(page), /^Dana Whitlock/);
	await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
	await expect(getVisibleText(page, "Are you free on Friday?")).toBeVisible();
});

test("a message in the open thread shows no banner", async ({ server }) => {
	await setForeground(page, false);
	await sendAdminMessage("Hotel is booked.");
	const [push] = await listSettledPushes(server, pilot);
	// The notice's frame can arrive after its push, so the thread opens before the app returns to the foreground.
	await openTab(page, "Messages");
	await getVisibleText(page, "Hotel is booked.").waitFor();
	await setForeground(page, true);
	await expect.poll(countUnreadNotices).toBe(0);

	await emitPushEvent(page, "received", push.payload);
	await expect(getVisibleText(page, "Hotel is booked.")).toBeVisible();
	expect(await getBanner(page).count()).toBe(0);
});

test("an offer in quiet hours is in the inbox at once, and gets its banner when they end", async ({ server }) => {
	await updatePrefs(pilot, AFTERNOON_QUIET_HOURS);
	await openInbox(page);
	await offerNewTrip(server, admin, pilot);
	await expect(getButton(page, /^Unread New assignment/)).toContainText("Held for quiet hours until 14:10 EDT");
	expect(await getBanner(page).count()).toBe(0);

	server.clock.advance(10 * MINUTE_MS);
	await expect(getBanner(page, "New assignment")).toBeVisible();
	await expect(getButton(page, /^Unread New assignment/)).toContainText("Pushed");
});

test("muted notices stay in the inbox, and Mark all read clears the bell", async ({ server }) => {
	await updatePrefs(pilot, { newAssignment: false });
	await offerNewTrip(server, admin, pilot);
	await offerNewTrip(server, admin, pilot);
	await pressButton(page, "Inbox, 2 unread");
	await expect(getButton(page, /^Unread.*Muted in notification settings/)).toHaveCount(2);

	await pressButton(page, "Mark all read");
	await expect(getButton(page, /^New assignment/)).toHaveCount(2);
	await pressButton(page, "Back");
	await expect(getButton(page, "Inbox")).toBeVisible();
});

test("a change to the trip on screen is opened only while the app is in the foreground", async ({ server }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	await pressButton(getBanner(page), /^New assignment/);
	const delayedTrip = await delayTrip(admin, trip, 1);
	await expect.poll(countUnreadNotices).toBe(0);

	await setForeground(page, false);
	await delayTrip(admin, delayedTrip, 1);
	await expect(getVisibleText(page, /2 h later/).first()).toBeVisible();
	await listSettledPushes(server, pilot);
	expect((await listInbox(pilot))[0].delivery.state).toBe("pushed");

	await setForeground(page, true);
	await expect.poll(countUnreadNotices).toBe(0);
});

test("a dismissed cancellation leaves My Trips and still opens from the inbox", async ({ server }) => {
	const trip = await cancelTrip(admin, await createCrewedTrip(server, admin, [pilot]));
	await pressButton(getBanner(page, "is cancelled"), "Dismiss notification");
	await pressButton(getTripCard(page, trip.code), "Dismiss");
	await expect(getTripCard(page, trip.code)).toBeHidden();

	await openInbox(page);
	await pressButton(page, /is cancelled/);
	await expect(page.getByRole("heading", { name: `${trip.code} is cancelled` })).toBeVisible();
	await expect(getVisibleText(page, "Thu 6 May 14:00 EDT")).toBeVisible();
});

test("a removal that a new offer superseded says so and leads to the trip", async ({ server }) => {
	await setForeground(page, false);
	const trip = await createCrewedTrip(server, admin, [pilot]);
	await withdrawAssignment(admin, trip.assignments[0]);
	await offerSeat(admin, trip, pilot);
	await expect(getButton(page, "Accept")).toBeVisible();
	await expect(getTripCard(page, trip.code)).toHaveCount(1);

	await openInbox(page);
	await pressButton(page, /You were removed/);
	await expect(getVisibleText(page, /^This no longer applies/)).toBeVisible();
	await pressButton(page, "Open trip");
	await expect(page.getByRole("group", { name: "Legs" })).toBeVisible();
});

test("an admin sees an offer go from held to pushed to opened, live", async ({ server, openApp }) => {
	await updatePrefs(pilot, AFTERNOON_QUIET_HOURS);
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page: adminPage } = await openApp(admin);
	await getTripCard(adminPage, trip.code).getByRole("button").first().click();
	const slot = adminPage.getByRole("group", { name: "Ana Ruiz" });
	await expect(slot).toContainText("Held for quiet hours until 14:10 EDT");

	await updatePrefs(pilot, { quietHours: false });
	await expect(slot).toContainText("Pushed");
	await getTripCard(page, trip.code).getByRole("button").first().click();
	await expect(slot).toContainText("Opened");
});

test("Remind repeats an offer and is then unavailable for 15 minutes", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page: adminPage } = await openApp(admin);
	await getTripCard(adminPage, trip.code).getByRole("button").first().click();
	await pressButton(adminPage, "Remind Ana Ruiz");
	await expect(getBanner(page, `Reminder: ${trip.code} needs your answer`)).toBeVisible();
	await expect(getButton(adminPage, /^Remind Ana Ruiz in \d+ min/)).toBeDisabled();
});
