import { delayTrip } from "../../support/trip-fixtures";
import { getButton, getVisibleText, pressButton } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import {
	chooseAirport,
	chooseTime,
	fillTrip,
	getLegField,
	openNewTrip,
	openTripAction,
} from "../support/editor-actions";
import { test } from "../support/fixtures";
import { FORBIDDEN_RESPONSE, stubResponse } from "../support/stub-response";

test.use({ hasSampleFirm: true });

const SAVANNAH_LEG = {
	origin: "KBOS",
	destination: "KSAV",
	departLocal: "2027-05-29T14:00",
	arriveLocal: "2027-05-29T16:20",
};

async function openBlankEditor({ openApp, getSampleUser }) {
	return openNewTrip(openApp, await getSampleUser("Dana Whitlock"));
}

async function openSampleTripAction({ openApp, getSampleUser }, actionName) {
	const admin = await getSampleUser("Dana Whitlock");
	const { items } = await admin.api.listUpcomingTrips({ query: {} });
	const trip = items.find(({ route }) => route.join(" ") === "KTEB EGGW LFMN");
	return { trip, ...(await openTripAction(openApp, admin, trip.code, actionName)) };
}

async function openStaleEditor(fixtures) {
	const admin = await fixtures.getSampleUser("Dana Whitlock");
	await admin.sendRequest("PATCH", "/me/notification-prefs", { tripChanged: false });
	const { page, trip } = await openSampleTripAction(fixtures, "Edit trip");
	await chooseTime(page, 1, "Departs", "2027-05-10T08:00");
	await delayTrip(await fixtures.getSampleUser("Marcus Bell"), trip, 2);
	await pressButton(page, "Save changes");
	await getVisibleText(page, /^Not saved/).waitFor();
	return page;
}

defineScreen("trip-editor", async (fixtures) => {
	const { page } = await openBlankEditor(fixtures);
	await fillTrip(page, { registration: "N600CL", legs: [SAVANNAH_LEG], seats: { "Flight attendant": 1 } });
	return page;
});

defineScreen("trip-editor-offline", async (fixtures) => {
	const { page, setOffline } = await openBlankEditor(fixtures);
	await setOffline(true);
	await getVisibleText(page, /^You’re offline/).waitFor();
	return page;
});

defineScreen("trip-editor-errors", async (fixtures) => {
	const { page } = await openBlankEditor(fixtures);
	await fillTrip(page, { registration: "N600CL", legs: [SAVANNAH_LEG] });
	await pressButton(page, "Return to KBOS");
	await chooseTime(page, 1, "Arrives", "2027-11-07T01:30");
	await chooseTime(page, 2, "Departs", "2027-05-19T10:00");
	await chooseAirport(page, 2, "To", "ZZ99");
	await pressButton(page, "Close");
	await pressButton(page, "Publish");
	return page;
});

defineScreen("trip-editor-load-error", async (fixtures) => {
	const admin = await fixtures.getSampleUser("Dana Whitlock");
	const { page, trip } = await openSampleTripAction(fixtures, "Edit trip");
	await stubResponse(page, new RegExp(`^/trips/${trip.id}$`), FORBIDDEN_RESPONSE);
	// The live update makes the editor request the trip again.
	await delayTrip(admin, trip, 2);
	await getVisibleText(page, "You don’t have access to this").waitFor();
	return page;
});

defineScreen("trip-editor-stale", openStaleEditor);

defineScreen("trip-editor-reload", async (fixtures) => {
	const page = await openStaleEditor(fixtures);
	await pressButton(page, "Reload");
	await getButton(page, "Keep my edits").waitFor();
	return page;
});

defineScreen("trip-editor-aircraft", async (fixtures) => {
	const { page } = await openSampleTripAction(fixtures, "Edit trip");
	await pressButton(page, /^Registration/);
	await getButton(page, /^N780CL/).waitFor();
	return page;
});

defineScreen("trip-editor-airport", async (fixtures) => {
	const { page } = await openSampleTripAction(fixtures, "Edit trip");
	await getLegField(page, 1, "To").click();
	await getButton(page, /^KVNY/).waitFor();
	return page;
});

defineScreen("trip-editor-airport-search", async (fixtures) => {
	const { page } = await openBlankEditor(fixtures);
	await getLegField(page, 1, "From").click();
	await page.getByRole("searchbox").fill("london");
	await getButton(page, /^EGGW London/).waitFor();
	return page;
});

defineScreen("trip-editor-time-zone", async (fixtures) => {
	const { page } = await openSampleTripAction(fixtures, "Edit trip");
	await pressButton(page, "Leg 1 options");
	await pressButton(page, /^Time zone of EGGW/);
	await getButton(page, /^London/).waitFor();
	return page;
});

defineScreen("trip-editor-past-times", async ({ server, openApp }) => {
	const { page } = await openTripAction(openApp, await server.createUser("admin"), "CL-1025", "Edit trip");
	await chooseTime(page, 1, "Departs", "2027-04-13T09:00");
	await chooseTime(page, 1, "Arrives", "2027-04-14T02:45");
	await pressButton(page, "Save changes");
	await getButton(page, "Save anyway").waitFor();
	return page;
});

defineScreen("trip-delay", async (fixtures) => {
	const { page } = await openSampleTripAction(fixtures, "Delay");
	await page.getByRole("radio", { name: "+2 h" }).click();
	return page;
});

defineScreen("trip-duplicate", async (fixtures) => {
	const { page } = await openSampleTripAction(fixtures, "Duplicate");
	await getButton(page, "Continue").waitFor();
	return page;
});
