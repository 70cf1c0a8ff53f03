import { getButton, pressButton } from "./support/actions";
import {
	chooseAirport,
	chooseFirstOption,
	chooseTime,
	fillTrip,
	getItinerary,
	getLeg,
	getLegField,
	openNewTrip,
} from "./support/editor-actions";
import { expect, test } from "./support/fixtures";

const AIRCRAFT = { registration: "N650CL", type: "Gulfstream G650" };

test.use({ serverOptions: { now: "2027-03-01T12:00:00Z" } });

let admin;
test.beforeEach(async ({ server }) => {
	admin = await server.createUser("admin");
});

function buildLeg(origin, departLocal, destination, arriveLocal) {
	return { origin, departLocal, destination, arriveLocal };
}

async function enterLegs(openApp, timezoneId, ...legs) {
	const { page } = await openNewTrip(openApp, admin, { timezoneId });
	await fillTrip(page, { ...AIRCRAFT, legs });
	return page;
}

async function publishAndReadLegs(page) {
	await pressButton(page, "Publish");
	await getItinerary(page).waitFor();
	const { items } = await admin.api.listUpcomingTrips({ query: {} });
	return items[0].legs;
}

for (const timezoneId of ["America/Los_Angeles", "Europe/London", "Pacific/Kiritimati"]) {
	test(`a trip across a clock change has the same times on a device in ${timezoneId}`, async ({ openApp }) => {
		const page = await enterLegs(
			openApp,
			timezoneId,
			buildLeg("KTEB", "2027-03-27T19:00", "EGLF", "2027-03-28T06:45"),
			buildLeg("EGLF", "2027-03-29T10:00", "OMDW", "2027-03-29T19:45"),
		);
		await expect(getLeg(page, 1)).toContainText("6 h 45 min");
		await expect(getLegField(page, 1, "Arrives")).toHaveAccessibleName("Leg 1 Arrives (BST), 28 Mar 06:45");
		await expect(getLegField(page, 2, "Arrives")).toHaveAccessibleName("Leg 2 Arrives (UTC+4), 29 Mar 19:45");

		expect(await publishAndReadLegs(page)).toMatchObject([
			{ departAt: "2027-03-27T23:00:00.000Z", arriveAt: "2027-03-28T05:45:00.000Z" },
			{ departAt: "2027-03-29T09:00:00.000Z", arriveAt: "2027-03-29T15:45:00.000Z" },
		]);
		await expect(getItinerary(page)).toContainText(/19:00 EDT.*6 h 45.*23:00Z.*05:45Z.*06:45 BST \+1.*19:45 UTC\+4/);
	});
}

test("a leg across the date line lands the day before it leaves", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"Australia/Sydney",
		buildLeg("RJTT", "2027-03-25T00:30", "PHNL", "2027-03-24T12:30"),
	);
	await expect(getLeg(page, 1)).toContainText("7 h");
	await pressButton(page, "Publish");
	await expect(getItinerary(page)).toContainText("12:30 HST −1");
	await expect(page.getByRole("group", { name: "Trip summary" })).toContainText("24 – 25 Mar");
});

test("acceptance check 2, leg validation: an arrival before its departure is refused on that leg", async ({
	openApp,
}) => {
	const page = await enterLegs(
		openApp,
		"America/New_York",
		buildLeg("KTEB", "2027-05-29T09:00", "KBOS", "2027-05-29T10:00"),
		buildLeg("KBOS", "2027-05-29T14:00", "KSAV", "2027-05-29T13:20"),
	);
	await pressButton(page, "Save as Draft");
	await expect(getLeg(page, 2).getByRole("alert")).toContainText("Arrival must be after departure.");
	await expect(getLeg(page, 1).getByRole("alert")).toHaveCount(0);
	expect((await admin.api.listTrips({ query: {} })).items).toEqual([]);
});

test("a later wall time that is an earlier instant is refused on that leg", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"Asia/Kolkata",
		buildLeg("KLAX", "2027-03-24T22:30", "YSSY", "2027-03-25T07:30"),
	);
	await expect(getLeg(page, 1).getByRole("alert")).toContainText("it lands at YSSY 9 h before it leaves");
});

test("a time that a clock change skips is refused before the leg is complete", async ({ openApp }) => {
	const { page } = await openNewTrip(openApp, admin, { timezoneId: "Asia/Tokyo" });
	await chooseAirport(page, 1, "From", "EGLF");
	await pressButton(page, "Close");
	await chooseTime(page, 1, "Departs", "2027-03-28T01:30");
	await expect(getLeg(page, 1).getByRole("alert")).toContainText("The clock change at EGLF skips this time.");
});

test("a time that happens twice asks which is meant", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"Europe/London",
		buildLeg("KTEB", "2027-11-07T01:30", "KPBI", "2027-11-07T04:30"),
	);
	await expect(getLeg(page, 1).getByRole("radio", { checked: false })).toHaveText([
		"01:30 EDT (05:30Z)",
		"01:30 EST (06:30Z)",
	]);
	await page.getByRole("radio", { name: "01:30 EST" }).click();
	expect(await publishAndReadLegs(page)).toMatchObject([{ departAt: "2027-11-07T06:30:00.000Z" }]);
	await expect(getItinerary(page)).toContainText("01:30 EST");
});

test("time zones come from the airport list and not from the device's zone data", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"America/Vancouver",
		buildLeg("CYVR", "2027-12-15T09:00", "KPSC", "2027-12-15T09:00"),
	);
	expect(await publishAndReadLegs(page)).toMatchObject([
		{ departAt: "2027-12-15T16:00:00.000Z", destinationTz: "America/Los_Angeles" },
	]);
	await expect(getItinerary(page)).toContainText(/16:00Z.*09:00 PST/);
});

test("an IATA code with spaces continues from the same airport", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"Asia/Dubai",
		buildLeg("KBOS", "2027-05-10T09:00", "KTEB", "2027-05-10T10:00"),
		buildLeg(" teb ", "2027-05-10T12:00", "savannah hilton", "2027-05-10T14:00"),
	);
	expect(await publishAndReadLegs(page)).toMatchObject([
		{ destination: "KTEB" },
		{ origin: "KTEB", destination: "KSAV" },
	]);
});

test("a time that the device's zone skips survives reopening the picker", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"America/New_York",
		buildLeg("OMDW", "2027-03-14T02:30", "EGLF", "2027-03-14T06:00"),
	);
	for (let openCount = 0; openCount < 5; openCount++) {
		await getLegField(page, 1, "Departs").click();
		await expect(page.getByLabel("Date and time")).toHaveValue("2027-03-14T02:30");
		await pressButton(page, "Done");
	}
	expect(await publishAndReadLegs(page)).toMatchObject([{ departAt: "2027-03-13T22:30:00.000Z" }]);
});

test("an unlisted code has no time zone until one is chosen", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"America/New_York",
		buildLeg("KTEB", "2027-05-10T09:00", "KASE", "2027-05-10T11:00"),
	);
	await chooseAirport(page, 1, "To", "zz99");
	await pressButton(page.getByRole("dialog", { name: "Time zone of ZZ99" }), "Close");
	await pressButton(getLeg(page, 1), /ZZ99 is not in the airport list/);
	await chooseFirstOption(page, "Time zone of ZZ99", "denver");
	expect(await publishAndReadLegs(page)).toMatchObject([{ destination: "ZZ99", arriveAt: "2027-05-10T17:00:00.000Z" }]);
});

test("a corrected time zone applies to both legs that meet at the airport", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"America/New_York",
		buildLeg("KTEB", "2027-05-10T09:00", "KPBI", "2027-05-10T12:00"),
	);
	await pressButton(page, "Return to KTEB");
	await pressButton(page, "Leg 1 options");
	await pressButton(page, /^Time zone of KPBI/);
	await chooseFirstOption(page, "Time zone of KPBI", "chicago");
	expect(await publishAndReadLegs(page)).toMatchObject([
		{ destinationTz: "America/Chicago" },
		{ originTz: "America/Chicago" },
	]);
});

test("one tap adds the return leg", async ({ openApp }) => {
	const page = await enterLegs(openApp, "Asia/Tokyo", buildLeg("KTEB", "2027-05-10T09:00", "KPBI", "2027-05-10T12:00"));
	await pressButton(page, "Return to KTEB");
	await expect(getButton(page, /^Return to/)).toBeHidden();
	const [, returnLeg] = await publishAndReadLegs(page);
	expect(returnLeg).toMatchObject({
		origin: "KPBI",
		destination: "KTEB",
		departAt: "2027-05-10T18:00:00.000Z",
		arriveAt: "2027-05-10T21:00:00.000Z",
	});
});

test("a departure on a mistaken past date gets warnings", async ({ openApp }) => {
	const page = await enterLegs(
		openApp,
		"Europe/Paris",
		buildLeg("KTEB", "2027-02-10T09:00", "KPBI", "2027-03-10T12:00"),
	);
	await expect(page.getByText("The first departure is in the past.")).toBeVisible();
	await expect(page.getByText("Leg 1 lasts over a day. Check its dates.")).toBeVisible();
});
