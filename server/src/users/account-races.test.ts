import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { acceptOffer, createPublishedTrip, offerSeat, readTrip } from "@crewlark/test/support/trip-fixtures";
import { expect, test } from "vitest";

const ROUND_COUNT = 12;
const server = setUpTestServer();

const ACCOUNT_COMMANDS = {
	deactivate: (actor, { id }) => actor.api.deactivateUser({ params: { id }, body: { withdrawAccepted: true } }),
	demote: (actor, { id }) => actor.api.updateUser({ params: { id }, body: { role: "developer" } }),
	delete: (actor, { id }) => actor.api.completeDeletion({ params: { id } }),
};

async function replaceAdmins(adminCount) {
	await server.database.query("update users set active = false where role = 'admin'");
	return Promise.all(Array.from({ length: adminCount }, () => server.createUser("admin")));
}

const listActiveAdmins = () => server.database.query("select id from users where role = 'admin' and active");

/** Starts the requests together, in reverse order in odd rounds. Rejects when one fails with a 5xx status. */
async function raceRequests(round, requestSenders) {
	const orderedSenders = round % 2 === 0 ? requestSenders : requestSenders.toReversed();
	await Promise.all(
		orderedSenders.map((sendRequest) => sendRequest().catch((error) => expect(error.status).toBeLessThan(500))),
	);
}

test("the only active admin cannot change their own role", async () => {
	const [admin] = await replaceAdmins(1);
	await expect(ACCOUNT_COMMANDS.demote(admin, admin)).rejects.toMatchObject({
		status: 409,
		fields: { role: "You are the only active admin. Make someone else an admin first." },
	});
});

test.each([
	["deactivate", "deactivate"],
	["demote", "demote"],
	["deactivate", "demote"],
	["delete", "delete"],
])("when two admins %s and %s each other, one remains", async (firstCommand, secondCommand) => {
	for (let round = 0; round < ROUND_COUNT; round++) {
		const [first, second] = await replaceAdmins(2);
		await Promise.all([first.api.requestDeletion(), second.api.requestDeletion()]);
		await raceRequests(round, [
			() => ACCOUNT_COMMANDS[firstCommand](first, second),
			() => ACCOUNT_COMMANDS[secondCommand](second, first),
		]);
		expect(await listActiveAdmins()).toHaveLength(1);
	}
});

test("when two admins demote themselves, one remains", async () => {
	for (let round = 0; round < ROUND_COUNT; round++) {
		const admins = await replaceAdmins(2);
		await raceRequests(
			round,
			admins.map((admin) => () => ACCOUNT_COMMANDS.demote(admin, admin)),
		);
		expect(await listActiveAdmins()).toHaveLength(1);
	}
});

test("an offer that races a deactivation leaves no open assignment", async () => {
	const admin = await server.createUser("admin");
	const trip = await createPublishedTrip(server, admin);
	for (let round = 0; round < ROUND_COUNT; round++) {
		const pilot = await server.createUser("contractor");
		await raceRequests(round, [() => offerSeat(admin, trip, pilot), () => ACCOUNT_COMMANDS.deactivate(admin, pilot)]);
	}
	expect((await readTrip(admin, trip)).assignments.filter(({ state }) => state !== "withdrawn")).toEqual([]);
});

test("an acceptance that races a deactivation leaves the seat open", async () => {
	const admin = await server.createUser("admin");
	const trip = await createPublishedTrip(server, admin);
	for (let round = 0; round < ROUND_COUNT; round++) {
		const pilot = await server.createUser("contractor");
		const offer = await offerSeat(admin, trip, pilot);
		await raceRequests(round, [
			() => acceptOffer(pilot, offer, trip.version),
			() => ACCOUNT_COMMANDS.deactivate(admin, pilot),
		]);
		expect(await readTrip(admin, trip)).toMatchObject({ status: "published" });
	}
});

test("of an offer and a role change that race, exactly one succeeds", async () => {
	const admin = await server.createUser("admin");
	const trip = await createPublishedTrip(server, admin);
	for (let round = 0; round < ROUND_COUNT; round++) {
		const pilot = await server.createUser("contractor");
		await raceRequests(round, [() => offerSeat(admin, trip, pilot), () => ACCOUNT_COMMANDS.demote(admin, pilot)]);
		const hasOffer = (await readTrip(admin, trip)).assignments.some(({ userId }) => userId === pilot.id);
		expect(await pilot.api.getProfile()).toMatchObject({ role: hasOffer ? "contractor" : "developer" });
	}
});
