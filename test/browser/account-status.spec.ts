import { createCrewedTrip, readTrip } from "../support/trip-fixtures";
import { getUserRow, openUserPage } from "./support/account-actions";
import { getButton, getVisibleText, openTab, pressButton, requestSignInCode } from "./support/actions";
import { expect, test } from "./support/fixtures";

let admin;
let pilot;
let page;
test.beforeEach(async ({ server, openApp }) => {
	admin = await server.createUser("admin", { name: "Dana Whitlock" });
	pilot = await server.createUser("contractor", { name: "Ana Ruiz" });
	({ page } = await openApp(admin));
});

async function openDeactivationSheet() {
	await openUserPage(page, "Ana Ruiz");
	await pressButton(page, "Deactivate account");
}

async function confirmDeactivation() {
	await pressButton(page, "Deactivate");
	await getButton(page, "Reactivate account").waitFor();
}

test("acceptance check 11, deactivated user: sees the neutral message and cannot sign in", async ({
	server,
	openApp,
}) => {
	await server.publicApi.requestCode({ body: { email: pilot.email } });
	const earlierCode = await server.mailbox.takeSignInCode(pilot.email);
	await openDeactivationSheet();
	await confirmDeactivation();

	const { page: pilotPage } = await openApp(null);
	await requestSignInCode(pilotPage, pilot.email);
	await expect(getVisibleText(pilotPage, /If this account exists, a code was sent\./)).toBeVisible();
	await pilotPage.getByRole("textbox", { name: "Sign-in code" }).fill(earlierCode);
	await expect(pilotPage.getByRole("alert")).toContainText("That code is wrong or has expired.");
	expect(server.mailbox.listMails(pilot.email)).toEqual([]);
});

test("deactivation lists the accepted future trips and withdraws from them by default", async ({ server }) => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	await openDeactivationSheet();
	await expect(page.getByRole("dialog")).toContainText(trip.code);
	await expect(page.getByRole("checkbox", { name: "Withdraw from these too" })).toBeChecked();
	await confirmDeactivation();
	expect(await readTrip(admin, trip)).toMatchObject({ status: "published", assignments: [{ state: "withdrawn" }] });
});

test("deactivation keeps accepted trips when the checkbox is cleared", async ({ server }) => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	await openDeactivationSheet();
	await page.getByRole("checkbox", { name: "Withdraw from these too" }).click();
	await confirmDeactivation();
	expect(await readTrip(admin, trip)).toMatchObject({ status: "confirmed", assignments: [{ state: "accepted" }] });
});

test("an admin's own page has no deactivation and no deletion", async () => {
	await admin.api.requestDeletion();
	await openUserPage(page, "Dana Whitlock");
	await expect(getVisibleText(page, "Another admin has to complete your request.")).toBeVisible();
	await expect(getButton(page, /Deactivate|Complete deletion/)).toHaveCount(0);
});

test("an admin reactivates an account", async () => {
	await admin.api.deactivateUser({ params: { id: pilot.id }, body: {} });
	await openUserPage(page, "Ana Ruiz");
	await pressButton(page, "Reactivate account");
	await pressButton(page, "Reactivate");
	await expect(getButton(page, "Deactivate account")).toBeVisible();
});

test("a deletion request is counted on the Users tab until it is taken back", async ({ openApp }) => {
	const { page: pilotPage } = await openApp(pilot);
	await openTab(pilotPage, "Settings");
	await pressButton(pilotPage, "Request account deletion");
	await pressButton(pilotPage, "Send request");
	await expect(page.getByRole("tab", { name: "Users, 1 new" })).toBeVisible();
	await pressButton(pilotPage, "Take back request");
	await expect(page.getByRole("tab", { name: "Users", exact: true })).toBeVisible();
});

test("an admin completes a deletion after reading what goes and what stays", async () => {
	await pilot.api.requestDeletion();
	await openTab(page, "Users");
	await pressButton(page, /^1 deletion request/);
	await expect(getUserRow(page, ".+")).toHaveText([/Ana Ruiz.*Deletion requested/]);
	await getUserRow(page, "Ana Ruiz").click();
	await pressButton(page, "Complete deletion");
	await expect(page.getByRole("dialog")).toContainText(/What goes.*What stays.*Former user/);
	await pressButton(page, "Delete account");
	await pressButton(page, "Done");
	await expect(getVisibleText(page, "No deletion requests")).toBeVisible();
	expect(await admin.api.getUser({ params: { id: pilot.id } })).toMatchObject({ name: "Former user", email: null });
});
