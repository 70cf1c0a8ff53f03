import { createPublishedTrip } from "../../support/trip-fixtures";
import { getButton, getVisibleText, openTab } from "../support/actions";
import { openCalendar, selectDay } from "../support/calendar-actions";
import { defineScreen } from "../support/define-screen";
import { VIEWPORTS } from "../support/environment";
import { test } from "../support/fixtures";
import { getTripSummary } from "../support/trip-actions";
import { buildTwelveLegTrip } from "../support/worst-case-trips";

const CALENDAR_REQUEST_PATTERN = /\/trips\?from=/;

test.use({ hasSampleFirm: true });

async function openCalendarAs(name, { openApp, getSampleUser }) {
	const app = await openApp(await getSampleUser(name), { viewport: VIEWPORTS.tabletLandscape });
	await openCalendar(app.page);
	return app;
}

/** With the two sample trips of that day, 11 May has 20 trips. */
async function createCrowdedDay({ server, getSampleUser }) {
	const admin = await getSampleUser("Dana Whitlock");
	await createPublishedTrip(server, admin, buildTwelveLegTrip("2027-05-08"));
	for (let index = 0; index < 17; index++) {
		await createPublishedTrip(server, admin, { startInHours: 112 + index / 2 });
	}
}

defineScreen("calendar", async (fixtures) => (await openCalendarAs("Dana Whitlock", fixtures)).page);

defineScreen("calendar-trip", async (fixtures) => {
	const { page } = await openCalendarAs("Dana Whitlock", fixtures);
	await getButton(page, /KTEB to EGGW to LFMN/).click();
	await getTripSummary(page).waitFor();
	return page;
});

defineScreen("calendar-crowded-day", async (fixtures) => {
	await createCrowdedDay(fixtures);
	const { page } = await openCalendarAs("Dana Whitlock", fixtures);
	await selectDay(page, "Tuesday 11 May");
	return page;
});

defineScreen("calendar-week", async (fixtures) => {
	await createCrowdedDay(fixtures);
	const { page } = await openCalendarAs("Dana Whitlock", fixtures);
	await page.getByRole("radio", { name: "Week" }).click();
	await getButton(page, "Next week").click();
	await getButton(page, /KTEB to EGGW to LFMN/).waitFor();
	return page;
});

defineScreen("calendar-contractor-offline", async (fixtures) => {
	const { page, setOffline } = await openCalendarAs("Ana Ruiz", fixtures);
	await setOffline(true);
	await getVisibleText(page, "Offline — showing saved data").first().waitFor();
	return page;
});

defineScreen("calendar-loading", async ({ openApp, getSampleUser }) => {
	const { page } = await openApp(await getSampleUser("Dana Whitlock"));
	await page.route(CALENDAR_REQUEST_PATTERN, () => undefined);
	await openTab(page, "Calendar");
	await page.getByRole("group", { name: "Month" }).getByRole("progressbar").waitFor();
	return page;
});

defineScreen("calendar-error", async ({ openApp, getSampleUser }) => {
	const error = { code: "internal", message: "Something went wrong. Try again." };
	const { page } = await openApp(await getSampleUser("Dana Whitlock"));
	await page.route(CALENDAR_REQUEST_PATTERN, (route) => route.fulfill({ status: 500, json: { error } }));
	await openTab(page, "Calendar");
	await getButton(page, "Retry").waitFor();
	return page;
});
