import { DEFAULT_PAGE_SIZE } from "@crewlark/domain/api/common.schema";
import { cancelTrip, createDraftTrip, createPublishedTrip } from "../support/trip-fixtures";
import { getButton, getTripCard, getVisibleText, pressButton } from "./support/actions";
import { VIEWPORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getCandidate, getTripSummary, openTrip, searchTrips } from "./support/trip-actions";

/** Sorts by position, because recycled cards are not in document order. */
function listRenderedTripCodes(page): Promise<string[]> {
	return page
		.getByRole("group", { name: /^Trip CL-/ })
		.evaluateAll((cards) =>
			cards
				.sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
				.map((card) => card.ariaLabel.replace("Trip ", "")),
		);
}

async function scrollToTrip(page, code: string): Promise<void> {
	await page
		.getByRole("group", { name: /^Trip CL-/ })
		.first()
		.hover();
	await expect(async () => {
		await page.mouse.wheel(0, 400);
		await expect(getTripCard(page, code)).toBeInViewport({ ratio: 1, timeout: 300 });
	}).toPass({ intervals: [0] });
}

/** Opens a list of 12 trips, scrolled to `trip`. */
async function openScrolledList(server, openApp) {
	const admin = await server.createUser("admin");
	const trips = [];
	for (let day = 1; day <= 12; day++) trips.push(await createDraftTrip(server, admin, { startInHours: day * 24 }));
	const { page } = await openApp(admin, { reducedMotion: "no-preference" });
	await scrollToTrip(page, trips[11].code);
	const card = getTripCard(page, trips[10].code);
	// Hovering waits until the card has stopped moving.
	await card.hover();
	return { admin, page, trip: trips[10], card };
}

test("acceptance check 1, empty start: a new admin sees the empty state and New trip", async ({ server, openApp }) => {
	const { page } = await openApp(await server.createUser("admin"), { viewport: VIEWPORTS.smallPhone });
	await expect(getVisibleText(page, "No trips yet — create your first trip")).toBeVisible();
	await expect(getButton(page, "New trip")).toBeInViewport({ ratio: 1 });
});

test("scrolling pages through the current trips and on into the past ones", async ({ server, openApp }) => {
	const admin = await server.createUser("admin");
	const pastTrip = await createDraftTrip(server, admin, { startInHours: -100 });
	for (let index = 0; index <= DEFAULT_PAGE_SIZE; index++) await createDraftTrip(server, admin);
	const { page } = await openApp(admin);
	await scrollToTrip(page, pastTrip.code);
	await expect(page.getByRole("heading", { name: "Past trips" })).toBeInViewport();
});

test("a live change keeps the scroll position and tints only its card", async ({ server, openApp }) => {
	const { admin, page, trip, card } = await openScrolledList(server, openApp);
	const initialBox = await card.boundingBox();
	const tintedLabels = await page.evaluateHandle(() => {
		const labels = new Set();
		new MutationObserver(() => {
			for (const tint of document.querySelectorAll("[data-testid=change-tint]"))
				labels.add(tint.parentElement.ariaLabel);
		}).observe(document.body, { childList: true, subtree: true });
		return labels;
	});

	await cancelTrip(admin, trip);

	await expect(card).toContainText("Cancelled");
	expect(await card.boundingBox()).toEqual(initialBox);
	expect(await tintedLabels.evaluate((labels) => [...labels])).toEqual([`Trip ${trip.code}`]);
});

test("a trip added above the viewport moves no visible card", async ({ server, openApp }) => {
	const { admin, trip, card } = await openScrolledList(server, openApp);
	const initialBox = await card.boundingBox();
	await createDraftTrip(server, admin, { startInHours: 1 });
	// The list that shows this cancellation also holds the new trip.
	await cancelTrip(admin, trip);
	await expect(card).toContainText("Cancelled");
	await expect.poll(() => card.boundingBox()).toEqual(initialBox);
});

test("resizing keeps the selected trip, the open picker and its selection", async ({ server, openApp }) => {
	const [admin, pilot] = [await server.createUser("admin"), await server.createUser("contractor")];
	const trip = await createPublishedTrip(server, admin);
	const { page } = await openApp(admin, { viewport: VIEWPORTS.tabletLandscape });
	await openTrip(page, trip.code);
	await pressButton(page, "Assign pilot seat");
	await getCandidate(page, pilot.name).click();

	await page.setViewportSize(VIEWPORTS.phone);
	await expect(page.getByLabel(`Trip ${trip.code}`)).toBeHidden();
	await expect(getCandidate(page, pilot.name)).toBeChecked();
	await pressButton(page, "Close");
	await pressButton(page, "Discard");
	await expect(getTripSummary(page)).toBeVisible();

	await page.setViewportSize(VIEWPORTS.tablet);
	await expect(getTripCard(page, trip.code)).toBeVisible();
	await expect(getTripSummary(page)).toBeVisible();
});

test.describe("filters", () => {
	test.use({ hasSampleFirm: true });

	let page, setOffline;
	test.beforeEach(async ({ openApp, getSampleUser }) => {
		({ page, setOffline } = await openApp(await getSampleUser("Dana Whitlock")));
	});

	test("a registration typed loosely finds current trips, soonest first, and then past trips", async () => {
		await searchTrips(page, " g lark");
		await expect
			.poll(() => listRenderedTripCodes(page))
			.toEqual(["CL-1008", "CL-1019", "CL-1025", "CL-1029", "CL-1003"]);
	});

	test("a status and a date range combine", async () => {
		await page.getByRole("radio", { name: "Published" }).click();
		await pressButton(page, "Filter by dates");
		await page.getByRole("radio", { name: "Next 7 days" }).click();
		await pressButton(page, "Show trips");
		await expect.poll(() => listRenderedTripCodes(page)).toEqual(["CL-1012"]);
	});

	test("offline, a filter applies to the saved trips", async () => {
		// Only a trip's detail holds its notes.
		await expect
			.poll(() => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]).includes("Investor tour")))
			.toBe(true);
		await setOffline(true);
		await page.getByRole("radio", { name: "Needs attention" }).click();
		await expect.poll(() => listRenderedTripCodes(page)).toEqual(["CL-1012", "CL-1013"]);
	});

	test("a search without a match offers to show all trips", async () => {
		await searchTrips(page, "ZZZ");
		await expect(getVisibleText(page, "No matching trips")).toBeVisible();
		await pressButton(page, "Show all trips");
		await expect(getTripCard(page, "CL-1008")).toBeInViewport();
	});
});
