import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	acceptOffer,
	createCrewedTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	offerSeats,
	readTrip,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-03-01T12:00:00Z" });
let admin, pilot, otherPilot;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
	otherPilot = await server.createUser("contractor");
});

async function createOffer(options) {
	const trip = await createPublishedTrip(server, admin, options);
	const [offer, otherOffer] = await offerSeats(admin, trip, [pilot, otherPilot]);
	return { trip, offer, otherOffer };
}

describe("accepting", () => {
	test("the last acceptance confirms the trip", async () => {
		const { trip, offer } = await createOffer();
		expect(await acceptOffer(pilot, offer)).toMatchObject({
			state: "accepted",
			respondedAt: "2027-03-01T12:00:00.000Z",
		});
		expect(await readTrip(admin, trip)).toMatchObject({ status: "confirmed" });
	});

	test("fill is counted per crew type", async () => {
		const { trip, offer, otherOffer } = await createOffer({ seats: { pilot: 1, mechanic: 1 } });
		await acceptOffer(pilot, offer);
		await expect(acceptOffer(otherPilot, otherOffer)).rejects.toMatchObject({ code: "seat_filled" });
		expect(await readTrip(admin, trip)).toMatchObject({ status: "published" });
	});

	test("another offer can be accepted when the seat reopens", async () => {
		const { offer, otherOffer } = await createOffer();
		await acceptOffer(pilot, offer);
		await declineOffer(pilot, offer);
		expect(await acceptOffer(otherPilot, otherOffer)).toMatchObject({ state: "accepted" });
	});

	test("a seat that reopens on a trip in progress cannot be accepted", async () => {
		const { offer, otherOffer } = await createOffer({ startInHours: -1 });
		await withdrawAssignment(admin, await acceptOffer(pilot, offer));
		await expect(acceptOffer(otherPilot, otherOffer)).rejects.toMatchObject({ code: "trip_not_open" });
	});

	test("a version that the trip no longer has is rejected", async () => {
		const { trip, offer } = await createOffer();
		await delayTrip(admin, trip, 6);
		await expect(acceptOffer(pilot, offer, trip.version)).rejects.toThrow("This trip changed; reload");
	});

	test("filling a trip after its start puts it in progress", async () => {
		const { trip, offer } = await createOffer({ startInHours: -1 });
		await acceptOffer(pilot, offer);
		expect(await readTrip(admin, trip)).toMatchObject({ status: "in_progress" });
	});

	test("an offer expires when the trip ends", async () => {
		const { trip, offer } = await createOffer();
		server.clock.setTime(trip.endAt);
		await expect(acceptOffer(pilot, offer)).rejects.toMatchObject({ code: "trip_not_open" });
	});

	test("a declined offer cannot be accepted", async () => {
		const { offer } = await createOffer();
		await declineOffer(pilot, offer);
		await expect(acceptOffer(pilot, offer)).rejects.toMatchObject({ code: "invalid_transition" });
	});

	test("a withdrawn offer is no longer visible", async () => {
		const { offer } = await createOffer();
		await withdrawAssignment(admin, offer);
		await expect(acceptOffer(pilot, offer, 1)).rejects.toMatchObject({
			status: 404,
			message: "This trip is no longer assigned to you",
		});
	});

	test("only the assignee responds", async () => {
		const { offer } = await createOffer();
		await expect(acceptOffer(otherPilot, offer)).rejects.toMatchObject({ status: 404 });
		await expect(acceptOffer(admin, offer)).rejects.toMatchObject({ status: 403 });
	});
});

describe("declining", () => {
	test("acceptance check 5, late decline blocked: the server refuses it 24 hours before departure", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: 24 });
		await expect(declineOffer(pilot, trip.assignments[0])).rejects.toMatchObject({
			code: "decline_closed",
			message: expect.stringContaining("Message the admin"),
		});
	});

	describe("across a clock change", () => {
		const legs = [
			{ origin: "KTEB", destination: "KPBI", departLocal: "2027-03-15T09:00", arriveLocal: "2027-03-15T12:00" },
		];

		async function declineAt(instant) {
			const trip = await createCrewedTrip(server, admin, [pilot], { legs });
			server.clock.setTime(instant);
			return declineOffer(pilot, trip.assignments[0]);
		}

		test("is allowed at exactly 48 elapsed hours before the start", async () => {
			expect(await declineAt("2027-03-13T13:00:00.000Z")).toMatchObject({ state: "declined" });
		});

		test("is closed one millisecond later", async () => {
			await expect(declineAt("2027-03-13T13:00:00.001Z")).rejects.toMatchObject({ code: "decline_closed" });
		});
	});

	test("an unanswered offer can be declined after the deadline", async () => {
		const { offer } = await createOffer({ startInHours: 1 });
		expect(await declineOffer(pilot, offer, " ")).toMatchObject({ state: "declined", declineReason: null });
	});

	test("the reason holds 300 code points and no more", async () => {
		const { offer } = await createOffer();
		await expect(declineOffer(pilot, offer, "🛫".repeat(301))).rejects.toMatchObject({ status: 400 });
		expect(await declineOffer(pilot, offer, "🛫".repeat(300))).toMatchObject({ declineReason: "🛫".repeat(300) });
	});
});

test.each([
	["acceptance", acceptOffer],
	["decline", declineOffer],
])("a repeated %s succeeds and notifies nobody twice", async (_name, respond) => {
	const { offer } = await createOffer();
	const firstResult = await respond(pilot, offer);
	server.clock.advance(1000);
	expect(await respond(pilot, offer)).toEqual(firstResult);
	expect(await server.database.query("select from notices where user_id = $1", [admin.id])).toHaveLength(1);
});
