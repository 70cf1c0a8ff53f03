import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { sendRequest } from "@crewlark/test/support/test-api";
import { expect, test } from "vitest";

const server = setUpTestServer({ limits: { requestsPerUserPerMinute: 5 } });

test("GET /health responds with 204 without a session", async () => {
	expect((await sendRequest(server.url, "GET", "/health")).status).toBe(204);
});

test("a protected route responds with 401 without a session", async () => {
	await expect(server.publicApi.getServerInfo()).rejects.toMatchObject({ status: 401, code: "unauthorized" });
});

test("a role outside the route's access list gets 403 before its input is validated", async () => {
	const contractor = await server.createUser("contractor");
	expect((await contractor.sendRequest("GET", "/audit?limit=0")).status).toBe(403);
});

test("invalid input responds with 400 and names the field", async () => {
	const admin = await server.createUser("admin");
	await expect(admin.api.listAuditEntries({ query: { limit: 501 } })).rejects.toMatchObject({
		status: 400,
		fields: { limit: "Ask for at most 500 items." },
	});
});

test("an unknown path responds in the common error shape", async () => {
	expect(await sendRequest(server.url, "GET", "/missing")).toMatchObject({
		status: 404,
		body: { error: { code: "not_found" } },
	});
});

test("a user over the rate limit gets 429", async () => {
	const admin = await server.createUser("admin");
	const responses = await Promise.all(Array.from({ length: 6 }, () => admin.sendRequest("GET", "/server-info")));
	expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});

test("the OpenAPI document describes a route from its schemas", async () => {
	const { body } = await sendRequest(server.url, "GET", "/openapi.json");
	expect(body.paths["/audit"].get.parameters.map(({ name }) => name)).toContain("cursor");
});

test("request logs omit the query string and the access token", async () => {
	const admin = await server.createUser("admin");
	await admin.sendRequest("GET", "/server-info?q=Whitlock");
	expect(server.logLines.join()).not.toMatch(/Whitlock|eyJ/);
});
