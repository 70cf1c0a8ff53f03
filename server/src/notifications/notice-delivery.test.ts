import { MINUTE_MS } from "@crewlark/domain/time/duration";
import {
	createUserWithDevice,
	listInbox,
	listSettledMails,
	listSettledPushes,
	NEW_YORK_QUIET_HOURS,
	offerNewTrip,
	QUIET_INSTANT,
	updatePrefs,
	waitForDeliveries,
} from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { sendTestMessage } from "@crewlark/test/support/test-messages";
import {
	acceptOffer,
	cancelTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	editTrip,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: QUIET_INSTANT });
let admin;
let pilot;

beforeEach(async () => {
	admin = await createUserWithDevice(server, "admin", { emailMissed: false });
	pilot = await createUserWithDevice(server, "contractor");
});

async function listPushesOfEvent(user, event) {
	return (await listSettledPushes(server, user)).filter((push) => push.event === event);
}

test("acceptance check 3, offer delivery: the pilot gets a push, a banner and the pending trip", async () => {
	const socket = await pilot.openSocket();
	const { trip } = await offerNewTrip(server, admin, pilot);

	const banner = await socket.takeFrame("notice.created");
	expect(banner).toMatchObject({ kind: "offer", showBanner: true });
	expect(await listSettledPushes(server, pilot)).toEqual([
		{
			userId: pilot.id,
			event: "newAssignment",
			urgent: false,
			payload: {
				id: banner.id,
				title: `New assignment: ${trip.code}`,
				body: "KTEB → KPBI · Sun 20 Jun · Pilot · Departs 00:30 EDT",
				data: { recipientId: pilot.id, noticeId: banner.id, kind: "offer", tripId: trip.id },
			},
		},
	]);
	expect((await pilot.api.listMyTrips({ query: {} })).items).toMatchObject([
		{ id: trip.id, assignmentState: "offered" },
	]);
});

test("acceptance check 7, cancellation: assignments are withdrawn and crew are pushed during quiet hours", async () => {
	const crew = [pilot, await createUserWithDevice(server, "contractor")];
	for (const member of crew) await updatePrefs(member, NEW_YORK_QUIET_HOURS);
	const trip = await createCrewedTrip(server, admin, crew);
	expect(trip.status).toBe("confirmed");

	const cancelled = await cancelTrip(admin, trip);

	expect(cancelled.assignments.map(({ state }) => state)).toEqual(["withdrawn", "withdrawn"]);
	for (const member of crew) {
		expect(await listSettledPushes(server, member)).toMatchObject([
			{ event: "tripChanged", urgent: true, payload: { title: `${trip.code} is cancelled` } },
		]);
	}
});

describe("recipients", () => {
	test("an edit notifies crew and other admins, and not its author", async () => {
		const otherAdmin = await createUserWithDevice(server, "admin");
		await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), 1);
		expect(await listPushesOfEvent(pilot, "tripChanged")).toHaveLength(1);
		expect(await listPushesOfEvent(otherAdmin, "tripChanged")).toHaveLength(1);
		expect(await listPushesOfEvent(admin, "tripChanged")).toEqual([]);
	});

	test("an edit of the notes creates no notice", async () => {
		await editTrip(admin, await createCrewedTrip(server, admin, [pilot]), { notes: "Bring a passport" });
		expect(await listInbox(pilot)).toMatchObject([{ kind: "offer" }]);
	});

	test("a contractor who declined is not notified of an edit or a cancellation", async () => {
		const { trip, offer } = await offerNewTrip(server, admin, pilot);
		await declineOffer(pilot, offer);
		await cancelTrip(admin, await delayTrip(admin, trip, 1));
		expect(await listInbox(pilot)).toMatchObject([{ kind: "offer" }]);
	});

	test("editing and cancelling a draft notifies nobody", async () => {
		const otherAdmin = await server.createUser("admin");
		await cancelTrip(admin, await delayTrip(admin, await createDraftTrip(server, admin), 1));
		expect(await listInbox(otherAdmin)).toEqual([]);
	});

	test("cancelling a trip without crew notifies the other admins", async () => {
		const otherAdmin = await server.createUser("admin");
		await cancelTrip(admin, await createPublishedTrip(server, admin));
		expect(await listInbox(otherAdmin)).toMatchObject([{ kind: "cancellation", actorName: admin.name }]);
	});

	test("a decline reaches the admin with its reason", async () => {
		const { trip, offer } = await offerNewTrip(server, admin, pilot);
		await declineOffer(pilot, offer, "In training");
		expect(await listSettledPushes(server, admin)).toMatchObject([
			{
				event: "assignmentResponse",
				payload: { title: `${pilot.name} declined ${trip.code}`, body: expect.stringContaining("In training") },
			},
		]);
	});

	test("a repeated acceptance notifies the admin once", async () => {
		const { offer } = await offerNewTrip(server, admin, pilot);
		await acceptOffer(pilot, offer);
		await acceptOffer(pilot, offer);
		expect(await listInbox(admin)).toMatchObject([{ kind: "acceptance" }]);
	});

	test("a resent message is pushed once", async () => {
		const thread = await pilot.api.findOrCreateThread({ body: {} });
		const socket = await pilot.openSocket();
		const message = await sendTestMessage(socket, thread.id, "On my way");
		await waitForDeliveries(server, admin);
		await sendTestMessage(socket, thread.id, "On my way", message.id);
		expect(await listSettledPushes(server, admin)).toMatchObject([
			{ event: "newMessage", payload: { title: pilot.name, body: "On my way", data: { threadId: thread.id } } },
		]);
	});
});

test("removal from an accepted seat is urgent", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	await withdrawAssignment(admin, trip.assignments[0]);
	expect(await listPushesOfEvent(pilot, "tripChanged")).toMatchObject([
		{ urgent: true, payload: { data: { kind: "removal" } } },
	]);
});

test("a withdrawn offer is not urgent", async () => {
	const { offer } = await offerNewTrip(server, admin, pilot);
	await waitForDeliveries(server, pilot);
	await withdrawAssignment(admin, offer);
	expect(await listPushesOfEvent(pilot, "tripChanged")).toMatchObject([
		{ urgent: false, payload: { data: { kind: "offer_withdrawal" } } },
	]);
});

test("a muted notice reaches the inbox without a push, a mail or a banner", async () => {
	await updatePrefs(pilot, { newAssignment: false });
	const socket = await pilot.openSocket();
	await offerNewTrip(server, admin, pilot);
	server.clock.advance(10 * MINUTE_MS);

	expect(await socket.takeFrame("notice.created")).toMatchObject({ showBanner: false });
	expect(await listSettledPushes(server, pilot)).toEqual([]);
	expect(await listSettledMails(server, pilot)).toEqual([]);
	expect(await listInbox(pilot)).toMatchObject([{ kind: "offer", delivery: { state: "muted" } }]);
});
