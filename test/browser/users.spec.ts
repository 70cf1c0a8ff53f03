import { chooseFilter, getUserRow, inviteUser, openUserPage, submitInvitation } from "./support/account-actions";
import { getButton, getVisibleText, openTab, pressButton } from "./support/actions";
import { VIEWPORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";

test.use({ hasSampleFirm: true });

let app;
let page;
test.beforeEach(async ({ openApp, getSampleUser }) => {
	app = await openApp(await getSampleUser("Dana Whitlock"));
	page = app.page;
	await openTab(page, "Users");
});

const getUserRows = () => getUserRow(page, ".+");

test("search ignores case, accents and apostrophes", async () => {
	await page.getByRole("searchbox", { name: "Search name" }).fill(" zoe o'neill ");
	await expect(getUserRows()).toHaveText([/Zoë O’Neill/]);
});

test("the role, crew type and status filters narrow the list", async ({ getSampleUser }) => {
	const [admin, mechanic] = [await getSampleUser("Marcus Bell"), await getSampleUser("Ray Dalton")];
	await admin.api.deactivateUser({ params: { id: mechanic.id }, body: {} });

	await chooseFilter(page, "Role", "Admin");
	await expect(getUserRows()).toHaveText([/Dana Whitlock/, /Marcus Bell/]);
	await chooseFilter(page, "Crew type", "Mechanic");
	await expect(getUserRows()).toHaveText([/Imani Cole/, /Luis Ortega/, /Piotr Nowak/, /Ray Dalton/]);
	await chooseFilter(page, "Status", "Inactive");
	await expect(getUserRows()).toHaveText([/Ray Dalton.*Inactive/]);
});

test("an invited person gets a mail and is listed as never signed in", async ({ server }) => {
	await inviteUser(page, { name: "Abe Stone", email: " Abe@Example.com ", position: "Flight attendant" });
	await expect(getUserRow(page, "Abe Stone")).toContainText("Never signed in");
	expect((await server.mailbox.takeMail("abe@example.com")).text).toContain("as a flight attendant");
});

test("a duplicate address is an error on its field, and the typed values stay", async () => {
	await submitInvitation(page, { name: "Ana Again", email: "Ana.Ruiz@example.com", position: "Pilot" });
	await expect(page.getByRole("alert")).toContainText("Another account already uses this e-mail address.");
	await expect(page.getByRole("textbox", { name: "E-mail" })).toBeFocused();
	await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Ana Again");
});

test("an empty invitation reports every missing value", async () => {
	await pressButton(page, "Invite");
	await pressButton(page, "Send invitation");
	await expect(page.getByRole("alert")).toHaveText([/Enter a name/, /Enter an e-mail address/, /Choose a crew type/]);
});

test("a missing crew type is scrolled into view on a phone in landscape", async () => {
	await page.setViewportSize(VIEWPORTS.phoneLandscape);
	await pressButton(page, "Invite");
	await page.getByRole("textbox", { name: "Name" }).fill("Abe Stone");
	await page.getByRole("textbox", { name: "E-mail" }).fill("abe@example.com");
	await pressButton(page, "Send invitation");
	await expect(getVisibleText(page, "Choose a crew type.")).toBeInViewport();
});

test("an invitation whose response is lost is reported as sent", async () => {
	await page.route("**/users", async (route) => {
		if (route.request().method() !== "POST") return route.fallback();
		await route.fetch();
		await route.abort();
	});
	await submitInvitation(page, { name: "Abe Stone", email: "abe@example.com", position: "Admin" });
	await expect(page.getByRole("alert")).toContainText("Invitation sent");
});

test("an invitation can be sent again", async ({ server }) => {
	await openUserPage(page, "Ben Kowalski");
	await pressButton(page, "Resend invitation");
	expect((await server.mailbox.takeMail("ben.kowalski@example.com")).subject).toBe("Your invitation to Crewlark");
});

test("an edit keeps a concurrent change of another field", async ({ getSampleUser }) => {
	const pilot = await getSampleUser("Ana Ruiz");
	await openUserPage(page, "Ana Ruiz");
	await pressButton(page, "Edit user");
	await page.getByRole("textbox", { name: "Name" }).fill("Ana Ruiz Vega");
	await pilot.api.updateProfile({ body: { phone: "+12015550199" } });
	await pressButton(page, "Save");
	await expect(page.getByRole("dialog")).toBeHidden();
	expect(await pilot.api.getProfile()).toMatchObject({ name: "Ana Ruiz Vega", phone: "+12015550199" });
});

test("a role change with open assignments is an error on the role field", async () => {
	await openUserPage(page, "Ana Ruiz");
	await pressButton(page, "Edit user");
	await page.getByRole("radio", { name: "Admin" }).click();
	await pressButton(page, "Save");
	await expect(page.getByRole("group", { name: "Role" }).getByRole("alert")).toContainText(
		"Ana Ruiz has open offers or accepted trips.",
	);
});

test("Call dials the person's number", async () => {
	const dialerMessages = [];
	page.on("dialog", (dialog) => {
		dialerMessages.push(dialog.message());
		return dialog.dismiss();
	});
	await openUserPage(page, "Ana Ruiz");
	await pressButton(page, "Call");
	await expect.poll(() => dialerMessages).toEqual([expect.stringContaining("+12015550103")]);
});

test("Message opens the person's thread", async () => {
	await openUserPage(page, "Ben Kowalski");
	await pressButton(page, "Message");
	await expect(page.getByRole("heading", { name: "Ben Kowalski" })).toBeVisible();
});

test("a tablet keeps the selection when its window narrows to one pane", async () => {
	await page.setViewportSize(VIEWPORTS.tabletLandscape);
	await getVisibleText(page, "Select a person").waitFor();
	await getUserRow(page, "Ana Ruiz").click();
	await page.setViewportSize(VIEWPORTS.phone);
	await expect(getUserRow(page, "Ana Ruiz")).toBeHidden();
	await expect(getVisibleText(page, "ana.ruiz@example.com")).toBeVisible();
});

test("offline, a listed person's phone number shows and their account cannot be changed", async () => {
	await getUserRow(page, "Ana Ruiz").waitFor();
	await app.setOffline(true);
	await getUserRow(page, "Ana Ruiz").click();
	await expect(getVisibleText(page, "+1 201 555 0103")).toBeVisible();
	await expect(getButton(page, "Deactivate account")).toBeDisabled();
});
