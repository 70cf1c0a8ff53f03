import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@crewlark/domain/time/duration";
import { expect } from "vitest";
import { sendTestMessage } from "../support/test-messages";
import {
	acceptOffer,
	acknowledgeChange,
	cancelTrip,
	completeTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	editTrip,
	offerSeat,
	offerSeats,
	readTrip,
	withdrawAssignment,
} from "../support/trip-fixtures";

const toIdParams = ({ id }) => ({ params: { id } });

function expectError(request: Promise<unknown>, status: number, code: string) {
	return expect(request).rejects.toMatchObject({ status, code });
}

/** Each scenario runs unchanged on an empty fake and on an empty real server. */
export const CONTRACT_SCENARIOS = {
	async "sign-in, refresh and sign-out"({ server, pilot }) {
		const { publicApi } = server;
		const { email } = pilot;
		await publicApi.requestCode({ body: { email: "unknown@example.com" } });
		await publicApi.requestCode({ body: { email } });
		const body = { email, code: await server.takeSignInCode(email) };
		const { refreshToken } = await publicApi.verifyCode({ body });
		await expectError(publicApi.verifyCode({ body }), 401, "invalid_code");

		const tokens = await publicApi.refreshSession({ body: { refreshToken } });
		await publicApi.signOut({ body: tokens });
		await expectError(publicApi.refreshSession({ body: tokens }), 401, "unauthorized");
	},

	async "rejected callers and input"({ server, admin, pilot, developer }) {
		const draft = await createDraftTrip(server, admin);
		await expectError(server.publicApi.getProfile(), 401, "unauthorized");
		await expectError(createDraftTrip(server, developer), 403, "forbidden");
		await expectError(readTrip(pilot, draft), 404, "not_found");
		await expectError(readTrip(admin, { id: "CL-1001" }), 400, "invalid_input");
		await expectError(createDraftTrip(server, admin, { durationHours: -1 }), 400, "invalid_input");
		await expectError(createPublishedTrip(server, admin, { seats: {} }), 400, "invalid_input");
		await expectError(createDraftTrip(server, admin, { code: draft.code }), 409, "conflict");
	},

	async "invitations and account edits"({ admin, pilot }) {
		const body = { email: " Noor@Example.com", name: "Noor Haddad", role: "contractor", crewType: "mechanic" };
		const user = await admin.api.inviteUser({ body });
		await expectError(admin.api.inviteUser({ body }), 409, "conflict");
		await admin.api.resendInvitation(toIdParams(user));
		await admin.api.updateUser({ ...toIdParams(user), body: { role: "developer" } });
		await pilot.api.updateProfile({ body: { phone: "+1 201 555 0142" } });
		await admin.api.updateProfile({ body: { name: "Alexandra Morgan" } });
		await pilot.api.getProfile();
		await admin.api.getUser(toIdParams(user));
		for (const query of [{}, { q: "hadd" }, { crewType: "pilot" }]) await admin.api.listUsers({ query });
		const { nextCursor } = await admin.api.listUsers({ query: { limit: 2 } });
		await admin.api.listUsers({ query: { cursor: nextCursor } });
	},

	async "deletion requests"({ admin, pilot }) {
		await pilot.api.requestDeletion();
		expect(await admin.api.countDeletionRequests()).toEqual({ count: 1 });
		await pilot.api.cancelDeletionRequest();
		await expectError(admin.api.completeDeletion(toIdParams(pilot)), 409, "invalid_transition");
	},

	async "deactivation and deletion"({ server, admin }) {
		// This user has no socket, because its closing would race with the events.
		const pilot = await server.createUser("contractor", { name: "Finn Larsen", email: "finn@example.com" });
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await expectError(admin.api.updateUser({ ...toIdParams(pilot), body: { crewType: "manager" } }), 409, "conflict");
		await expectError(admin.api.deactivateUser({ ...toIdParams(admin), body: {} }), 409, "invalid_transition");
		await pilot.api.requestDeletion();
		await admin.api.deactivateUser({ ...toIdParams(pilot), body: { withdrawAccepted: true } });
		await admin.api.reactivateUser(toIdParams(pilot));
		await admin.api.completeDeletion(toIdParams(pilot));
		expect((await readTrip(admin, trip)).assignments).toMatchObject([{ userName: "Former user", state: "withdrawn" }]);
	},

	async "airports and aircraft"({ server, admin, pilot }) {
		await admin.api.searchAirports({ query: { q: "kteb" } });
		const { aircraft, startAt, endAt } = await createCrewedTrip(server, admin, [pilot]);
		await admin.api.listAircraftConflicts({ ...toIdParams(aircraft), query: { startAt, endAt } });
		await admin.api.updateAircraft({ ...toIdParams(aircraft), body: { type: "Gulfstream G700", active: false } });
		await admin.api.listAircraft({ query: { q: "n-650" } });
		await expectError(createDraftTrip(server, admin), 400, "invalid_input");
	},

	async "a trip from draft to completed"({ server, admin, pilot }) {
		const { code } = await admin.api.reserveTripCode();
		const draft = await editTrip(admin, await createDraftTrip(server, admin, { code, startInHours: 24 }), {
			notes: "Six guests",
		});
		const trip = await admin.api.publishTrip({ ...toIdParams(draft), body: { version: draft.version } });
		const acceptance = await acceptOffer(pilot, await offerSeat(admin, trip, pilot));
		await expectError(declineOffer(pilot, acceptance), 409, "decline_closed");
		await expectError(completeTrip(admin, trip), 409, "invalid_transition");
		const startedTrip = await delayTrip(admin, trip, -25);
		expect((await completeTrip(admin, startedTrip)).status).toBe("completed");
		await admin.api.listTripHistory({ ...toIdParams(trip), query: {} });
	},

	async "trip lists"({ server, admin, pilot, secondPilot }) {
		await createCrewedTrip(server, admin, [pilot, secondPilot]);
		const trip = await createPublishedTrip(server, admin, { startInHours: 72 });
		await declineOffer(pilot, await offerSeat(admin, trip, pilot), "Recurrent training");
		await createPublishedTrip(server, admin, { startInHours: -72 });
		const filters = [
			{},
			{ period: "past" },
			{ status: "confirmed" },
			{ attention: true },
			{ attention: true, omitAttention: true },
			{ q: "cl 1002" },
			{ userId: pilot.id },
		];
		for (const query of [...filters, { from: trip.startDate, to: trip.endDate }]) await admin.api.listTrips({ query });
		await admin.api.listUpcomingTrips({ query: {} });
		expect(await admin.api.countAttentionTrips()).toEqual({ count: 1 });
		await pilot.api.listTrips({ query: {} });
		for (const period of ["current", "past"]) await pilot.api.listMyTrips({ query: { period } });
	},

	async "one seat offered to two pilots"({ server, admin, pilot, secondPilot }) {
		const trip = await createPublishedTrip(server, admin);
		const [offer, secondOffer] = await offerSeats(admin, trip, [pilot, secondPilot]);
		await acceptOffer(pilot, offer);
		await expectError(acceptOffer(secondPilot, secondOffer), 409, "seat_filled");
		await admin.api.releaseOffers(toIdParams(trip));
		const { items } = await admin.api.replaceAssignment({ ...toIdParams(offer), body: { userIds: [secondPilot.id] } });
		await withdrawAssignment(admin, items[0]);
		await expectError(readTrip(pilot, trip), 404, "not_found");
	},

	async overlaps({ server, admin, pilot }) {
		await createCrewedTrip(server, admin, [pilot]);
		const trip = await createPublishedTrip(server, admin);
		for (const q of [undefined, "dana", "example.com"]) {
			await admin.api.listCandidates({ ...toIdParams(trip), query: { crewType: "pilot", q } });
		}
		await expectError(offerSeat(admin, trip, pilot), 409, "overlap_warning");
		await expectError(
			acceptOffer(pilot, await offerSeat(admin, trip, pilot, { overrideOverlap: true })),
			409,
			"overlap",
		);
		const earlierTrip = await createCrewedTrip(server, admin, [pilot], { startInHours: 236 });
		await expectError(delayTrip(admin, earlierTrip, 2), 409, "overlap_warning");
		await delayTrip(admin, earlierTrip, 2, { overrideOverlap: true });
	},

	async "an edit, its reminder and its acknowledgement"({ server, admin, secondAdmin, pilot }) {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		const delayedTrip = await delayTrip(admin, trip, 2);
		await expectError(editTrip(secondAdmin, trip, { notes: "Six guests" }), 409, "stale_version");
		expect((await readTrip(pilot, trip)).pendingChange.before.legs).toEqual(trip.legs);
		await admin.api.remindAssignment(toIdParams(trip.assignments[0]));
		await expectError(admin.api.remindAssignment(toIdParams(trip.assignments[0])), 429, "rate_limited");
		await acknowledgeChange(pilot, delayedTrip);
		await admin.api.listTripDeliveries(toIdParams(trip));
		await secondAdmin.api.listNotices({ query: { tripId: trip.id } });
	},

	async "a cancellation and its notice"({ server, admin, pilot }) {
		await cancelTrip(admin, await createCrewedTrip(server, admin, [pilot]));
		const [notice] = (await pilot.api.listNoticeCards({ query: {} })).items;
		await expectError(admin.api.getNotice(toIdParams(notice)), 404, "not_found");
		await pilot.api.getNotice(toIdParams(notice));
		await pilot.api.openNotice(toIdParams(notice));
		await pilot.api.dismissNotice(toIdParams(notice));
		expect((await pilot.api.listNoticeCards({ query: {} })).items).toEqual([]);
		await admin.api.countUnreadNotices();
		await admin.api.openNotices({ body: {} });
		expect(await admin.api.countUnreadNotices()).toEqual({ count: 0 });
	},

	async "preferences and device tokens"({ server, pilot: { api } }) {
		await expectError(api.updateNotificationPrefs({ body: { quietEnd: "22:00" } }), 400, "invalid_input");
		const pausedUntil = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
		await api.updateNotificationPrefs({ body: { pausedUntil, emailMissed: false, deviceTimeZone: "Asia/Dubai" } });
		await api.getNotificationPrefs();
		await api.registerDeviceToken({ body: { token: "device-token", platform: "ios" } });
		await api.sendTestPush();
		await api.deleteDeviceToken();
		expect(await api.getPushRoute()).toEqual({ gatewayConfigured: false, deviceCount: 0 });
	},

	async messages({ admin, secondAdmin, pilot, secondPilot }) {
		const thread = await admin.api.findOrCreateThread({ body: { contractorId: pilot.id } });
		const message = await sendTestMessage(pilot.socket, thread.id, "Which hotel?");
		await sendTestMessage(pilot.socket, thread.id, message.body, message.id);
		await sendTestMessage(admin.socket, thread.id, "The Aviator");
		pilot.socket.sendFrame("message.send", { id: randomUUID(), threadId: thread.id, body: " " });
		expect((await pilot.socket.takeFrame("error")).code).toBe("invalid_input");
		await admin.api.markThreadRead({ ...toIdParams(thread), body: { messageId: message.id } });
		expect(await secondAdmin.api.countUnreadMessages()).toEqual({ count: 1 });
		await admin.api.listThreads({ query: {} });
		await pilot.api.getThread(toIdParams(thread));
		await pilot.api.listMessages({ ...toIdParams(thread), query: {} });
		await expectError(secondPilot.api.getThread(toIdParams(thread)), 404, "not_found");
	},

	async diagnostics({ server, admin, pilot, developer }) {
		await server.publicApi.checkHealth();
		await createCrewedTrip(server, admin, [pilot]);
		await pilot.api.reportAppCrash({ body: { message: "TypeError: trip is undefined" } });
		await developer.api.getServerInfo();
		expect((await developer.api.listErrors({ query: {} })).items).toMatchObject([{ source: "app" }]);
		for (const query of [{}, { entity: "assignment" }]) await developer.api.listAuditEntries({ query });
	},
};
