import { signOut } from "./support/account-actions";
import { getButton, getVisibleText, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.describe("a contractor", () => {
	let app;
	let page;
	test.beforeEach(async ({ server, openApp }) => {
		app = await openApp(await server.createUser("contractor", { name: "Ana Ruiz" }));
		page = app.page;
		await openTab(page, "Settings");
	});

	async function submitPhone(phone) {
		await pressButton(page, /^Phone/);
		await page.getByRole("textbox", { name: "Phone" }).fill(phone);
		await pressButton(page, "Save");
	}

	test("saves a phone number typed with brackets and hyphens", async () => {
		await submitPhone(" +1 (201) 555-0142 ");
		await expect(getButton(page, /^Phone/)).toContainText("+1 201 555 0142");
	});

	test("gets a field error for an invalid phone number and keeps the text", async () => {
		await submitPhone("call the office");
		await expect(page.getByRole("alert")).toContainText("Enter a phone number of 6 to 15 digits");
		await expect(page.getByRole("textbox", { name: "Phone" })).toHaveValue("call the office");
	});

	test("signs out offline, and the server's session ends on reconnect", async ({ server }) => {
		const listSessions = () => server.database.query("select id from private.sessions");
		const sessionCount = (await listSessions()).length;
		await app.setOffline(true);
		await signOut(page);
		await app.setOffline(false);
		await expect.poll(listSessions).toHaveLength(sessionCount - 1);
	});

	test("is warned that signing out deletes a pending message", async () => {
		await openTab(page, "Messages");
		await page.getByRole("textbox", { name: "Message" }).fill("Running late");
		await app.setOffline(true);
		await pressButton(page, /^Send/);
		await openTab(page, "Settings");
		await pressButton(page, "Sign out");
		await expect(page.getByRole("dialog")).toContainText("1 pending message will be deleted without being sent.");
	});
});

test("a developer's profile is read-only", async ({ server, openApp }) => {
	const developer = await server.createUser("developer");
	const { page } = await openApp(developer);
	await openTab(page, "Settings");
	await expect(getVisibleText(page, developer.email)).toBeVisible();
	await expect(getButton(page, /^(Name|Phone|Aircraft|Request account deletion)/)).toHaveCount(0);
});
