import { getUserRow, submitInvitation } from "./support/account-actions";
import { getVisibleText, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { FORBIDDEN_RESPONSE, stubResponse } from "./support/stub-response";

let pilot;
let page;
test.beforeEach(async ({ server, openApp }) => {
	pilot = await server.createUser("contractor", { name: "Ana Ruiz" });
	({ page } = await openApp(await server.createUser("admin")));
});

async function crashUserPage() {
	await stubResponse(page, new RegExp(`^/users/${pilot.id}$`), { json: { id: pilot.id } });
	await openTab(page, "Users");
	await getUserRow(page, "Ana Ruiz").click();
	await getVisibleText(page, "This screen stopped working").waitFor();
	await page.unrouteAll();
}

test("a 403 on a read shows a plain denial", async () => {
	await stubResponse(page, /^\/users$/, FORBIDDEN_RESPONSE);
	await openTab(page, "Users");
	await expect(getVisibleText(page, "You don’t have access to this")).toBeVisible();
});

test("a 403 on a command shows a plain denial", async () => {
	await stubResponse(page, /^\/users$/, FORBIDDEN_RESPONSE);
	await submitInvitation(page, { name: "Abe Stone", email: "abe@example.com", position: "Pilot" });
	await expect(page.getByRole("alert")).toContainText("You don’t have permission to do that.");
});

test("a crashed screen has a way back, and opens once the response is valid", async () => {
	await crashUserPage();
	await pressButton(page, "Go back");
	await getUserRow(page, "Ana Ruiz").click();
	await expect(getVisibleText(page, pilot.email)).toBeVisible();
});

test("Try again reloads the data of a crashed tab", async () => {
	await stubResponse(page, /^\/users$/, { json: { items: [{ id: pilot.id }], nextCursor: null } });
	await openTab(page, "Users");
	await getVisibleText(page, "This screen stopped working").waitFor();
	await page.unrouteAll();
	await pressButton(page, "Try again");
	await expect(getUserRow(page, "Ana Ruiz")).toBeVisible();
});

test("a crash appears in the console's recent errors", async ({ server, openApp }) => {
	const developer = await server.createUser("developer");
	await crashUserPage();
	await expect.poll(async () => (await developer.api.listErrors({ query: {} })).items).not.toHaveLength(0);

	const { page: consolePage } = await openApp(developer);
	await consolePage.getByRole("radio", { name: "Errors" }).click();
	await expect(consolePage.getByRole("group", { name: "App crash" })).toContainText("TypeError");
});
