import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { beforeAll, expect, test } from "vitest";

const DENIED = "denied";
const INSUFFICIENT_PRIVILEGE = "42501";
const TARGET_ID = "'00000000-0000-4000-8000-000000000001'";
const CALLER_ID = "app.get_caller_id()";

const server = setUpTestServer();
const callerIds = [];

beforeAll(async () => {
	for (const role of ["admin", "contractor", "developer"]) callerIds.push((await server.createUser(role)).id);
	callerIds.push(null);
	await server.database.query(`
		insert into users (id, email, name, role, active, created_at, deletion_requested_at)
		values (${TARGET_ID}, 'target@example.com', 'Target', 'admin', false, now(), now());
		insert into audit_entries (action, entity_id, at) values ('user.invited', ${TARGET_ID}, now());
		insert into error_entries (source, message, at) values ('app', 'crash', now())`);
});

function countRowsAsUser(userId, statement) {
	return server.database.queryAsUser(userId, statement).then(
		({ rowCount }) => rowCount,
		(error) => (error.code === INSUFFICIENT_PRIVILEGE ? DENIED : Promise.reject(error)),
	);
}

function buildAuditInsert(action, { actorId = CALLER_ID, entityId = CALLER_ID } = {}) {
	return `insert into audit_entries (action, actor_id, entity_id, at) values ('${action}', ${actorId}, ${entityId}, now())`;
}

test.each([
	["select from users", [4, 1, 4, 0]],
	[
		"insert into users (email, name, role, created_at) values ('new@example.com', 'New', 'admin', now())",
		[1, DENIED, DENIED, DENIED],
	],
	[`update users set active = true where id = ${TARGET_ID}`, [1, 0, 0, 0]],
	[`update users set role = 'admin', crew_type = null where id = ${CALLER_ID}`, [1, 0, 0, 0]],
	[`update users set active = false where id = ${CALLER_ID}`, [DENIED, 0, 0, 0]],
	["update users set deletion_requested_at = now()", [DENIED, DENIED, DENIED, DENIED]],
	["delete from users", [DENIED, DENIED, DENIED, DENIED]],
	[`select app.update_profile('{"name": "New"}')`, [1, 1, DENIED, DENIED]],
	["select app.set_deletion_request(now())", [1, 1, DENIED, DENIED]],
	[`select app.enqueue_invitation(${TARGET_ID}, now())`, [1, DENIED, DENIED, DENIED]],
	[`select app.end_user_sessions(${TARGET_ID})`, [1, DENIED, DENIED, DENIED]],
	[`select app.erase_user(${TARGET_ID}, 'Former user', now())`, [1, DENIED, DENIED, DENIED]],
	[`select app.erase_user(${CALLER_ID}, 'Former user', now())`, [DENIED, DENIED, DENIED, DENIED]],
	["select from private.sessions", [DENIED, DENIED, DENIED, DENIED]],
	["select from private.sign_in_attempts", [DENIED, DENIED, DENIED, DENIED]],
	["select from private.mail_outbox", [DENIED, DENIED, DENIED, DENIED]],
	["select from audit_entries", [1, 0, 1, 0]],
	[buildAuditInsert("user.preferences_updated"), [1, 1, 1, DENIED]],
	[buildAuditInsert("user.updated"), [1, 1, DENIED, DENIED]],
	[buildAuditInsert("user.updated", { entityId: TARGET_ID }), [1, DENIED, DENIED, DENIED]],
	[buildAuditInsert("trip.cancelled"), [1, DENIED, DENIED, DENIED]],
	[buildAuditInsert("user.updated", { actorId: TARGET_ID }), [DENIED, DENIED, DENIED, DENIED]],
	["select from error_entries", [0, 0, 1, 0]],
	["insert into error_entries (source, message, at) values ('app', '', now())", [DENIED, DENIED, DENIED, DENIED]],
	["delete from error_entries", [DENIED, DENIED, DENIED, DENIED]],
])("%s: rows as admin, contractor, developer and no caller are %j", async (statement, expectedRowCounts) => {
	expect(await Promise.all(callerIds.map((id) => countRowsAsUser(id, statement)))).toEqual(expectedRowCounts);
});

test("a deactivated admin reads no user", async () => {
	const [{ id }] = await server.database.query("select id from users where not active");
	expect(await countRowsAsUser(id, "select from users")).toBe(0);
});
