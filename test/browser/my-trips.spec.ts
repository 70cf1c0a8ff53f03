import { listSettledPushes, offerNewTrip, registerDevice } from "../support/notice-fixtures";
import {
	acceptOffer,
	cancelTrip,
	createCrewedTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	offerSeat,
	offerSeats,
	readTrip,
	withdrawAssignment,
} from "../support/trip-fixtures";
import { getButton, getTripCard, getVisibleText, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getCardInSection } from "./support/my-trips-actions";

let admin, pilot;

test.beforeEach(async ({ server }) => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
});

const readAssignment = async (trip) => (await readTrip(admin, trip)).assignments[0];

function buildLegs(departLocal, arriveLocal) {
	return [{ origin: "KTEB", destination: "KPBI", departLocal, arriveLocal }];
}

test("acceptance check 3, offer delivery: the pilot gets a push and the card appears live", async ({
	server,
	openApp,
}) => {
	await registerDevice(pilot);
	const { page } = await openApp(pilot);
	await getVisibleText(page, "No assignments yet").waitFor();

	const { trip } = await offerNewTrip(server, admin, pilot);

	await expect(getCardInSection(page, "Pending response", trip.code)).toBeVisible();
	await expect(page.getByRole("tab", { name: "My Trips, 1 new" })).toBeVisible();
	expect(await listSettledPushes(server, pilot)).toMatchObject([
		{ event: "newAssignment", payload: { data: { tripId: trip.id } } },
	]);
});

test("one tap accepts an offer", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page } = await openApp(pilot);

	await pressButton(page, "Accept");

	await expect(getCardInSection(page, "Upcoming", trip.code)).toContainText("Accepted");
	expect((await readTrip(admin, trip)).status).toBe("confirmed");
});

test("a second tap cannot reach the Accept of an offer that has just moved under it", async ({ server, openApp }) => {
	await offerNewTrip(server, admin, pilot, { startInHours: 100 });
	await offerNewTrip(server, admin, pilot, { startInHours: 200 });
	const { page } = await openApp(pilot);
	const acceptButton = getButton(page, "Accept").first();
	await acceptButton.hover();

	const hitTargetText = await acceptButton.evaluate(async (button) => {
		const { x, y, width, height } = button.getBoundingClientRect();
		const removal = new Promise((resolve) => {
			const observer = new MutationObserver(() => button.isConnected || resolve(undefined));
			observer.observe(document.body, { childList: true, subtree: true });
		});
		button.click();
		await removal;
		return document.elementFromPoint(x + width / 2, y + height / 2).textContent;
	});

	expect(hitTargetText).not.toBe("Accept");
});

test("an offer that ended unanswered shows under Past as Expired", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	server.clock.setTime(trip.endAt);
	const { page } = await openApp(pilot);

	await expect(getCardInSection(page, "Past", trip.code)).toContainText("Expired");
	await expect(getButton(page, "Accept")).toBeHidden();
});

test("acceptance check 5, late decline blocked: the card prompts to message the admin", async ({ server, openApp }) => {
	const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: 24 });
	const { page } = await openApp(pilot);

	await expect(getTripCard(page, trip.code)).toContainText("Declining has closed");
	await expect(getButton(page, "Decline")).toBeHidden();

	await pressButton(page, "Message admin");

	await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(`${trip.code}: `);
});

test("acceptance check 6, overlap blocked: the offer names the accepted trip", async ({ server, openApp }) => {
	const acceptedTrip = await createCrewedTrip(server, admin, [pilot], {
		legs: [
			...buildLegs("2027-05-10T09:00", "2027-05-10T12:00"),
			{ origin: "KPBI", destination: "KTEB", departLocal: "2027-05-12T09:00", arriveLocal: "2027-05-12T12:00" },
		],
	});
	const trip = await createPublishedTrip(server, admin, { legs: buildLegs("2027-05-11T09:00", "2027-05-11T12:00") });
	await offerSeat(admin, trip, pilot, { overrideOverlap: true });
	const { page } = await openApp(pilot);

	await expect(getTripCard(page, trip.code)).toContainText(`Overlaps trip ${acceptedTrip.code}`);
	await expect(getButton(page, "Accept")).toBeDisabled();
});

test("a decline sends its reason and moves the trip to Past", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page } = await openApp(pilot);

	await pressButton(page, "Decline");
	await page.getByRole("textbox", { name: "Reason (optional)" }).fill(" Recurrent training ");
	await pressButton(page, "Decline trip");

	await expect(getCardInSection(page, "Past", trip.code)).toContainText("Declined");
	expect((await readAssignment(trip)).declineReason).toBe("Recurrent training");
});

test("an accepted trip is declined without a reason", async ({ server, openApp }) => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	const { page } = await openApp(pilot);

	await pressButton(page, "Decline");
	await pressButton(page, "Decline trip");

	await expect(getCardInSection(page, "Past", trip.code)).toBeVisible();
	expect(await readAssignment(trip)).toMatchObject({ state: "declined", declineReason: null });
});

test("a reason of 301 code points is refused and stays in its field", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page } = await openApp(pilot);
	const reasonField = page.getByRole("textbox", { name: "Reason (optional)" });

	await pressButton(page, "Decline");
	await reasonField.fill("🛫".repeat(300));
	await expect(page.getByRole("dialog")).toContainText("300/300");
	await reasonField.fill("🛫".repeat(301));
	await pressButton(page, "Decline trip");

	await expect(getVisibleText(page, "Use at most 300 characters.")).toBeVisible();
	await expect(reasonField).toHaveValue("🛫".repeat(301));
	expect((await readAssignment(trip)).state).toBe("offered");
});

test("Seat filled disables Accept until the seat reopens", async ({ server, openApp }) => {
	const otherPilot = await server.createUser("contractor");
	const offers = await offerSeats(admin, await createPublishedTrip(server, admin), [pilot, otherPilot]);
	const otherOffer = offers.find(({ userId }) => userId === otherPilot.id);
	const { page } = await openApp(pilot);
	await getButton(page, "Accept").waitFor();

	await acceptOffer(otherPilot, otherOffer);
	await expect(getVisibleText(page, "Seat filled")).toBeVisible();
	await expect(getButton(page, "Accept")).toBeDisabled();

	await withdrawAssignment(admin, otherOffer);
	await expect(getButton(page, "Accept")).toBeEnabled();
});

test("an accept that races with an edit asks for a reload and then succeeds", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page } = await openApp(pilot);
	await page.route("**/respond", (route) => delayTrip(admin, trip, 2).then(() => route.continue()), { times: 1 });

	await pressButton(page, "Accept");
	await expect(getVisibleText(page, "Times changed on leg 1")).toBeVisible();
	await pressButton(page, /This trip changed; reload/);
	expect((await readAssignment(trip)).state).toBe("offered");
	await pressButton(page, "Accept");

	await expect(getCardInSection(page, "Upcoming", trip.code)).toContainText("Departs 16:00 EDT");
});

test("offline, the saved offer shows with its responses disabled", async ({ server, openApp }) => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	const { page, setOffline } = await openApp(pilot);
	await getButton(page, "Accept").waitFor();

	await setOffline(true);

	await expect(getTripCard(page, trip.code)).toContainText("You’re offline. Reconnect to respond.");
	await expect(getButton(page, "Accept")).toBeDisabled();
	await expect(getButton(page, "Decline")).toBeDisabled();
});

test("a cancelled trip is replaced by its notice until that is dismissed", async ({ server, openApp }) => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	const { page } = await openApp(pilot);
	await getCardInSection(page, "Upcoming", trip.code).waitFor();

	await cancelTrip(admin, trip);
	await expect(getCardInSection(page, "Off your schedule", trip.code)).toContainText("Cancelled");
	await pressButton(page, "Dismiss");

	await expect(getTripCard(page, trip.code)).toHaveCount(0);
});

test("Past shows the three latest trips, and See all shows every one", async ({ server, openApp }) => {
	for (const startInHours of [100, 200, 300, 400]) {
		await declineOffer(pilot, (await offerNewTrip(server, admin, pilot, { startInHours })).offer);
	}
	const { page } = await openApp(pilot);
	const cards = page.getByRole("group", { name: /^Trip / });

	await expect(cards).toHaveCount(3);
	await pressButton(page, "See all");

	await expect(cards).toHaveCount(4);
});

for (const timezoneId of ["America/Los_Angeles", "Asia/Dubai", "Pacific/Auckland"]) {
	test(`declining closes 48 elapsed hours before departure on a device in ${timezoneId}`, async ({
		server,
		openApp,
	}) => {
		server.clock.setTime("2027-03-13T12:50:00Z");
		await createCrewedTrip(server, admin, [pilot], { legs: buildLegs("2027-03-15T09:00", "2027-03-15T12:00") });
		const { page, network } = await openApp(pilot, { timezoneId });
		await expect(getVisibleText(page, "Declining closes Sat 13 Mar 08:00 EST")).toBeVisible();

		// The app reads the server's clock when it reconnects.
		server.clock.setTime("2027-03-13T13:00:01Z");
		network.closeConnections();

		await expect(getButton(page, "Message admin")).toBeVisible();
		await expect(getButton(page, "Decline")).toBeHidden();
	});
}
