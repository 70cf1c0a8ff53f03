import { getUserRow, openUserPage, submitInvitation } from "../support/account-actions";
import { getButton, getVisibleText, openTab, pressButton } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { VIEWPORTS } from "../support/environment";
import { test } from "../support/fixtures";
import { stubResponse } from "../support/stub-response";

test.use({ hasSampleFirm: true });

const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh de la Cruz";

async function openUsers({ openApp, getSampleUser }) {
	const app = await openApp(await getSampleUser("Dana Whitlock"), { viewport: VIEWPORTS.tabletLandscape });
	await openTab(app.page, "Users");
	await getUserRow(app.page, "Ana Ruiz").waitFor();
	return app;
}

/** Gives the pilot who never signed in a long name, a long address and every other badge. */
async function prepareWorstCaseUser({ getSampleUser }) {
	const [admin, pilot] = [await getSampleUser("Marcus Bell"), await getSampleUser("Ben Kowalski")];
	const params = { id: pilot.id };
	await pilot.api.requestDeletion();
	await admin.api.updateUser({
		params,
		body: {
			name: LONG_NAME,
			email: "alexandria.montgomery-featherstonehaugh@crew.example.com",
			phone: "+44 20 7946 0958",
		},
	});
	await admin.api.deactivateUser({ params, body: {} });
}

defineScreen("users", async (fixtures) => {
	await prepareWorstCaseUser(fixtures);
	return (await openUsers(fixtures)).page;
});

defineScreen("users-loading", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Dana Whitlock"));
	await page.route("**/users", () => undefined);
	await openTab(page, "Users");
	await page.getByRole("progressbar", { name: "Loading" }).waitFor();
	return page;
});

defineScreen("users-crashed", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Dana Whitlock"));
	await stubResponse(page, /^\/users$/, { json: { items: [{ id: "malformed" }], nextCursor: null } });
	await openTab(page, "Users");
	await getButton(page, "Try again").waitFor();
	return page;
});

defineScreen("users-invite", async (fixtures) => {
	const { page } = await openUsers(fixtures);
	await submitInvitation(page, { name: "Ana Ruiz", email: "ana.ruiz@example.com", position: "Pilot" });
	await page.getByRole("alert").waitFor();
	return page;
});

defineScreen("users-no-match-filter", async (fixtures) => {
	const { page } = await openUsers(fixtures);
	await page.getByRole("searchbox", { name: "Search name" }).fill("Lindbergh");
	await getVisibleText(page, "No one matches").waitFor();
	await page.getByRole("checkbox", { name: "Crew type" }).click();
	await page.getByRole("dialog").waitFor();
	return page;
});

defineScreen("user-detail", async (fixtures) => {
	const { page } = await openUsers(fixtures);
	await getUserRow(page, "Ana Ruiz").click();
	await getButton(page, /Offered/).waitFor();
	return page;
});

defineScreen("user-worst-case-offline", async (fixtures) => {
	await prepareWorstCaseUser(fixtures);
	const { page, setOffline } = await openUsers(fixtures);
	await getUserRow(page, LONG_NAME).click();
	await getVisibleText(page, "No open offers or accepted trips").waitFor();
	await setOffline(true);
	await getVisibleText(page, /Reconnect to make changes/)
		.first()
		.waitFor();
	return page;
});

defineScreen("user-deactivate", async (fixtures) => {
	const { page } = await openUsers(fixtures);
	await openUserPage(page, "Hannah Voss");
	await pressButton(page, "Deactivate account");
	await page.getByRole("dialog").waitFor();
	return page;
});

defineScreen("user-complete-deletion", async (fixtures) => {
	await (await fixtures.getSampleUser("Ray Dalton")).api.requestDeletion();
	const { page } = await openUsers(fixtures);
	await openUserPage(page, "Ray Dalton");
	await pressButton(page, "Complete deletion");
	await page.getByRole("dialog").waitFor();
	return page;
});
