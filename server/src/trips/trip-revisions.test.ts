import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	acceptOffer,
	acknowledgeChange,
	createCrewedTrip,
	createDraftTrip,
	delayTrip,
	editTrip,
	listHistoryActions,
	offerSeat,
	readTrip,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
let admin, pilot, trip;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
	trip = await createCrewedTrip(server, admin, [pilot], { seats: { pilot: 2 } });
});

const readPendingChange = async (contractor) => (await readTrip(contractor, trip)).pendingChange;
const listAcknowledgements = async () =>
	(await readTrip(admin, trip)).assignments.map(({ acknowledgement }) => acknowledgement);

describe("what changed", () => {
	test("two edits give one net change that names the last admin who changed the times", async () => {
		const otherAdmin = await server.createUser("admin");
		const delayedTrip = await delayTrip(otherAdmin, await delayTrip(admin, trip, 1), 2);
		await editTrip(admin, delayedTrip, { notes: "New hotel" });
		expect(await readPendingChange(pilot)).toMatchObject({
			before: { legs: trip.legs },
			changedByName: otherAdmin.name,
		});
	});

	test("a tail swap is pending and the acceptance survives it", async () => {
		const { assignments } = await editTrip(admin, trip, { aircraft: { registration: "N750CL", type: "Global 7500" } });
		expect(assignments).toMatchObject([{ state: "accepted", acknowledgement: "pending" }]);
	});

	test("an edit of the notes needs no acknowledgement", async () => {
		await editTrip(admin, trip, { notes: "New hotel" });
		expect(await readTrip(pilot, trip)).toMatchObject({ notes: "New hotel", pendingChange: null });
	});

	test("a reverted edit leaves nothing pending", async () => {
		await delayTrip(admin, await delayTrip(admin, trip, 2), -2);
		expect(await readPendingChange(pilot)).toBeNull();
		expect(await listAcknowledgements()).toEqual(["none"]);
	});

	test("a revert is a change for someone who was offered the edited trip", async () => {
		const delayedTrip = await delayTrip(admin, trip, 2);
		await offerSeat(admin, trip, await server.createUser("contractor"));
		expect(await listAcknowledgements()).toEqual(["pending", "none"]);
		await delayTrip(admin, delayedTrip, -2);
		expect(await listAcknowledgements()).toEqual(["none", "pending"]);
	});
});

describe("acknowledging", () => {
	test("clears the change and keeps the assignment's state", async () => {
		expect(await acknowledgeChange(pilot, await delayTrip(admin, trip, 1))).toMatchObject({
			pendingChange: null,
			assignmentState: "accepted",
		});
		expect(await listAcknowledgements()).toEqual(["acknowledged"]);
	});

	test("an older version leaves the later edit pending", async () => {
		const seenTrip = await delayTrip(admin, trip, 1);
		await delayTrip(admin, seenTrip, 1);
		expect((await acknowledgeChange(pilot, seenTrip)).pendingChange).toMatchObject({ before: { legs: seenTrip.legs } });
	});

	test("a repeated or older acknowledgement changes nothing", async () => {
		const delayedTrip = await delayTrip(admin, trip, 1);
		for (const seenTrip of [delayedTrip, delayedTrip, trip]) await acknowledgeChange(pilot, seenTrip);
		expect((await listHistoryActions(admin, trip)).slice(-2)).toEqual([
			"trip.updated",
			"assignment.change_acknowledged",
		]);
		expect(await readPendingChange(pilot)).toBeNull();
	});

	test("a version that does not exist yet is rejected", async () => {
		await expect(acknowledgeChange(pilot, { ...trip, version: 9 })).rejects.toMatchObject({ code: "stale_version" });
	});

	test("accepting the edited trip acknowledges it", async () => {
		const otherPilot = await server.createUser("contractor");
		const offer = await offerSeat(admin, trip, otherPilot);
		await delayTrip(admin, trip, 1);
		expect(await acceptOffer(otherPilot, offer)).toMatchObject({ acknowledgement: "acknowledged" });
	});
});

describe("history", () => {
	const listHistory = (id, query = {}) => admin.api.listTripHistory({ params: { id }, query });

	test("an edit of a published trip has its old and new values, its author and its time", async () => {
		const delayedTrip = await delayTrip(admin, trip, 1);
		expect((await listHistory(trip.id)).items[0]).toMatchObject({
			action: "trip.updated",
			actorName: admin.name,
			at: "2027-05-01T12:00:00.000Z",
			change: { before: { legs: trip.legs }, after: { legs: delayedTrip.legs } },
		});
	});

	test("an edit of a draft keeps no values", async () => {
		const draft = await delayTrip(admin, await createDraftTrip(server, admin), 1);
		expect((await listHistory(draft.id)).items[0]).toMatchObject({ action: "trip.updated", change: null });
	});

	test("the second page continues with older entries", async () => {
		const { nextCursor } = await listHistory(trip.id, { limit: 2 });
		expect(await listHistory(trip.id, { cursor: nextCursor })).toMatchObject({
			items: [{ action: "trip.published" }, { action: "trip.created" }],
			nextCursor: null,
		});
	});

	test("an unknown trip is 404", async () => {
		await expect(listHistory(randomUUID())).rejects.toMatchObject({ status: 404 });
	});
});
