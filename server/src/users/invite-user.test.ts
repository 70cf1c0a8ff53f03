import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { signInByMail } from "@crewlark/test/support/sign-in";
import { beforeAll, expect, test } from "vitest";

const server = setUpTestServer();
let admin;
beforeAll(async () => {
	admin = await server.createUser("admin", { name: "Maya Chen" });
});

function inviteUser(overrides = {}) {
	const body = { email: `${randomUUID()}@example.com`, name: "Ana Reyes", role: "contractor", crewType: "pilot" };
	return admin.api.inviteUser({ body: { ...body, ...overrides } });
}

test.each(["admin", "contractor", "developer"])("an invited %s signs in with that role", async (role) => {
	const { id, email } = await inviteUser({ role });
	const { api } = await signInByMail(server, email);
	expect(await api.getProfile()).toMatchObject({ id, role, lastSignInAt: expect.any(String) });
});

test("the invitation names the invitee, the admin, the position and the address", async () => {
	const { email } = await inviteUser({ crewType: "flight_attendant" });
	const { text } = await server.mailbox.takeMail(email, /invitation/);
	expect(text).toContain("Hello Ana Reyes,\n\nMaya Chen has invited you to Crewlark as a flight attendant.");
	expect(text).toContain(email);
});

test("the address is stored trimmed and in lower case", async () => {
	expect(await inviteUser({ email: "  Ana.Reyes@Example.COM " })).toMatchObject({ email: "ana.reyes@example.com" });
});

test("a duplicate address is an error on its field", async () => {
	await expect(inviteUser({ email: admin.email.toUpperCase() })).rejects.toMatchObject({
		status: 409,
		fields: { email: "Another account already uses this e-mail address." },
	});
});

test("a contractor needs a crew type", async () => {
	await expect(inviteUser({ crewType: null })).rejects.toMatchObject({ fields: { crewType: "Choose a crew type." } });
});

test("a line break in a name adds no mail header", async () => {
	const { email } = await inviteUser({ name: "Ana\r\nBcc: other@example.com" });
	const mail = await server.mailbox.takeMail(email);
	expect(mail).toMatchObject({ to: [email], text: expect.stringContaining("Hello Ana Bcc: other@example.com,") });
});

test("a resent invitation is mailed again", async () => {
	const { id, email } = await inviteUser();
	await server.mailbox.takeMail(email);
	await admin.api.resendInvitation({ params: { id } });
	expect(await server.mailbox.takeMail(email)).toMatchObject({ subject: "Your invitation to Crewlark" });
});

test("an invitation cannot be resent to a deactivated user", async () => {
	const params = { id: (await inviteUser()).id };
	await admin.api.deactivateUser({ params, body: {} });
	await expect(admin.api.resendInvitation({ params })).rejects.toMatchObject({ status: 409 });
});
