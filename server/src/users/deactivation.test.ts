import { HOUR_MS } from "@crewlark/domain/time/duration";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { signInByMail } from "@crewlark/test/support/sign-in";
import { createCrewedTrip, createPublishedTrip, offerSeat, readTrip } from "@crewlark/test/support/trip-fixtures";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
let admin;
let pilot;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
});

const deactivateUser = ({ id }, body = {}) => admin.api.deactivateUser({ params: { id }, body });
const reactivateUser = ({ id }) => admin.api.reactivateUser({ params: { id } });

test("deactivation ends the user's sessions and closes their sockets", async () => {
	const socket = await pilot.openSocket();
	await deactivateUser(pilot);
	await expect(pilot.api.getProfile()).rejects.toMatchObject({ status: 401 });
	await expect(server.publicApi.refreshSession({ body: await pilot.getTokens() })).rejects.toMatchObject({
		status: 401,
	});
	expect(await socket.closeCode).toBe(4401);
});

test("an admin cannot deactivate themselves", async () => {
	await expect(deactivateUser(admin)).rejects.toMatchObject({
		status: 409,
		message: "You can’t deactivate your own account. Ask another admin.",
	});
});

test("deactivation withdraws open offers", async () => {
	const trip = await createPublishedTrip(server, admin);
	await offerSeat(admin, trip, pilot);
	await deactivateUser(pilot);
	expect(await readTrip(admin, trip)).toMatchObject({ assignments: [{ state: "withdrawn" }] });
});

test.each([
	[false, { status: "confirmed", assignments: [{ state: "accepted", userActive: false }] }],
	[true, { status: "published", assignments: [{ state: "withdrawn" }] }],
])("with withdrawAccepted %s, an accepted future trip becomes %j", async (withdrawAccepted, expectedTrip) => {
	const trip = await createCrewedTrip(server, admin, [pilot]);
	await deactivateUser(pilot, { withdrawAccepted });
	expect(await readTrip(admin, trip)).toMatchObject(expectedTrip);
});

test("withdrawAccepted keeps a trip that has started", async () => {
	const trip = await createCrewedTrip(server, admin, [pilot], { startInHours: 1 });
	server.clock.advance(2 * HOUR_MS);
	await deactivateUser(pilot, { withdrawAccepted: true });
	expect(await readTrip(admin, trip)).toMatchObject({ assignments: [{ state: "accepted" }] });
});

test("a reactivated user can sign in", async () => {
	await deactivateUser(pilot);
	await reactivateUser(pilot);
	expect(await signInByMail(server, pilot.email)).toMatchObject({ user: { active: true } });
});

test("reactivation restores neither offers nor sessions", async () => {
	const trip = await createPublishedTrip(server, admin);
	await offerSeat(admin, trip, pilot);
	await deactivateUser(pilot);
	await reactivateUser(pilot);
	expect(await readTrip(admin, trip)).toMatchObject({ assignments: [{ state: "withdrawn" }] });
	await expect(pilot.api.getProfile()).rejects.toMatchObject({ status: 401 });
});

test("a repeated command succeeds and is audited once", async () => {
	for (const sendCommand of [deactivateUser, deactivateUser, reactivateUser, reactivateUser]) await sendCommand(pilot);
	const { items } = await admin.api.listAuditEntries({ query: { actorId: admin.id } });
	expect(items.map(({ action }) => action)).toEqual(["user.reactivated", "user.deactivated"]);
});
