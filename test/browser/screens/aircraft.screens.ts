import { getButton, openTab, pressButton } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { test } from "../support/fixtures";

test.use({ hasSampleFirm: true });

async function openAircraftList({ openApp, getSampleUser }) {
	const { page } = await openApp(await getSampleUser("Dana Whitlock"));
	await openTab(page, "Settings");
	await pressButton(page, /^Aircraft/);
	await getButton(page, /N650CL/).waitFor();
	return page;
}

defineScreen("aircraft", openAircraftList);

defineScreen("aircraft-edit", async (fixtures) => {
	const page = await openAircraftList(fixtures);
	await pressButton(page, /N650CL/);
	await page.getByRole("dialog").waitFor();
	return page;
});
