import { offerNewTrip } from "../../support/notice-fixtures";
import {
	acceptOffer,
	cancelTrip,
	createCrewedTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	offerSeat,
	withdrawAssignment,
} from "../../support/trip-fixtures";
import { getButton, getVisibleText, pressButton, signInWithCode } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { VIEWPORTS } from "../support/environment";
import { test } from "../support/fixtures";
import { getWhatChangedCard } from "../support/my-trips-actions";
import { SERVER_ERROR_RESPONSE, stubResponse } from "../support/stub-response";
import { getTripSummary, openTrip } from "../support/trip-actions";
import { buildTwelveLegTrip } from "../support/worst-case-trips";

test.describe("with the sample firm", () => {
	test.use({ hasSampleFirm: true });

	async function openMyTrips({ openApp, getSampleUser }) {
		const app = await openApp(await getSampleUser("Ana Ruiz"), { viewport: VIEWPORTS.tablet });
		await getButton(app.page, "Accept").waitFor();
		return app;
	}

	defineScreen("my-trips", async (fixtures) => (await openMyTrips(fixtures)).page);

	defineScreen("my-trips-offline", async (fixtures) => {
		const { page, setOffline } = await openMyTrips(fixtures);
		await setOffline(true);
		await getVisibleText(page, "Offline — showing saved data").waitFor();
		return page;
	});

	defineScreen("my-trips-decline", async (fixtures) => {
		const { page } = await openMyTrips(fixtures);
		await getButton(page, "Decline").first().click();
		await page.getByRole("textbox", { name: "Reason (optional)" }).fill("Recurrent training in Dallas that week.");
		return page;
	});

	defineScreen("my-trips-what-changed", async (fixtures) => {
		const { page } = await openMyTrips(fixtures);
		await pressButton(page, /^Times changed.*Review$/);
		await getWhatChangedCard(page).waitFor();
		return page;
	});
});

defineScreen("my-trips-empty", async ({ server, openApp }) => {
	const { page } = await openApp(await server.createUser("contractor"));
	await getVisibleText(page, "No assignments yet").waitFor();
	return page;
});

defineScreen("my-trips-past", async ({ server, openApp }) => {
	const admin = await server.createUser("admin");
	const pilot = await server.createUser("contractor");
	for (const startInHours of [100, 200, 300, 400]) {
		await declineOffer(pilot, (await offerNewTrip(server, admin, pilot, { startInHours })).offer);
	}
	const { page } = await openApp(pilot);
	await pressButton(page, "See all");
	await page
		.getByRole("group", { name: /^Trip / })
		.nth(3)
		.waitFor();
	return page;
});

defineScreen("my-trips-loading", async ({ server, openApp }) => {
	const pilot = await server.createUser("contractor");
	const { page } = await openApp(null);
	// Leaves the list requests unanswered.
	await page.route(/\/me\/trips/, () => undefined);
	await signInWithCode(page, server.mailbox, pilot.email);
	await page.getByRole("progressbar", { name: "Loading" }).waitFor();
	return page;
});

defineScreen("my-trips-error", async ({ server, openApp }) => {
	const pilot = await server.createUser("contractor");
	const { page } = await openApp(null);
	await stubResponse(page, /^\/me\/trips$/, SERVER_ERROR_RESPONSE);
	await signInWithCode(page, server.mailbox, pilot.email);
	await getButton(page, "Retry").waitFor();
	return page;
});

defineScreen("my-trips-warnings", async ({ server, openApp }) => {
	const admin = await server.createUser("admin");
	const pilot = await server.createUser("contractor");
	const otherPilot = await server.createUser("contractor");
	await cancelTrip(admin, await createCrewedTrip(server, admin, [pilot]));
	await createCrewedTrip(server, admin, [pilot]);
	await offerSeat(admin, await createPublishedTrip(server, admin), pilot, { overrideOverlap: true });
	const { trip } = await offerNewTrip(server, admin, pilot, { startInHours: 400 });
	await acceptOffer(otherPilot, await offerSeat(admin, trip, otherPilot));
	await delayTrip(admin, trip, 2);

	const { page } = await openApp(pilot);
	await getVisibleText(page, "Seat filled").waitFor();
	await getButton(page, "Dismiss").waitFor();
	return page;
});

defineScreen("my-trips-twelve-legs", async ({ server, openApp }) => {
	const admin = await server.createUser("admin", { name: "Maximiliana Featherstonehaugh-Cholmondeley" });
	const attendant = await server.createUser("contractor", { name: "Maya Lind", crewType: "flight_attendant" });
	const tripOptions = { ...buildTwelveLegTrip("2027-05-07"), seats: { flight_attendant: 1 } };
	const { trip } = await offerNewTrip(server, admin, attendant, tripOptions);
	await delayTrip(admin, trip, 12);

	const { page } = await openApp(attendant, { viewport: VIEWPORTS.tablet });
	await openTrip(page, trip.code);
	await getWhatChangedCard(page).waitFor();
	return page;
});

defineScreen("my-trips-unassigned", async ({ server, openApp }) => {
	const admin = await server.createUser("admin");
	const pilot = await server.createUser("contractor");
	const trip = await createCrewedTrip(server, admin, [pilot]);
	await pilot.api.updateNotificationPrefs({ body: { tripChanged: false } });

	const { page } = await openApp(pilot, { viewport: VIEWPORTS.tablet });
	await openTrip(page, trip.code);
	await getTripSummary(page).waitFor();
	await withdrawAssignment(admin, trip.assignments[0]);
	await getButton(page, "Message admin").waitFor();
	return page;
});
