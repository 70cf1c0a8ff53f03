import { randomUUID } from "node:crypto";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { beforeAll, expect, test } from "vitest";

const server = setUpTestServer();
const SORTED_NAMES = ["Anne-Marie O’Neill", "ben Okafor", "Émile Roux", "Maya Chen", "Zoë Ward"];
let admin;

beforeAll(async () => {
	admin = await server.createUser("admin", { name: "Maya Chen", email: "ops@example.com" });
	await server.createUser("developer", { name: "Zoë Ward", email: "support@example.com" });
	await server.createUser("contractor", { name: "Anne-Marie O’Neill", email: "amo@example.com" });
	await server.createUser("contractor", { name: "Émile Roux", email: "er@example.com", phone: "+12015550142" });
	await server.createUser("contractor", { name: "ben Okafor", email: "b.o@example.com", crewType: "mechanic" });
	await server.database.query("update users set active = false where name = 'ben Okafor'");
	await server.database.query("update users set deletion_requested_at = created_at where name = 'Émile Roux'");
});

async function listNames(query) {
	return (await admin.api.listUsers({ query })).items.map(({ name }) => name);
}

test("users are sorted by name without regard to case or accents", async () => {
	expect(await listNames({})).toEqual(SORTED_NAMES);
});

test("the next page continues after the cursor", async () => {
	const { nextCursor } = await admin.api.listUsers({ query: { limit: 3 } });
	expect(await listNames({ cursor: nextCursor })).toEqual(SORTED_NAMES.slice(3));
});

test.each([
	["  EMILE ", ["Émile Roux"]],
	["roux émile", ["Émile Roux"]],
	["anne marie", ["Anne-Marie O’Neill"]],
	["o'neill", ["Anne-Marie O’Neill"]],
	["maya-chen", ["Maya Chen"]],
	["B.O@example.com", ["ben Okafor"]],
	["(201) 555-0142", ["Émile Roux"]],
	["m%a", ["Anne-Marie O’Neill", "Maya Chen"]],
	["z_e", []],
	["example", []],
])("the search %j finds %j", async (q, expectedNames) => {
	expect(await listNames({ q })).toEqual(expectedNames);
});

test.each([
	[{ role: "developer" }, ["Zoë Ward"]],
	[{ crewType: "mechanic" }, ["ben Okafor"]],
	[{ active: false }, ["ben Okafor"]],
	[{ deletionRequested: true }, ["Émile Roux"]],
	[{ role: "contractor", active: true, deletionRequested: false }, ["Anne-Marie O’Neill"]],
])("the filter %j finds %j", async (query, expectedNames) => {
	expect(await listNames(query)).toEqual(expectedNames);
});

test("an unknown user id responds with 404", async () => {
	await expect(admin.api.getUser({ params: { id: randomUUID() } })).rejects.toMatchObject({ status: 404 });
});
