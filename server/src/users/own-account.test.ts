import { HOUR_MS } from "@crewlark/domain/time/duration";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-03-01T12:00:00Z" });

test.each([
	["+1 (201) 555-0142", "+12015550142"],
	["+44 (0)20 7946 0958", "+442079460958"],
	["201.555.0142", "2015550142"],
	[" ", null],
	[null, null],
])("the phone %j is stored as %j", async (phone, expectedPhone) => {
	const pilot = await server.createUser("contractor", { phone: "+15550100" });
	expect(await pilot.api.updateProfile({ body: { phone } })).toMatchObject({ name: pilot.name, phone: expectedPhone });
});

test("an invalid phone is an error on its field", async () => {
	const pilot = await server.createUser("contractor");
	await expect(pilot.api.updateProfile({ body: { phone: "call me" } })).rejects.toHaveProperty("fields.phone");
});

test("a new name keeps the phone", async () => {
	const pilot = await server.createUser("contractor", { phone: "+15550100" });
	expect(await pilot.api.updateProfile({ body: { name: " Ana   Reyes " } })).toMatchObject({
		name: "Ana Reyes",
		phone: "+15550100",
	});
});

test("a user cannot change their own e-mail, role or crew type", async () => {
	const { api, email } = await server.createUser("contractor");
	const body = { email: "other@example.com", role: "admin", crewType: "manager" };
	expect(await api.updateProfile({ body })).toMatchObject({ email, role: "contractor", crewType: "pilot" });
});

test("a profile change is published to admins, developers and the user", async () => {
	const users = await Promise.all(["contractor", "admin", "developer"].map((role) => server.createUser(role)));
	const sockets = await Promise.all(users.map((user) => user.openSocket()));
	await users[0].api.updateProfile({ body: { name: "Ana Reyes" } });
	for (const socket of sockets) expect(await socket.takeFrame("user.updated")).toEqual({ userId: users[0].id });
});

test("an admin's new name is published to contractors", async () => {
	const admin = await server.createUser("admin");
	const socket = await (await server.createUser("contractor")).openSocket();
	await admin.api.updateProfile({ body: { name: "Maya Chen" } });
	expect(await socket.takeFrame("profile.updated")).toEqual({ userId: admin.id });
});

test("a deletion request is counted until it is taken back", async () => {
	const [admin, pilot] = [await server.createUser("admin"), await server.createUser("contractor")];
	const { count } = await admin.api.countDeletionRequests();
	await pilot.api.requestDeletion();
	expect(await admin.api.countDeletionRequests()).toEqual({ count: count + 1 });
	await pilot.api.cancelDeletionRequest();
	expect(await admin.api.countDeletionRequests()).toEqual({ count });
});

test("a repeated deletion request keeps its first time", async () => {
	const pilot = await server.createUser("contractor");
	await pilot.api.requestDeletion();
	server.clock.advance(HOUR_MS);
	await pilot.api.requestDeletion();
	expect(await pilot.api.getProfile()).toMatchObject({ deletionRequestedAt: "2027-03-01T12:00:00.000Z" });
});

test("each change is audited, and a call that changes nothing is not", async () => {
	const [admin, pilot] = [await server.createUser("admin"), await server.createUser("contractor")];
	const updateName = () => pilot.api.updateProfile({ body: { name: "Ana Reyes" } });
	for (const sendChange of [updateName, pilot.api.requestDeletion, pilot.api.cancelDeletionRequest]) {
		await sendChange();
		await sendChange();
	}
	const { items } = await admin.api.listAuditEntries({ query: { actorId: pilot.id } });
	expect(items.map(({ action }) => action)).toEqual([
		"user.deletion_request_cancelled",
		"user.deletion_requested",
		"user.updated",
	]);
});
