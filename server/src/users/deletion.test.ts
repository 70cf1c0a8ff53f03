import { dumpDatabase } from "@crewlark/test/support/postgres-tools";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { signInByMail } from "@crewlark/test/support/sign-in";
import { sendTestMessage } from "@crewlark/test/support/test-messages";
import {
	createCrewedTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	offerSeat,
	readTrip,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, describe, expect, test } from "vitest";

const PERSON = { name: "Isolde Quennell", email: "iq.private@example.com", phone: "+12015550142" };
const DECLINE_REASON = "Hospital appointment";

const server = setUpTestServer();
let admin;
beforeAll(async () => {
	admin = await server.createUser("admin");
});

const completeDeletion = ({ id }) => admin.api.completeDeletion({ params: { id } });

test("a deletion needs the user's request", async () => {
	await expect(completeDeletion(await server.createUser("contractor"))).rejects.toMatchObject({ status: 409 });
});

test("an admin cannot complete their own deletion", async () => {
	await admin.api.requestDeletion();
	await expect(completeDeletion(admin)).rejects.toMatchObject({ status: 409 });
});

describe("after a completed deletion", () => {
	let pilot;
	let acceptedTrip;
	let thread;

	beforeAll(async () => {
		pilot = await server.createUser("contractor", PERSON);
		await signInByMail(server, PERSON.email);
		await pilot.api.registerDeviceToken({ body: { token: "device-token", platform: "ios" } });
		await pilot.api.updateNotificationPrefs({ body: { newMessage: false } });
		await pilot.api.reportAppCrash({ body: { message: `TypeError: ${JSON.stringify(PERSON)}` } });
		await declineOffer(pilot, await offerSeat(admin, await createPublishedTrip(server, admin), pilot), DECLINE_REASON);
		acceptedTrip = await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), 1);
		thread = await pilot.api.findOrCreateThread({ body: {} });
		await sendTestMessage(await pilot.openSocket(), thread.id, "Which hotel?");
		await pilot.api.requestDeletion();
		await completeDeletion(pilot);
	});

	test("a dump holds neither name, e-mail, phone nor decline reason", async () => {
		const dump = await dumpDatabase(server.database.url);
		expect(dump).toContain(pilot.id);
		expect(dump.match(/.*(isolde|quennell|iq\.?private|2015550142|hospital).*/gi)).toBeNull();
	});

	test.each(["private.sessions", "private.sign_in_attempts", "device_tokens", "notification_prefs", "notices"])(
		"%s has no row of the user",
		async (tableName) => {
			expect(await server.database.query(`select from ${tableName} where user_id = $1`, [pilot.id])).toEqual([]);
		},
	);

	test("the row stays, anonymous", async () => {
		expect(await admin.api.getUser({ params: { id: pilot.id } })).toMatchObject({
			name: "Former user",
			email: null,
			phone: null,
			active: false,
			deletedAt: expect.any(String),
		});
	});

	test("the user is not listed", async () => {
		const { items } = await admin.api.listUsers({ query: {} });
		expect(items.map(({ id }) => id)).not.toContain(pilot.id);
	});

	test("their messages are from Former user", async () => {
		const { items } = await admin.api.listMessages({ params: { id: thread.id }, query: {} });
		expect(items).toMatchObject([{ body: "Which hotel?", senderName: "Former user" }]);
	});

	test("their future trip has an open seat", async () => {
		expect(await readTrip(admin, acceptedTrip)).toMatchObject({
			status: "published",
			assignments: [{ state: "withdrawn" }],
		});
	});

	test.each(["reactivateUser", "updateUser", "resendInvitation"])("%s is refused", async (routeName) => {
		await expect(admin.api[routeName]({ params: { id: pilot.id }, body: { name: "Restored" } })).rejects.toMatchObject({
			status: 409,
			message: "This account has been deleted.",
		});
	});
});

test("a deletion frees the address", async () => {
	const user = await server.createUser("admin");
	await user.api.requestDeletion();
	await completeDeletion(user);
	const invitee = await admin.api.inviteUser({ body: { email: user.email, name: "New Owner", role: "developer" } });
	expect(await signInByMail(server, user.email)).toMatchObject({ user: { id: invitee.id } });
});
