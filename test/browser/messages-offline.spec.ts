import { THREAD_CLOSED_MESSAGE } from "@crewlark/domain/messages/thread.schema";
import { DAY_MS, HOUR_MS } from "@crewlark/domain/time/duration";
import { listStoredBodies, sendTestMessages } from "../support/test-messages";
import { signOut } from "./support/account-actions";
import { getVisibleText, openTab, pressButton, signInWithCode } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
	getMessage,
	getMessageBodies,
	getMessageInput,
	getMessagesTab,
	getThreadRow,
	openThread,
	readDeviceStorage,
	sendMessage,
	waitForSavedQuery,
} from "./support/message-actions";

let admin, pilot;
test.beforeEach(async ({ server }) => {
	admin = await server.createUser("admin", { name: "Dana Whitlock" });
	pilot = await server.createUser("contractor", { name: "Ana Ruiz" });
});

test("acceptance check 9, offline message: it is pending, then delivered on reconnect", async ({ openApp }) => {
	await sendTestMessages(admin, pilot, ["When do you arrive?"]);
	const [{ page: adminPage }, { page, setOffline }] = await Promise.all([openApp(admin), openApp(pilot)]);
	await openThread(adminPage, "Ana Ruiz");
	await openTab(page, "Messages");
	await setOffline(true);
	await sendMessage(page, "By 08:30");
	await expect(getMessage(page, "By 08:30")).toContainText("Pending · sends when you’re back online");

	await setOffline(false);
	await expect(getMessage(page, "By 08:30")).toContainText("Read");
	await expect(getMessageBodies(adminPage)).toHaveText(["By 08:30", "When do you arrive?"]);
});

test("acceptance check 9, offline message: the queue survives a reload while offline", async ({ openApp, server }) => {
	const { page, setOffline } = await openApp(pilot);
	await setOffline(true);
	await openTab(page, "Messages");
	for (const body of ["First", "Second"]) await sendMessage(page, body);
	await page.reload();
	await openTab(page, "Messages");
	await expect(getMessage(page, "First")).toContainText("Pending");
	await expect(getMessage(page, "Second")).toContainText("Pending");

	await setOffline(false);
	await expect(getMessage(page, "Second")).toContainText("Sent");
	expect(await listStoredBodies(server, pilot)).toEqual(["First", "Second"]);
});

test("a contractor's unopened thread shows after a failed refetch and an offline restart 34 h later", async ({
	openApp,
}) => {
	await sendTestMessages(admin, pilot, ["Hotel is booked", "Car at 07:00"]);
	const { page, setOffline } = await openApp(pilot);
	await expect.poll(() => readDeviceStorage(page)).toMatch(/"messages":.*Hotel is booked/);
	await setOffline(true);
	await expect(getVisibleText(page, "Offline — showing saved data")).toBeVisible();
	await page.clock.setSystemTime(Date.now() + 34 * HOUR_MS);
	await page.reload();
	await openTab(page, "Messages");
	await expect(getMessageBodies(page)).toHaveText(["Car at 07:00", "Hotel is booked"]);
	await expect(getVisibleText(page, "Offline — showing saved data")).toBeVisible();
});

test("an admin opens a thread from the saved list after an offline restart", async ({ openApp }) => {
	await sendTestMessages(admin, pilot, ["Hotel is booked", "Car at 07:00"]);
	const { page, setOffline } = await openApp(admin);
	await waitForSavedQuery(page, "Car at 07:00");
	await setOffline(true);
	await page.reload();
	await openThread(page, "Ana Ruiz");
	await expect(getMessageBodies(page)).toHaveText(["Car at 07:00"]);
	await expect(getVisibleText(page, "Earlier messages load when you’re back online.")).toBeVisible();
});

test("three messages sent to an offline device are unread and in order on reconnect", async ({ openApp }) => {
	const { page, setOffline } = await openApp(pilot);
	await getMessagesTab(page).waitFor();
	await setOffline(true);
	await sendTestMessages(admin, pilot, ["One", "Two", "Three"]);
	await setOffline(false);
	await expect(getMessagesTab(page)).toHaveAccessibleName("Messages, 3 new");
	await openTab(page, "Messages");
	await expect(getMessageBodies(page)).toHaveText(["Three", "Two", "One"]);
});

test("an admin's messages, queue and draft are gone when a contractor signs in on the device", async ({
	openApp,
	server,
}) => {
	const nextUser = await server.createUser("contractor");
	await sendTestMessages(admin, pilot, ["Private message"]);
	const { page, setOffline } = await openApp(admin);
	await openThread(page, "Ana Ruiz");
	await setOffline(true);
	await sendMessage(page, "Private pending message");
	await getMessageInput(page).fill("Private draft");
	await pressButton(page, "Back");
	await signOut(page);
	await setOffline(false);

	await signInWithCode(page, server.mailbox, nextUser.email);
	await openTab(page, "Messages");
	await sendMessage(page, "Hello");
	await expect(getMessage(page, "Hello")).toContainText("Sent");
	await expect(page.getByText("Private")).toHaveCount(0);
	expect(await readDeviceStorage(page)).not.toContain("Private");
	expect(await listStoredBodies(server, pilot)).toEqual(["Private message"]);
});

test.describe("a message whose recipient was deactivated while it was pending", () => {
	let page;
	test.beforeEach(async ({ openApp }) => {
		await sendTestMessages(admin, pilot, ["Hello"]);
		const app = await openApp(admin);
		({ page } = app);
		await openThread(page, "Ana Ruiz");
		await app.setOffline(true);
		await sendMessage(page, "Are you free?");
		await admin.api.deactivateUser({ params: { id: pilot.id }, body: {} });
		await app.setOffline(false);
		await expect(getMessage(page, "Are you free?")).toContainText("Not sent");
	});

	test("says why it was not sent, and is flagged in the list", async () => {
		await expect(getMessage(page, "Are you free?")).toContainText(THREAD_CLOSED_MESSAGE);
		await pressButton(page, "Back");
		await expect(getThreadRow(page, "Ana Ruiz")).toContainText("Not sent: Are you free?");
	});

	test("can be retried after a reactivation", async ({ server }) => {
		await admin.api.reactivateUser({ params: { id: pilot.id } });
		await pressButton(page, "Retry");
		await expect.poll(() => listStoredBodies(server, pilot)).toEqual(["Hello", "Are you free?"]);
	});

	test("can be edited after a reactivation", async () => {
		await admin.api.reactivateUser({ params: { id: pilot.id } });
		await pressButton(page, "Edit");
		await expect(getMessageInput(page)).toHaveValue("Are you free?");
		await expect(getMessageBodies(page)).toHaveText(["Hello"]);
	});

	test("can be deleted", async () => {
		await pressButton(page, "Delete");
		await pressButton(page, "Delete message");
		await expect(getMessageBodies(page)).toHaveText(["Hello"]);
	});
});

test("a message that an expired session left unsent is reported, and can be sent after sign-in", async ({
	openApp,
	server,
}) => {
	const { page, setOffline } = await openApp(pilot);
	await openTab(page, "Messages");
	await setOffline(true);
	await sendMessage(page, "I am sick");
	await expect(getMessage(page, "I am sick")).toContainText("Pending");
	server.clock.advance(31 * DAY_MS);
	await setOffline(false);
	await expect(getVisibleText(page, "1 message was not sent. Sign in again to send it from Messages.")).toBeVisible();

	await signInWithCode(page, server.mailbox, pilot.email);
	await page.getByRole("tab", { name: "Messages, 1 new" }).click();
	await pressButton(getMessage(page, "I am sick"), "Retry");
	await expect.poll(() => listStoredBodies(server, pilot)).toEqual(["I am sick"]);
});

test("offline, a search filters the saved threads", async ({ openApp, server }) => {
	await sendTestMessages(admin, pilot, ["Hello"]);
	await sendTestMessages(admin, await server.createUser("contractor", { name: "Zoë O’Neill" }), ["Hello"]);
	const { page, setOffline } = await openApp(admin);
	await openTab(page, "Messages");
	await expect(getThreadRow(page, "Ana Ruiz")).toBeVisible();
	await setOffline(true);

	await page.getByLabel("Search by name").fill("zoe");
	await expect(getThreadRow(page, "Ana Ruiz")).toBeHidden();
	await expect(getThreadRow(page, "Zoë O’Neill")).toBeVisible();
});
