import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createPublishedTrip, offerSeat, withdrawAssignment } from "@crewlark/test/support/trip-fixtures";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer();
let admin;
let pilot;

beforeEach(async () => {
	admin = await server.createUser("admin");
	pilot = await server.createUser("contractor");
});

const updateUser = ({ id }, body) => admin.api.updateUser({ params: { id }, body });

test("a new name keeps the other fields and the user's session", async () => {
	await updateUser(pilot, { name: "Ana Reyes", email: pilot.email.toUpperCase() });
	expect(await pilot.api.getProfile()).toMatchObject({ name: "Ana Reyes", email: pilot.email, crewType: "pilot" });
});

describe("a corrected address", () => {
	test("ends the user's sessions", async () => {
		const socket = await pilot.openSocket();
		await updateUser(pilot, { email: `new.${pilot.email}` });
		await expect(pilot.api.getProfile()).rejects.toMatchObject({ status: 401 });
		expect(await socket.closeCode).toBe(4401);
	});

	test.each(["", "new."])(
		"voids a code that went to the old one, when it is typed with the prefix %j",
		async (prefix) => {
			await server.publicApi.requestCode({ body: { email: pilot.email } });
			const code = await server.mailbox.takeSignInCode(pilot.email);
			await updateUser(pilot, { email: `new.${pilot.email}` });
			await expect(server.publicApi.verifyCode({ body: { email: prefix + pilot.email, code } })).rejects.toMatchObject({
				status: 401,
			});
		},
	);

	test("gets the invitation when the user has never signed in", async () => {
		const invitee = await admin.api.inviteUser({ body: { email: "anna@example.com", name: "Ana", role: "developer" } });
		await updateUser(invitee, { email: "ana@example.com" });
		expect(await server.mailbox.takeMail("ana@example.com")).toMatchObject({ subject: "Your invitation to Crewlark" });
	});

	test("that another account uses is an error on its field and ends no session", async () => {
		await expect(updateUser(pilot, { email: admin.email })).rejects.toHaveProperty("fields.email");
		expect(await pilot.api.getProfile()).toMatchObject({ email: pilot.email });
	});
});

describe("a role change", () => {
	test("applies to the next request and closes the user's socket", async () => {
		const otherAdmin = await server.createUser("admin");
		const socket = await otherAdmin.openSocket();
		await updateUser(otherAdmin, { role: "contractor", crewType: "manager" });
		await expect(otherAdmin.api.listUsers({ query: {} })).rejects.toMatchObject({ status: 403 });
		expect(await socket.closeCode).toBe(4401);
	});

	test("from contractor clears the crew type", async () => {
		expect(await updateUser(pilot, { role: "admin" })).toMatchObject({ role: "admin", crewType: null });
	});

	test("to contractor needs a crew type", async () => {
		const developer = await server.createUser("developer");
		await expect(updateUser(developer, { role: "contractor" })).rejects.toMatchObject({
			status: 400,
			fields: { crewType: "Choose a crew type." },
		});
	});
});

describe("with an open assignment", () => {
	let offer;
	beforeEach(async () => {
		offer = await offerSeat(admin, await createPublishedTrip(server, admin), pilot);
	});

	test.each([
		["role", "developer"],
		["crewType", "mechanic"],
	])("%s cannot change", async (field, value) => {
		await expect(updateUser(pilot, { [field]: value })).rejects.toMatchObject({
			status: 409,
			fields: { [field]: expect.stringContaining("has open offers or accepted trips") },
		});
	});

	test("the crew type can change after a withdrawal", async () => {
		await withdrawAssignment(admin, offer);
		expect(await updateUser(pilot, { crewType: "mechanic" })).toMatchObject({ crewType: "mechanic" });
	});

	test("a new name updates the trip on open screens", async () => {
		const socket = await pilot.openSocket();
		await updateUser(pilot, { name: "Ana Reyes", role: "contractor", crewType: "pilot" });
		expect(await socket.takeFrame("trip.updated")).toEqual({ tripId: offer.tripId });
	});
});
