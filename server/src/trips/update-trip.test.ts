import { toLegInput } from "@crewlark/domain/trips/resolve-legs";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	cancelTrip,
	completeTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	editTrip,
	offerSeats,
	readTrip,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
let admin, pilot;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
});

describe("versions", () => {
	test("acceptance check 10, stale edit: the second admin's save is rejected and overwrites nothing", async () => {
		const trip = await createPublishedTrip(server, admin);
		await editTrip(admin, trip, { notes: "First" });
		await expect(editTrip(await server.createUser("admin"), trip, { notes: "Second" })).rejects.toMatchObject({
			status: 409,
			code: "stale_version",
			message: "This trip changed; reload",
		});
		expect(await readTrip(admin, trip)).toMatchObject({ notes: "First", version: 2 });
	});

	test("a save names the admin who made it", async () => {
		const otherAdmin = await server.createUser("admin");
		const trip = await editTrip(otherAdmin, await createDraftTrip(server, admin), { notes: "Catering" });
		expect(trip).toMatchObject({ createdBy: admin.id, updatedByName: otherAdmin.name });
	});

	test("a save that changes nothing keeps the version", async () => {
		const trip = await createPublishedTrip(server, admin, { seats: { mechanic: 1, pilot: 2 } });
		expect(await editTrip(admin, trip, { code: "", notes: " ", requirements: trip.requirements.toReversed() })).toEqual(
			trip,
		);
	});

	test("one save edits and publishes a draft", async () => {
		const trip = await editTrip(admin, await createDraftTrip(server, admin), { notes: "Ready", publish: true });
		expect(trip).toMatchObject({ status: "published", notes: "Ready", version: 2 });
	});

	test("another trip's code is a conflict on the code field", async () => {
		const { code } = await createDraftTrip(server, admin);
		await expect(editTrip(admin, await createDraftTrip(server, admin), { code })).rejects.toMatchObject({
			fields: { code: expect.any(String) },
		});
	});
});

describe("legs and aircraft", () => {
	const positioningLeg = {
		origin: "KBOS",
		destination: "KTEB",
		departLocal: "2027-05-10T09:00",
		arriveLocal: "2027-05-10T10:00",
	};

	test.each([
		["with its id", (leg) => toLegInput(leg)],
		["without its id", (leg) => ({ ...toLegInput(leg), id: undefined })],
	])("a leg that is sent %s keeps the id when another is inserted before it", async (_name, toInput) => {
		const trip = await createPublishedTrip(server, admin);
		const { legs } = await editTrip(admin, trip, { legs: [positioningLeg, toInput(trip.legs[0])] });
		expect(legs[1]).toEqual({ ...trip.legs[0], seq: 2 });
	});

	test("a tail swap leaves the old aircraft unchanged", async () => {
		const otherTrip = await createDraftTrip(server, admin);
		const aircraft = { registration: "N750CL", type: "Global 7500" };
		expect(await editTrip(admin, await createDraftTrip(server, admin), { aircraft })).toMatchObject({ aircraft });
		expect(await readTrip(admin, otherTrip)).toEqual(otherTrip);
	});

	test("a trip in progress stays in progress when it is delayed", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: -1 });
		expect(await delayTrip(admin, trip, 6)).toMatchObject({ status: "in_progress" });
	});
});

describe("requirements", () => {
	const setPilotSeats = (trip, count) => editTrip(admin, trip, { requirements: [{ crewType: "pilot", count }] });

	test("raising one drops a confirmed trip to published", async () => {
		const trip = await setPilotSeats(await createCrewedTrip(server, admin, [pilot]), 2);
		expect(trip).toMatchObject({ status: "published", requirements: [{ count: 2, acceptedCount: 1 }] });
	});

	test("lowering one to the accepted count confirms the trip", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot], { seats: { pilot: 2 } });
		expect(await setPilotSeats(trip, 1)).toMatchObject({ status: "confirmed" });
	});

	test("lowering one below the accepted count is rejected on its field", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot, await server.createUser("contractor")]);
		await expect(setPilotSeats(trip, 1)).rejects.toMatchObject({
			status: 409,
			fields: { "requirements.0.count": expect.stringContaining("2 people have accepted") },
		});
	});

	test("dropping a crew type withdraws its offers", async () => {
		const trip = await createPublishedTrip(server, admin, { seats: { pilot: 1, mechanic: 1 } });
		await offerSeats(admin, trip, [pilot, await server.createUser("contractor", { crewType: "mechanic" })]);
		expect((await setPilotSeats(trip, 1)).assignments).toMatchObject([{ state: "offered" }, { state: "withdrawn" }]);
	});

	test("dropping a crew type that someone accepted is rejected", async () => {
		const trip = await createCrewedTrip(server, admin, [
			await server.createUser("contractor", { crewType: "mechanic" }),
		]);
		await expect(setPilotSeats(trip, 1)).rejects.toMatchObject({ status: 409 });
	});

	test("a published trip keeps at least one seat", async () => {
		await expect(editTrip(admin, await createPublishedTrip(server, admin), { requirements: [] })).rejects.toMatchObject(
			{ status: 400 },
		);
	});
});

describe("cancelling and completing", () => {
	const createTripInProgress = () => createCrewedTrip(server, admin, [pilot], { startInHours: -1 });

	test("cancelling withdraws offers and acceptances and keeps declines", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot], { seats: { pilot: 2 } });
		const decliner = await server.createUser("contractor");
		const [offer] = await offerSeats(admin, trip, [decliner, await server.createUser("contractor")]);
		await declineOffer(decliner, offer);
		expect(await cancelTrip(admin, trip)).toMatchObject({
			status: "cancelled",
			assignments: [{ state: "withdrawn" }, { state: "declined" }, { state: "withdrawn" }],
		});
	});

	test("a confirmed trip cannot be completed before it starts", async () => {
		await expect(completeTrip(admin, await createCrewedTrip(server, admin, [pilot]))).rejects.toMatchObject({
			code: "invalid_transition",
		});
	});

	describe.each([
		["cancelled", cancelTrip],
		["completed", completeTrip],
	])("%s", (_status, closeTrip) => {
		test("needs the current version", async () => {
			const trip = await createTripInProgress();
			await delayTrip(admin, trip, 1);
			await expect(closeTrip(admin, trip)).rejects.toMatchObject({ code: "stale_version" });
		});

		test("is read-only", async () => {
			const trip = await closeTrip(admin, await createTripInProgress());
			await expect(editTrip(admin, trip, { notes: "Late" })).rejects.toMatchObject({ code: "trip_not_open" });
			await expect(cancelTrip(admin, trip)).rejects.toMatchObject({ code: "invalid_transition" });
			await expect(withdrawAssignment(admin, trip.assignments[0])).rejects.toMatchObject({ status: 409 });
		});
	});
});

test("a trip that is sent back as it was read keeps its legs", async () => {
	const trip = await createPublishedTrip(server, admin);
	const { body } = await admin.sendRequest("PUT", `/trips/${trip.id}`, { ...trip, notes: "Catering" });
	expect(body).toMatchObject({ legs: trip.legs, notes: "Catering" });
});
