import { sendTestMessages } from "../support/test-messages";
import { createCrewedTrip, delayTrip, editTrip, withdrawAssignment } from "../support/trip-fixtures";
import { getTripCard, getVisibleText, openTab } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openTrip } from "./support/trip-actions";

const OFFLINE_BANNER = "Offline — showing saved data";

let admin;
let pilot;
let trip;
let app;

test.beforeEach(async ({ server, openApp }) => {
	[admin, pilot] = [await server.createUser("admin"), await server.createUser("contractor")];
	trip = await createCrewedTrip(server, admin, [pilot], { notes: "Original notes" });
	app = await openApp(pilot);
	await getTripCard(app.page, trip.code).waitFor();
});

test.describe("an open Trip detail catches up without user action", () => {
	test.beforeEach(async () => {
		await openTrip(app.page, trip.code);
		await getVisibleText(app.page, "Original notes").waitFor();
	});

	test("after its socket is cut", async () => {
		app.network.setMode("refuse");
		await editTrip(admin, trip, { notes: "Edited notes" });
		await expect(getVisibleText(app.page, OFFLINE_BANNER)).toBeVisible();
		app.network.setMode("forward");
		await expect(getVisibleText(app.page, "Edited notes")).toBeVisible();
		await expect(getVisibleText(app.page, OFFLINE_BANNER)).toBeHidden();
	});

	test("after the server's database connections are terminated", async ({ server }) => {
		// A direct update sends no event, like a change that commits while the listener is down.
		await server.database.query("update trips set notes = 'Edited notes'");
		await server.database.query(
			"select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name <> 'crewlark_test_owner'",
		);
		await expect(getVisibleText(app.page, "Edited notes")).toBeVisible();
	});

	test("after the server restarts", async ({ server }) => {
		await server.stop();
		await server.database.query("update trips set notes = 'Edited notes'");
		await server.start();
		await expect(getVisibleText(app.page, "Edited notes")).toBeVisible();
	});
});

test("a change during a screen's first load is shown", async ({ server }) => {
	let addedTrip;
	await app.page.route(
		/\/trips\?/,
		async (route) => {
			const staleResponse = await route.fetch();
			addedTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: 1 });
			await app.page.waitForResponse(new RegExp(`/trips/${addedTrip.id}`));
			await route.fulfill({ response: staleResponse });
		},
		{ times: 1 },
	);
	await openTab(app.page, "Calendar");
	await expect.poll(() => addedTrip).toBeDefined();
	await expect(getTripCard(app.page, addedTrip.code)).toBeVisible();
});

test("an upcoming trip that was never opened shows in full after an offline relaunch", async () => {
	await app.page.waitForFunction(
		(queryKey) => Object.values(sessionStorage).join().includes(queryKey),
		`["trip","${trip.id}"]`,
	);
	await app.setOffline(true);
	await app.page.reload();
	await openTrip(app.page, trip.code);
	await expect(getVisibleText(app.page, "Original notes")).toBeVisible();
	await expect(app.page.getByRole("status")).toContainText(`${OFFLINE_BANNER}from 14:0`);
});

test("three messages, two edits and a removal that happen while offline all show on reconnect", async ({ server }) => {
	const { page, setOffline } = app;
	const removedTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: 480 });
	const upcomingSection = page.getByRole("group", { name: "Upcoming" });
	await expect(upcomingSection).toContainText(removedTrip.code);

	await setOffline(true);
	await sendTestMessages(admin, pilot, ["Message 1", "Message 2", "Message 3"]);
	await delayTrip(admin, await delayTrip(admin, trip, 1), 2);
	await withdrawAssignment(admin, removedTrip.assignments[0]);
	await setOffline(false);

	await expect(getTripCard(page, trip.code)).toContainText("17:00");
	await expect(upcomingSection).not.toContainText(removedTrip.code);
	await expect(page.getByRole("group", { name: "Off your schedule" })).toContainText(removedTrip.code);
	await page.getByRole("tab", { name: "Messages, 3 new" }).click();
	await expect(getVisibleText(page, /^Message \d$/)).toHaveCount(3);
	const offsets = await Promise.all(
		[1, 2, 3].map(async (index) => (await getVisibleText(page, `Message ${index}`).boundingBox()).y),
	);
	expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
});
