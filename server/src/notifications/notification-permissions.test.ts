import { createUserWithDevice, listInbox, offerNewTrip } from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { sendTestMessage } from "@crewlark/test/support/test-messages";
import { declineOffer, delayTrip } from "@crewlark/test/support/trip-fixtures";
import { beforeAll, describe, expect, test } from "vitest";
import { eraseNotificationData } from "./erase-notification-data";

const INSUFFICIENT_PRIVILEGE = { code: "42501" };
const TABLES = ["notices", "notification_prefs", "device_tokens"];

const server = setUpTestServer();
const users = {};
let trip;
let offer;
let message;

beforeAll(async () => {
	for (const role of ["admin", "contractor", "developer"]) {
		users[role] = await createUserWithDevice(server, role, { emailMissed: false });
		await users[role].api.sendTestPush();
	}
	users.assignee = await createUserWithDevice(server, "contractor", { emailMissed: false });
	({ trip, offer } = await offerNewTrip(server, users.admin, users.assignee, { notes: "Private notes" }));
	await delayTrip(users.admin, trip, 1);
	await declineOffer(users.assignee, offer, "Private reason");
	const thread = await users.assignee.api.findOrCreateThread({ body: {} });
	message = await sendTestMessage(await users.assignee.openSocket(), thread.id, "Private message");
});

const queryAs = (userKey, text, values) => server.database.queryAsUser(users[userKey].id, text, values);

describe.each(["admin", "contractor", "developer"])("%s", (role) => {
	test.each(TABLES)("reads only their own rows of %s", async (table) => {
		expect((await queryAs(role, `select distinct user_id from ${table}`)).rows).toEqual([{ user_id: users[role].id }]);
	});

	test.each([
		"update notices set opened_at = created_at",
		"update notification_prefs set new_message = false",
		"delete from device_tokens",
	])("changes only their own rows with: %s", async (statement) => {
		const { rows } = await queryAs(
			role,
			`with changed as (${statement} returning user_id) select distinct user_id from changed`,
		);
		expect(rows).toEqual([{ user_id: users[role].id }]);
	});

	test.each([
		"insert into notices (user_id, user_role, kind, actor_id, created_at) values ($1, 'contractor', 'test', $1, 'epoch')",
		"update notices set user_id = $1",
		"delete from notices where user_id <> $1",
		"update notification_prefs set user_id = $1",
		"insert into notification_prefs values ($1, true, true, true, true, true, '22:00', '07:00', 'UTC', true, null, true, true)",
		"update device_tokens set user_id = $1",
		"select from private.deliveries where user_id = $1",
		"select from private.notice_records where user_id = $1",
	])("cannot run: %s", async (statement) => {
		await expect(queryAs(role, statement, [users.assignee.id])).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
	});

	test("gets no record of another user's notice", async () => {
		const [{ id }] = await listInbox(users.assignee);
		expect((await queryAs(role, "select app.get_notice_record($1) as record", [id])).rows).toEqual([{ record: null }]);
	});

	test("cannot attach a token to another user's session", async () => {
		const { rows } = await queryAs(role, "select app.claim_device_token($1, 'token', 'ios', 'epoch') as token", [
			users.assignee.sessionId,
		]);
		expect(rows).toEqual([{ token: null }]);
	});

	test("cannot announce another user's response", async () => {
		await expect(queryAs(role, "select app.create_response_notices($1, 'epoch')", [offer.id])).rejects.toMatchObject(
			INSUFFICIENT_PRIVILEGE,
		);
	});

	test("cannot announce another user's message", async () => {
		await expect(queryAs(role, "select app.create_message_notices($1)", [message.id])).rejects.toMatchObject(
			INSUFFICIENT_PRIVILEGE,
		);
	});
});

describe.each([
	"select app.create_assignment_notices('cancellation', $1, '{}', 'epoch')",
	"select app.create_change_notices($1, '{}', 'epoch')",
	"select app.create_reminder_notice($1, null, 'epoch')",
	"select app.erase_notification_data($1)",
])("%s", (statement) => {
	test("an admin can run it", async () => {
		expect((await queryAs("admin", statement, [trip.id])).rowCount).toBe(1);
	});

	test.each(["contractor", "developer"])("a %s cannot run it", async (role) => {
		await expect(queryAs(role, statement, [trip.id])).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
	});
});

test("a contractor cannot list the deliveries of their own trip", async () => {
	await expect(queryAs("assignee", "select app.list_trip_deliveries($1)", [trip.id])).rejects.toMatchObject(
		INSUFFICIENT_PRIVILEGE,
	);
});

test.each(TABLES)("a connection without a caller reads no row of %s", async (table) => {
	expect((await server.database.queryAsUser(null, `select from ${table}`)).rowCount).toBe(0);
});

test("an admin who becomes a developer loses the notices of messages", async () => {
	const formerAdmin = await server.createUser("admin");
	await sendTestMessage(await users.assignee.openSocket(), message.threadId);
	expect(await listInbox(formerAdmin)).toHaveLength(1);
	await server.database.query("update users set role = 'developer' where id = $1", [formerAdmin.id]);
	expect(await listInbox(formerAdmin)).toEqual([]);
});

test("stored notices hold no name, reason, notes or message text", async () => {
	const storedText = JSON.stringify(await server.database.query("select * from notices"));
	expect(storedText).toContain(trip.code);
	for (const text of [users.admin.name, users.assignee.name, "Private"]) expect(storedText).not.toContain(text);
});

test("eraseNotificationData leaves no row of the user", async () => {
	const pilot = await createUserWithDevice(server, "contractor", { emailMissed: false });
	await pilot.api.sendTestPush();
	await server
		.getContext()
		.database.runAsUser(users.admin.id, (transaction) => eraseNotificationData(transaction, pilot.id));
	for (const table of [...TABLES, "private.deliveries"]) {
		expect(await server.database.query(`select from ${table} where user_id = $1`, [pilot.id])).toEqual([]);
	}
});
