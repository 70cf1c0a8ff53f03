import { getTripCard, getVisibleText, pressButton, signInWithCode } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { test } from "../support/fixtures";

defineScreen("trips-empty", async ({ server, openApp }) => {
	const { page } = await openApp(await server.createUser("admin"));
	await getVisibleText(page, /^No trips yet/).waitFor();
	return page;
});

defineScreen("trips-loading", async ({ server, openApp }) => {
	const admin = await server.createUser("admin");
	const { page } = await openApp(null);
	// Leaves the list request unanswered.
	await page.route(/\/trips\?/, () => undefined);
	await signInWithCode(page, server.mailbox, admin.email);
	await page.getByRole("progressbar", { name: "Loading" }).waitFor();
	return page;
});

defineScreen("trips-error", async ({ server, openApp }) => {
	const { page, setOffline } = await openApp(await server.createUser("admin"));
	await getVisibleText(page, /^No trips yet/).waitFor();
	await setOffline(true);
	await page.getByRole("radio", { name: "Draft" }).click();
	await getVisibleText(page, "Retry").waitFor();
	return page;
});

test.describe(() => {
	test.use({ hasSampleFirm: true });

	async function openTripList({ openApp, getSampleUser }) {
		const { page } = await openApp(await getSampleUser("Dana Whitlock"));
		await getTripCard(page, "CL-1008").waitFor();
		return page;
	}

	defineScreen("trips", openTripList);

	defineScreen("trips-attention", async (fixtures) => {
		const page = await openTripList(fixtures);
		await page.getByRole("radio", { name: "Needs attention" }).click();
		await getTripCard(page, "CL-1008").waitFor({ state: "hidden" });
		return page;
	});

	defineScreen("trips-date-filter", async (fixtures) => {
		const page = await openTripList(fixtures);
		await pressButton(page, "Filter by dates");
		await page.getByRole("radio", { name: "Next 7 days" }).click();
		return page;
	});
});
