import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { expect, test } from "vitest";
import { writeAuditEntries } from "./write-audit-entries";

const server = setUpTestServer();

async function createAdminWithEntries(actions) {
	const admin = await server.createUser("admin");
	const entries = actions.map((action) => ({ action, actorId: admin.id, entityId: admin.id, at: server.clock.now() }));
	await server.getContext().database.runAsUser(admin.id, (transaction) => writeAuditEntries(transaction, entries));
	return admin;
}

test("pages list each entry once, newest first", async () => {
	const admin = await createAdminWithEntries(["user.invited", "user.updated", "user.deactivated"]);
	const query = { actorId: admin.id, limit: 2 };
	const firstPage = await admin.api.listAuditEntries({ query });
	const lastPage = await admin.api.listAuditEntries({ query: { ...query, cursor: firstPage.nextCursor } });
	expect(firstPage.items.map(({ action }) => action)).toEqual(["user.deactivated", "user.updated"]);
	expect(lastPage).toMatchObject({ items: [{ action: "user.invited" }], nextCursor: null });
});

test("the entity filter applies by itself and with the actor filter", async () => {
	await createAdminWithEntries(["aircraft.created", "user.updated"]);
	const admin = await createAdminWithEntries(["aircraft.retired", "user.updated"]);
	const listActions = async (query) => (await admin.api.listAuditEntries({ query })).items.map(({ action }) => action);
	expect(await listActions({ entity: "aircraft" })).toEqual(["aircraft.retired", "aircraft.created"]);
	expect(await listActions({ entity: "aircraft", actorId: admin.id })).toEqual(["aircraft.retired"]);
});

test("a malformed cursor is rejected with 400", async () => {
	const admin = await server.createUser("admin");
	await expect(admin.api.listAuditEntries({ query: { cursor: "zz" } })).rejects.toMatchObject({ status: 400 });
});

test.each(["update audit_entries set action = 'user.updated'", "delete from audit_entries", "truncate audit_entries"])(
	"the database owner cannot run: %s",
	async (statement) => {
		await expect(server.database.query(statement)).rejects.toThrow("append-only");
	},
);
