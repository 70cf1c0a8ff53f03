import { getButton, openTab, pressButton } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { test } from "../support/fixtures";

test.use({ hasSampleFirm: true });

async function openSettings({ openApp, getSampleUser }, name) {
	const { page } = await openApp(await getSampleUser(name));
	await openTab(page, "Settings");
	await getButton(page, "Sign out").waitFor();
	return page;
}

defineScreen("settings", (fixtures) => openSettings(fixtures, "Dana Whitlock"));

defineScreen("settings-deletion-requested", async (fixtures) => {
	await (await fixtures.getSampleUser("Ana Ruiz")).api.requestDeletion();
	return openSettings(fixtures, "Ana Ruiz");
});

defineScreen("settings-edit-profile", async (fixtures) => {
	const page = await openSettings(fixtures, "Ana Ruiz");
	await pressButton(page, /^Phone/);
	await page.getByRole("dialog").waitFor();
	return page;
});

defineScreen("settings-sign-out", async (fixtures) => {
	const page = await openSettings(fixtures, "Priya Nair");
	await pressButton(page, "Sign out");
	await page.getByRole("dialog").waitFor();
	return page;
});
