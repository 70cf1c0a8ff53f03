import { sendTestMessages } from "../../support/test-messages";
import { getButton, getVisibleText, openTab, pressButton } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { VIEWPORTS } from "../support/environment";
import { expect, test } from "../support/fixtures";
import {
	getMessageBodies,
	getMessageInput,
	getMessagesTab,
	getThreadRow,
	openThread,
	sendMessage,
} from "../support/message-actions";

test.use({ hasSampleFirm: true });

const LONG_NAME = "Maximiliana Featherstonehaugh-Oyelaran de la Cruz";

defineScreen("threads", async ({ server, openApp, getSampleUser }) => {
	const attendant = await server.createUser("contractor", { name: LONG_NAME, crewType: "flight_attendant" });
	await sendTestMessages(attendant, attendant, [
		"The caterer in Nice needs the passenger count and any allergies. ".repeat(3),
	]);
	const { page } = await openApp(await getSampleUser("Dana Whitlock"));
	await openThread(page, "Hannah Voss");
	await getMessageInput(page).fill("Could you send the fuel receipt");
	await pressButton(page, "Back");
	await expect(getThreadRow(page, "Hannah Voss")).toContainText("Draft");
	return page;
});

defineScreen("threads-no-match", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Dana Whitlock"));
	await openTab(page, "Messages");
	await page.getByRole("searchbox").fill("Ingrid");
	await getVisibleText(page, "No conversations match").waitFor();
	return page;
});

defineScreen("thread-admin", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Dana Whitlock"), { viewport: VIEWPORTS.tabletLandscape });
	await openThread(page, "Ana Ruiz");
	await expect(getMessageBodies(page)).toHaveCount(5);
	return page;
});

defineScreen("thread-offline", async ({ openApp, getSampleUser }) => {
	const { page, setOffline } = await openApp(await getSampleUser("Ana Ruiz"));
	await openTab(page, "Messages");
	await expect(getMessageBodies(page)).toHaveCount(5);
	await expect(getMessagesTab(page)).toHaveAccessibleName("Messages");
	await setOffline(true);
	await sendMessage(page, "I’ll be at the aircraft by 08:30 for the pre-flight.");
	await getVisibleText(page, "Offline — showing saved data").waitFor();
	return page;
});

defineScreen("thread-empty", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Jide Oke"));
	await openTab(page, "Messages");
	await getVisibleText(page, "No messages").waitFor();
	return page;
});

defineScreen("thread-loading", async ({ openApp, getSampleUser }) => {
	const { page, network } = await openApp(await getSampleUser("Dana Whitlock"));
	await openTab(page, "Users");
	await page.getByRole("searchbox").fill("Jide");
	await pressButton(page, /^Jide Oke/);
	await getButton(page, /^Message\b/).waitFor();
	await page.route(`${network.url}/threads`, () => undefined);
	await pressButton(page, /^Message\b/);
	await page.getByRole("progressbar").waitFor();
	return page;
});

defineScreen("thread-error", async ({ openApp, getSampleUser }) => {
	const { page, setOffline } = await openApp(await getSampleUser("Jide Oke"));
	await setOffline(true);
	await page.addInitScript(() => {
		for (const key of Object.keys(sessionStorage)) if (key.startsWith("user:")) sessionStorage.removeItem(key);
	});
	await page.reload();
	await openTab(page, "Messages");
	await getButton(page, "Retry").waitFor();
	return page;
});

defineScreen("thread-long-text", async ({ server, openApp, getSampleUser }) => {
	const attendant = await server.createUser("contractor", { name: LONG_NAME, crewType: "flight_attendant" });
	await sendTestMessages(attendant, attendant, [
		`https://example.com/${"handling".repeat(12)}`,
		"سأكون في المطار الساعة 08:30 صباحاً، وسأنتظر الطاقم عند البوابة.",
		"Catering:\n- 2 vegetarian\n- <b>no nuts</b>",
		"👍",
	]);
	const { page } = await openApp(await getSampleUser("Dana Whitlock"));
	await openThread(page, LONG_NAME);
	await expect(getMessageBodies(page)).toHaveCount(4);
	await getMessageInput(page).fill("The handler meets you at the gate. ".repeat(58));
	return page;
});

async function openRefusedMessage({ openApp, getSampleUser }) {
	const [admin, pilot] = await Promise.all([getSampleUser("Dana Whitlock"), getSampleUser("Leo Marsh")]);
	const { page, setOffline } = await openApp(admin);
	await openThread(page, pilot.name);
	await setOffline(true);
	await sendMessage(page, "Could you take Nassau on the 20th?");
	await admin.api.deactivateUser({ params: { id: pilot.id }, body: {} });
	await setOffline(false);
	await getVisibleText(page, "Not sent").waitFor();
	await getMessageInput(page).waitFor({ state: "hidden" });
	return { page, admin, pilot };
}

defineScreen("thread-closed", async (fixtures) => (await openRefusedMessage(fixtures)).page);

defineScreen("thread-delete-message", async (fixtures) => {
	const { page } = await openRefusedMessage(fixtures);
	await pressButton(page, "Delete");
	await page.getByRole("dialog").waitFor();
	return page;
});

defineScreen("thread-not-sent", async (fixtures) => {
	const { page, admin, pilot } = await openRefusedMessage(fixtures);
	await admin.api.reactivateUser({ params: { id: pilot.id } });
	await getButton(page, "Retry").waitFor();
	return page;
});
