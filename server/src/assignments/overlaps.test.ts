import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	acceptOffer,
	cancelTrip,
	completeTrip,
	createCrewedTrip,
	createPublishedTrip,
	delayTrip,
	listHistoryActions,
	offerSeat,
	offerSeats,
	readTrip,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
const OVERRIDE = { overrideOverlap: true };
/** Hours from the clock to 10 May 12:00Z. */
const MAY_10 = 9 * 24;
let admin, pilot, acceptedTrip;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor", { name: "Leo Marsh" });
	acceptedTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: MAY_10, durationHours: 48 });
});

const createOverlappingTrip = () => createPublishedTrip(server, admin, { startInHours: MAY_10 + 24 });

async function listOverlapCodes(trip) {
	return (await readTrip(admin, trip)).assignments[0].overlappingTrips.map(({ code }) => code);
}

describe("offers", () => {
	test("the warning names the person and the trip, and says that accepting stays blocked", async () => {
		await expect(offerSeat(admin, await createOverlappingTrip(), pilot)).rejects.toMatchObject({
			code: "overlap_warning",
			message: expect.stringMatching(new RegExp(`Leo Marsh .*${acceptedTrip.code}.*can’t accept`)),
		});
	});

	test("the override is logged for the overlapping person only", async () => {
		const trip = await createOverlappingTrip();
		await offerSeats(admin, trip, [await server.createUser("contractor"), pilot], OVERRIDE);
		const { items } = await admin.api.listTripHistory({ params: { id: trip.id }, query: {} });
		expect(items.filter(({ action }) => action === "assignment.overlap_overridden")).toMatchObject([
			{ actorId: admin.id, subjectName: "Leo Marsh" },
		]);
	});

	test("acceptance check 6, overlap blocked: an offer for 11 May cannot be accepted during a trip on 10 to 12 May", async () => {
		const offer = await offerSeat(admin, await createOverlappingTrip(), pilot, OVERRIDE);
		await expect(acceptOffer(pilot, offer)).rejects.toMatchObject({
			code: "overlap",
			message: `Overlaps trip ${acceptedTrip.code}`,
		});
	});

	test("the offer can be accepted after the other trip is cancelled", async () => {
		const offer = await offerSeat(admin, await createOverlappingTrip(), pilot, OVERRIDE);
		await cancelTrip(admin, acceptedTrip);
		expect(await acceptOffer(pilot, offer)).toMatchObject({ state: "accepted" });
	});

	test.each([MAY_10 - 3, MAY_10 + 48])(
		"a trip that only touches it, starting in %i hours, does not overlap",
		async (startInHours) => {
			expect(await createCrewedTrip(server, admin, [pilot], { startInHours })).toMatchObject({ status: "confirmed" });
		},
	);

	test("a completed trip blocks nothing", async () => {
		await completeTrip(admin, await createCrewedTrip(server, admin, [pilot], { startInHours: -1, durationHours: 10 }));
		expect(await createCrewedTrip(server, admin, [pilot], { startInHours: 2 })).toMatchObject({ status: "confirmed" });
	});
});

describe("edits", () => {
	let earlierTrip;

	beforeEach(async () => {
		earlierTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: MAY_10 - 4 });
	});

	test("a delay into a crew member's other trip is rejected with a warning and saves nothing", async () => {
		await expect(delayTrip(admin, earlierTrip, 6)).rejects.toMatchObject({ code: "overlap_warning" });
		expect(await readTrip(admin, earlierTrip)).toEqual(earlierTrip);
	});

	test("the override is logged and flags both trips", async () => {
		await delayTrip(admin, earlierTrip, 6, OVERRIDE);
		expect(await listHistoryActions(admin, earlierTrip)).toContain("trip.overlap_overridden");
		expect(await listOverlapCodes(earlierTrip)).toEqual([acceptedTrip.code]);
		expect(await listOverlapCodes(acceptedTrip)).toEqual([earlierTrip.code]);
	});

	test("an overlap that was overridden does not warn again", async () => {
		const trip = await delayTrip(admin, earlierTrip, 6, OVERRIDE);
		expect(await delayTrip(admin, trip, 1)).toMatchObject({ version: 3 });
	});

	test("moving the trip back clears both flags", async () => {
		await delayTrip(admin, await delayTrip(admin, earlierTrip, 6, OVERRIDE), -6);
		expect([...(await listOverlapCodes(earlierTrip)), ...(await listOverlapCodes(acceptedTrip))]).toEqual([]);
	});
});
