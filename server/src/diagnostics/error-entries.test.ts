import { DAY_MS } from "@crewlark/domain/time/duration";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { beforeEach, expect, test } from "vitest";
import { recordError } from "./record-error";

const server = setUpTestServer({ now: "2027-03-01T12:00:00Z", limits: { pruneIntervalMs: 100 } });
let developer;

beforeEach(async () => {
	await server.database.query("delete from error_entries");
	developer = await server.createUser("developer");
});

const listErrors = async (query = {}) => (await developer.api.listErrors({ query })).items;
const reportCrash = (message) => developer.api.reportAppCrash({ body: { message } });

test("a crash report is listed without personal data", async () => {
	const pilot = await server.createUser("contractor", { name: "Ana Whitlock" });
	await pilot.api.reportAppCrash({ body: { message: `TypeError: Ana Whitlock, ${pilot.email} or +1 201 555 0142` } });
	expect(await listErrors()).toMatchObject([
		{ source: "app", message: "TypeError: [name] [name], [address] or [number]", at: "2027-03-01T12:00:00.000Z" },
	]);
});

test("pages list errors newest first", async () => {
	for (const message of ["first", "second", "third"]) await reportCrash(message);
	const { items, nextCursor } = await developer.api.listErrors({ query: { limit: 2 } });
	const messages = [...items, ...(await listErrors({ cursor: nextCursor }))].map(({ message }) => message);
	expect(messages).toEqual(["third", "second", "first"]);
});

test("a user's eleventh crash report in a minute gets 429", async () => {
	for (let index = 0; index < 10; index++) await reportCrash("crash");
	await expect(reportCrash("crash")).rejects.toMatchObject({ status: 429 });
});

test("an unexpected failure is recorded, and its details are not sent to the caller", async () => {
	await server.database.query("alter table audit_entries rename to missing_entries");
	const { status, body } = await developer.sendRequest("GET", "/audit");
	await server.database.query("alter table missing_entries rename to audit_entries");
	expect([status, body.error.message]).toEqual([500, "Something went wrong on the server. Try again."]);
	await expect
		.poll(listErrors)
		.toMatchObject([{ source: "server", message: expect.stringContaining("audit_entries") }]);
});

test("each source keeps its newest 250 entries", async () => {
	await recordError(server.getContext(), "push", "oldest");
	for (let index = 1; index <= 252; index++) await recordError(server.getContext(), "mail", `failure ${index}`);
	const errors = await listErrors({ limit: 500 });
	expect(errors).toHaveLength(251);
	expect(errors.slice(-2).map(({ message }) => message)).toEqual(["failure 3", "oldest"]);
});

test("a burst from one source is stored in part and does not displace another source", async () => {
	const sources = [...Array(100).fill("push"), "mail"];
	await Promise.all(sources.map((source) => recordError(server.getContext(), source, "failure")));
	expect((await listErrors()).map(({ source }) => source).sort()).toEqual(["mail", "push", "push"]);
});

test("an entry is pruned after 30 days", async () => {
	await reportCrash("old");
	server.clock.advance(2 * DAY_MS);
	await reportCrash("recent");
	server.clock.advance(29 * DAY_MS);
	await expect.poll(listErrors).toMatchObject([{ message: "recent" }]);
});
