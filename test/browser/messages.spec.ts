import { buildNumberedBodies, listStoredBodies, sendTestMessages } from "../support/test-messages";
import { createCrewedTrip } from "../support/trip-fixtures";
import { openUserPage } from "./support/account-actions";
import { getButton, getVisibleText, openTab, pressButton } from "./support/actions";
import { VIEWPORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import {
	getMessage,
	getMessageBodies,
	getMessageInput,
	getMessagesTab,
	getThreadRow,
	openThread,
	scrollMessages,
	sendMessage,
} from "./support/message-actions";

let admin, pilot;
test.beforeEach(async ({ server }) => {
	admin = await server.createUser("admin", { name: "Dana Whitlock" });
	pilot = await server.createUser("contractor", { name: "Ana Ruiz" });
});

function setForeground(page, isForeground: boolean) {
	return page.evaluate((isHidden) => {
		Object.defineProperty(document, "hidden", { value: isHidden, configurable: true });
		document.dispatchEvent(new Event("visibilitychange"));
	}, !isForeground);
}

test("a contractor's first message goes from sent to read when an admin opens it", async ({ openApp }) => {
	const [{ page: adminPage }, { page: pilotPage }] = await Promise.all([openApp(admin), openApp(pilot)]);
	await openTab(pilotPage, "Messages");
	await expect(getVisibleText(pilotPage, "No messages")).toBeVisible();
	await sendMessage(pilotPage, "Is the hotel booked?");
	await expect(getMessage(pilotPage, "Is the hotel booked?")).toContainText("14:00 · Sent");
	await expect(getMessagesTab(adminPage)).toHaveAccessibleName("Messages, 1 new");

	await openThread(adminPage, "Ana Ruiz");
	await expect(getMessage(pilotPage, "Is the hotel booked?")).toContainText("14:00 · Read");
	await pressButton(adminPage, "Back");
	await expect(getMessagesTab(adminPage)).toHaveAccessibleName("Messages");
});

test("an admin starts a thread from Users", async ({ openApp }) => {
	const [{ page: adminPage }, { page: pilotPage }] = await Promise.all([openApp(admin), openApp(pilot)]);
	await openTab(pilotPage, "Messages");
	await openUserPage(adminPage, "Ana Ruiz");
	await pressButton(adminPage, /^Message\b/);
	await sendMessage(adminPage, "Are you free on Monday?");
	await expect(getMessage(pilotPage, "Are you free on Monday?")).toContainText("Dana Whitlock · 14:00");
});

test("a first message stays mounted from pending to sent", async ({ openApp }) => {
	const { page, setOffline } = await openApp(pilot);
	await openTab(page, "Messages");
	await setOffline(true);
	await sendMessage(page, "Hello");
	const pendingBubble = await getMessageBodies(page).elementHandle();
	const pendingCell = await pendingBubble.evaluateHandle((bubble) => bubble.closest("article").parentElement);
	await setOffline(false);
	await expect(getMessage(page, "Hello")).toContainText("Sent");
	expect(await pendingCell.evaluate((cell) => cell.isConnected)).toBe(true);
});

test("emoji, right-to-left text, line breaks and markup are shown as typed", async ({ openApp }) => {
	const bodies = [
		"👩🏽‍✈️ Ready 🇦🇪",
		"سأكون في المطار الساعة 08:30",
		"Line 1\n\n  Line 3",
		"<b>bold</b> &amp; **stars** '; --",
	];
	const [{ page: adminPage }, { page: pilotPage }] = await Promise.all([openApp(admin), openApp(pilot)]);
	await openTab(pilotPage, "Messages");
	for (const body of bodies) await sendMessage(pilotPage, body);
	await openThread(adminPage, "Ana Ruiz");
	await expect.poll(() => getMessageBodies(adminPage).allInnerTexts()).toEqual(bodies.toReversed());
});

test("a message is not read while another tab is showing", async ({ openApp }) => {
	const { page } = await openApp(pilot);
	await openTab(page, "Messages");
	await openTab(page, "Settings");
	for (const unreadCount of [1, 2]) {
		await sendTestMessages(admin, pilot, ["Please call"]);
		await expect(getMessagesTab(page)).toHaveAccessibleName(`Messages, ${unreadCount} new`);
	}
	await openTab(page, "Messages");
	await expect(getMessagesTab(page)).toHaveAccessibleName("Messages");
});

test("a message is not read while the app is in the background", async ({ openApp }) => {
	const { page } = await openApp(pilot);
	await openTab(page, "Messages");
	await setForeground(page, false);
	for (const unreadCount of [1, 2]) {
		await sendTestMessages(admin, pilot, ["Please call"]);
		await expect(getMessagesTab(page)).toHaveAccessibleName(`Messages, ${unreadCount} new`);
	}
	await setForeground(page, true);
	await expect(getMessagesTab(page)).toHaveAccessibleName("Messages");
});

test("a message is not read while the list is scrolled back", async ({ openApp }) => {
	await sendTestMessages(admin, pilot, buildNumberedBodies(30));
	const { page } = await openApp(pilot);
	await expect(getMessagesTab(page)).toHaveAccessibleName("Messages, 30 new");
	await openTab(page, "Messages");
	await expect(getMessagesTab(page)).toHaveAccessibleName("Messages");
	await scrollMessages(page, 400);
	await getButton(page, "Go to newest message").waitFor();
	await sendTestMessages(admin, pilot, ["Please call"]);
	await pressButton(page, "Go to newest message, 1 unread");
	await expect(getMessage(page, "Please call")).toBeInViewport();
	await expect(getMessagesTab(page)).toHaveAccessibleName("Messages");
});

test("scrolling back loads older pages up to the first message", async ({ openApp }) => {
	const bodies = buildNumberedBodies(75);
	await sendTestMessages(admin, pilot, bodies);
	const { page } = await openApp(pilot);
	await openTab(page, "Messages");
	await expect(getMessage(page, "Message 75")).toBeInViewport();
	await expect
		.poll(async () => {
			await scrollMessages(page, 100_000);
			return getMessageBodies(page).allInnerTexts();
		})
		.toEqual(bodies.toReversed());
});

test("2,000 emoji can be sent", async ({ openApp, server }) => {
	const { page } = await openApp(pilot);
	await openTab(page, "Messages");
	await getMessageInput(page).fill("🛫".repeat(2000));
	await expect(getVisibleText(page, "2,000 / 2,000")).toBeVisible();
	await pressButton(page, "Send");
	await expect.poll(() => listStoredBodies(server, pilot)).toEqual(["🛫".repeat(2000)]);
});

test("text over the limit is kept and cannot be sent", async ({ openApp }) => {
	const { page } = await openApp(pilot);
	await openTab(page, "Messages");
	await getMessageInput(page).fill("a".repeat(2001));
	await expect(getVisibleText(page, "Use at most 2,000 characters.")).toBeVisible();
	await expect(getButton(page, "Send")).toBeDisabled();
	await expect(getMessageInput(page)).toHaveValue("a".repeat(2001));
});

test("Message admin adds the trip code to a draft", async ({ openApp, server }) => {
	await createCrewedTrip(server, admin, [pilot], { code: "CL-1042", startInHours: 24 });
	const { page } = await openApp(pilot);
	await openTab(page, "Messages");
	await getMessageInput(page).fill("I have a cold.");
	await openTab(page, "My Trips");
	await pressButton(page, "Message admin");
	await expect(getMessageInput(page)).toHaveValue("I have a cold.\nCL-1042: ");
});

test("each thread keeps its own draft across a restart", async ({ openApp, server }) => {
	const mechanic = await server.createUser("contractor", { name: "Ray Dalton", crewType: "mechanic" });
	for (const contractor of [pilot, mechanic]) await sendTestMessages(admin, contractor, ["Hello"]);
	const { page } = await openApp(admin, { viewport: VIEWPORTS.tabletLandscape });
	for (const { name } of [pilot, mechanic]) {
		await openThread(page, name);
		await getMessageInput(page).fill(`Dear ${name}`);
	}
	await page.reload();
	for (const { name } of [pilot, mechanic]) {
		await openThread(page, name);
		await expect(getMessageInput(page)).toHaveValue(`Dear ${name}`);
	}
});

test("search finds a thread without case or accents", async ({ openApp, server }) => {
	const attendant = await server.createUser("contractor", { name: "Zoë Lind", crewType: "flight_attendant" });
	for (const contractor of [pilot, attendant]) await sendTestMessages(admin, contractor, ["Hello"]);
	const { page } = await openApp(admin);
	await openTab(page, "Messages");
	await getThreadRow(page, "Ana Ruiz").waitFor();
	await page.getByRole("searchbox").fill(" ZOE ");
	await expect(getThreadRow(page, "Ana Ruiz")).toBeHidden();
	await expect(getThreadRow(page, "Zoë Lind")).toBeVisible();
});

test("an open thread shows Former user once the account is deleted", async ({ openApp }) => {
	await sendTestMessages(pilot, pilot, ["Goodbye"]);
	const { page } = await openApp(admin);
	await openThread(page, "Ana Ruiz");
	await expect(getMessage(page, "Goodbye")).toContainText("Ana Ruiz · 14:00");
	await pilot.api.requestDeletion();
	await admin.api.completeDeletion({ params: { id: pilot.id } });
	await expect(getMessage(page, "Goodbye")).toContainText("Former user · 14:00");
	await expect(page.getByRole("heading", { name: "Former user" })).toBeVisible();
	await expect(getMessageInput(page)).toBeHidden();
});
