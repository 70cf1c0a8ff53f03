import { createCrewedTrip } from "../support/trip-fixtures";
import { chooseFilter, getUserRow } from "./support/account-actions";
import { getButton, getVisibleText, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { stubResponse } from "./support/stub-response";
import { openTrip } from "./support/trip-actions";

test("acceptance check 12, developer read-only: a test push arrives and Trip detail has no edit actions", async ({
	server,
	openApp,
}) => {
	const [admin, developer] = [await server.createUser("admin"), await server.createUser("developer")];
	const pilot = await server.createUser("contractor", { name: "Ana Ruiz" });
	const trip = await createCrewedTrip(server, admin, [pilot], { seats: { pilot: 2 } });
	const { page } = await openApp(developer);

	await expect(getVisibleText(page, /^Registered/)).toBeVisible();
	await pressButton(page, "Send test push");
	await expect(getVisibleText(page, "Test sent by push.")).toBeVisible();
	expect(server.pushGateway.listPushes(developer.id)).toMatchObject([{ event: "test" }]);

	await openTab(page, "Trips");
	await openTrip(page, trip.code);
	await expect(getVisibleText(page, "Ana Ruiz")).toBeVisible();
	await expect(getButton(page, /^(Back|History)/)).toHaveCount(2);
	await expect(page.getByRole("button")).toHaveCount(2);
});

test("the connection state follows the network", async ({ server, openApp }) => {
	const { page, setOffline } = await openApp(await server.createUser("developer"));
	await expect(getVisibleText(page, "Connected")).toBeVisible();
	await setOffline(true);
	await expect(getVisibleText(page, "Waiting to retry")).toBeVisible();
	await setOffline(false);
	await expect(getVisibleText(page, "Connected")).toBeVisible();
});

test("zone data that differs from the server's is flagged", async ({ server, openApp }) => {
	const developer = await server.createUser("developer");
	const { page } = await openApp(developer);
	await stubResponse(page, /^\/server-info$/, {
		json: { ...(await developer.api.getServerInfo()), timeZoneDataVersion: "2099a" },
	});
	await page.reload();
	await expect(getVisibleText(page, /The zone data differs.*Update the app\./)).toBeVisible();
});

test.describe("the audit log", () => {
	test.use({ hasSampleFirm: true });

	let page;
	test.beforeEach(async ({ openApp, getSampleUser }) => {
		({ page } = await openApp(await getSampleUser("Priya Nair")));
		await page.getByRole("radio", { name: "Audit log" }).click();
	});

	test("filters by subject", async () => {
		await chooseFilter(page, "Subject", "Aircraft");
		await expect(getVisibleText(page, /added \S+ to the fleet$/)).toHaveCount(5);
	});

	test("filters by person and shows their new entry live", async ({ getSampleUser }) => {
		await page.getByRole("checkbox", { name: "Done by" }).click();
		await getUserRow(page, "Ben Kowalski").click();
		await expect(getVisibleText(page, "No entries match")).toBeVisible();
		await (await getSampleUser("Ben Kowalski")).api.requestDeletion();
		await expect(getVisibleText(page, "Ben Kowalski asked for their account to be deleted")).toBeVisible();
	});

	test("loads the next page when scrolled to its end", async () => {
		const nextPageResponse = page.waitForResponse(/\/audit\?cursor=/);
		await getButton(page, /CL-\d+/)
			.first()
			.hover();
		await page.mouse.wheel(0, 5000);
		expect((await nextPageResponse).status()).toBe(200);
	});
});
