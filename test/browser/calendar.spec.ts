import { offerNewTrip } from "../support/notice-fixtures";
import { createCrewedTrip, createPublishedTrip, declineOffer, delayTrip } from "../support/trip-fixtures";
import { getButton, getTripCard, getVisibleText, openTab, pressButton } from "./support/actions";
import { getDay, getTripBars, openCalendar, selectDay } from "./support/calendar-actions";
import { VIEWPORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getTripSummary } from "./support/trip-actions";

/** From the server's fixed time to Monday 10 May at 14:00 in New York. */
const ON_10_MAY = { startInHours: 96 };

let admin;

test.beforeEach(async ({ server }) => {
	admin = await server.createUser("admin");
});

const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

function createTripsOn10May(server, tripCount) {
	return Promise.all(Array.from({ length: tripCount }, () => createPublishedTrip(server, admin, ON_10_MAY)));
}

for (const timezoneId of ["America/Los_Angeles", "Europe/London", "Pacific/Kiritimati"]) {
	test(`pressing 10 May lists the trips of 10 May on a device in ${timezoneId}`, async ({ server, openApp }) => {
		const trip = await createPublishedTrip(server, admin, ON_10_MAY);
		const { page } = await openApp(admin, { timezoneId });
		await openCalendar(page);

		await getVisibleText(page, "10").click();

		await expect(getHeading(page, "Monday 10 May")).toBeVisible();
		await expect(getTripCard(page, trip.code)).toBeVisible();
	});

	test(`a late flight on a leap day has its bar on 29 February on a device in ${timezoneId}`, async ({
		server,
		openApp,
	}) => {
		const trip = await createPublishedTrip(server, admin, {
			legs: [{ origin: "KVNY", destination: "KLAS", departLocal: "2028-02-29T21:00", arriveLocal: "2028-02-29T22:00" }],
		});
		server.clock.setTime("2028-02-15T12:00:00Z");
		const { page } = await openApp(admin, { timezoneId });
		await openCalendar(page);

		const barBox = await getTripBars(page, trip.code).boundingBox();
		const dayBox = await getDay(page, "Tuesday 29 February").boundingBox();

		expect(barBox.x).toBeGreaterThan(dayBox.x);
		expect(barBox.y).toBeGreaterThan(dayBox.y);
		expect(barBox.x + barBox.width).toBeLessThan(dayBox.x + dayBox.width);
		expect(barBox.y + barBox.height).toBeLessThan(dayBox.y + dayBox.height);
	});
}

test("every day is drawn once on a device whose clock skips a midnight", async ({ server, openApp }) => {
	server.clock.setTime("2027-09-15T12:00:00Z");
	const { page } = await openApp(admin, { timezoneId: "America/Santiago" });
	await openCalendar(page);

	await expect(getButton(page, / September, /)).toHaveText(Array.from({ length: 30 }, (_, index) => `${index + 1}`));
});

test("on a phone, a bar opens the trip's detail", async ({ server, openApp }) => {
	const trip = await createPublishedTrip(server, admin);
	const { page } = await openApp(admin);
	await openCalendar(page);

	await getTripBars(page, trip.code).click();

	await expect(getHeading(page, trip.code)).toBeVisible();
});

test("on a tablet, the detail opens beside the calendar and stays open through a rotation", async ({
	server,
	openApp,
}) => {
	const trip = await createPublishedTrip(server, admin);
	const { page } = await openApp(admin, { viewport: VIEWPORTS.tabletLandscape });
	await openCalendar(page);

	await getTripBars(page, trip.code).click();
	await page.setViewportSize(VIEWPORTS.tablet);

	await expect(getTripSummary(page)).toBeInViewport();
	await expect(getTripBars(page, trip.code)).toBeInViewport();
});

for (const viewportName of ["phone", "tabletLandscape"]) {
	test(`"+n" opens the list of all the day's trips (${viewportName})`, async ({ server, openApp }) => {
		await createTripsOn10May(server, 5);
		const { page } = await openApp(admin, { viewport: VIEWPORTS[viewportName] });
		await openCalendar(page);

		await getVisibleText(page, "+2").click();

		await expect(getHeading(page, "Monday 10 May")).toBeInViewport();
		await expect(page.getByRole("group", { name: /^Trip / })).toHaveCount(5);
	});
}

test("the trips of every page are counted", async ({ server, openApp }) => {
	await createTripsOn10May(server, 5);
	const { page } = await openApp(admin);
	let pageCount = 0;
	await page.route(/\/trips\?from=/, (route) => {
		pageCount++;
		return route.continue({
			url: route
				.request()
				.url()
				.replace(/limit=\d+/, "limit=2"),
		});
	});

	await openCalendar(page);

	await expect(getButton(page, "Monday 10 May, 5 trips")).toBeVisible();
	expect(pageCount).toBeGreaterThanOrEqual(3);
});

test("a bar moves live when its trip is delayed", async ({ server, openApp }) => {
	const trip = await createPublishedTrip(server, admin, ON_10_MAY);
	const { page } = await openApp(admin);
	await openCalendar(page);

	await delayTrip(admin, trip, 48);

	await expect(getTripBars(page, trip.code)).toHaveAccessibleName(/Wed 12 May$/);
});

test("the calendar shows a change that was made while another tab was open", async ({ server, openApp }) => {
	const trip = await createPublishedTrip(server, admin, ON_10_MAY);
	const { page } = await openApp(admin);
	await openCalendar(page);
	await openTab(page, "Trips");
	await delayTrip(admin, trip, 48);
	await expect(getTripCard(page, trip.code)).toContainText("Wed 12 May");

	await openCalendar(page);

	await expect(getTripBars(page, trip.code)).toHaveAccessibleName(/Wed 12 May$/);
});

test("Today returns from another month", async ({ openApp }) => {
	const { page } = await openApp(admin);
	await openTab(page, "Calendar");
	await getHeading(page, "May 2027").waitFor();
	await pressButton(page, "Next month");
	await getHeading(page, "June 2027").waitFor();

	await pressButton(page, "Today");

	await expect(getHeading(page, "Thursday 6 May")).toBeVisible();
});

test("a swipe to the left shows the next month", async ({ openApp }) => {
	const { page } = await openApp(admin);
	await openCalendar(page);
	const { x, y } = await getDay(page, "Saturday 15 May").boundingBox();

	await page.mouse.move(x + 10, y + 10);
	await page.mouse.down();
	await page.mouse.move(x - 200, y + 10, { steps: 8 });
	await page.mouse.up();

	await expect(getHeading(page, "June 2027")).toBeVisible();
});

test("the week view shows a trip's route, times, aircraft and crew fill", async ({ server, openApp }) => {
	const trip = await createPublishedTrip(server, admin, ON_10_MAY);
	const { page } = await openApp(admin);
	await openCalendar(page);

	await page.getByRole("radio", { name: "Week" }).click();
	await pressButton(page, "Next week");

	for (const text of ["KTEB", "KPBI", "Mon 14:00 EDT – Mon 17:00 EDT", "N650CL · Gulfstream G650", "0/1 accepted"]) {
		await expect(getTripBars(page, trip.code)).toContainText(text);
	}
});

test("an admin starts a new trip on the selected day", async ({ openApp }) => {
	const { page } = await openApp(admin);
	await openCalendar(page);

	await selectDay(page, "Friday 21 May");
	await pressButton(page, "New trip on 21 May");

	await expect(getButton(page, /^Leg 1 Departs/)).toContainText("21 May");
});

test("a contractor sees offers apart from accepted trips, and no declined trip", async ({ server, openApp }) => {
	const pilot = await server.createUser("contractor");
	const acceptedTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: 96 });
	const offered = await offerNewTrip(server, admin, pilot, { startInHours: 192 });
	const declined = await offerNewTrip(server, admin, pilot, { startInHours: 288 });
	await declineOffer(pilot, declined.offer);
	const { page } = await openApp(pilot);

	await openCalendar(page);

	await expect(getTripBars(page, acceptedTrip.code)).toHaveAccessibleName(/Accepted/);
	await expect(getTripBars(page, offered.trip.code)).toHaveAccessibleName(/Offered/);
	await expect(getTripBars(page, declined.trip.code)).toBeHidden();
});

test("offline, a month that was shown before keeps its trips", async ({ server, openApp }) => {
	const trip = await createPublishedTrip(server, admin, { startInHours: -48 });
	const { page, setOffline } = await openApp(admin);
	await openCalendar(page);
	await getTripBars(page, trip.code).waitFor();
	await pressButton(page, "Next month");

	await setOffline(true);
	await getVisibleText(page, "Offline — showing saved data").first().waitFor();
	await pressButton(page, "Previous month");

	await expect(getTripBars(page, trip.code)).toBeVisible();
});

test("offline, a month that was never shown has the saved upcoming trips", async ({ server, openApp }) => {
	const trip = await createPublishedTrip(server, admin);
	const { page, network, setOffline } = await openApp(admin);
	await getTripCard(page, trip.code).waitFor();
	// Each connection saves the upcoming trips.
	const upcomingResponse = page.waitForResponse(/\/trips\/upcoming/);
	network.closeConnections();
	await (await upcomingResponse).finished();

	await setOffline(true);
	await openCalendar(page);

	await expect(getTripBars(page, trip.code)).toBeVisible();
	await expect(getVisibleText(page, "Only saved upcoming trips show until you reconnect.")).toBeVisible();
});
