import { apiRoutes } from "@crewlark/domain/api/api";
import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from "@crewlark/domain/api/api-error";
import { buildRoutePath } from "@crewlark/domain/api/route-definition";
import { DEFAULT_LIMITS } from "@crewlark/server/core/limits";
import { describe, expect, test } from "vitest";
import { ROUTE_EXAMPLES } from "../support/route-examples";
import { setUpTestServer } from "../support/set-up-test-server";
import { INVALID_CURSORS, INVALID_VALUES, listPaths, replaceAtPath } from "./invalid-values";

const UNLIMITED = 1_000_000;
const ROUTES = Object.entries(apiRoutes);

const server = setUpTestServer({
	limits: {
		signInRequestsPerIpPerMinute: UNLIMITED,
		requestsPerUserPerMinute: UNLIMITED,
		crashReportsPerUserPerMinute: UNLIMITED,
	},
});

async function createScenario({ access }) {
	const [admin, contractor, developer] = await Promise.all(
		["admin", "contractor", "developer"].map((role) => server.createUser(role)),
	);
	const caller = access === "public" ? admin : { admin, contractor, developer }[access[0]];
	return { server, admin, pilot: contractor, caller };
}

function formatUrlValues(values = {}) {
	return Object.fromEntries(
		Object.entries(values)
			.filter(([, value]) => value !== undefined)
			.map(([key, value]) => [key, typeof value === "string" ? value.toWellFormed() : JSON.stringify(value)]),
	);
}

function sendExample({ caller }, route, { params, query, body }) {
	const path = `${buildRoutePath(route, formatUrlValues(params))}?${new URLSearchParams(formatUrlValues(query))}`;
	return caller.sendRequest(route.method, path, body);
}

async function sendRawRequest({ caller }, route, { path = route.path, headers = {}, body = undefined }) {
	const response = await fetch(server.url + path, {
		method: route.method,
		headers: {
			authorization: `Bearer ${await caller.getAccessToken()}`,
			"content-type": "application/json",
			...headers,
		},
		body,
	});
	return { status: response.status, code: errorResponseSchema.parse(await response.json()).error.code };
}

test.each(ROUTES.filter(([, route]) => route.params || route.query || route.body))(
	"%s accepts or clearly rejects each invalid value in each field",
	async (name, route) => {
		const scenario = await createScenario(route);
		let example = await ROUTE_EXAMPLES[name](scenario);
		const failures = [];
		for (const path of listPaths(example).filter(([part, key]) => part === "body" || key)) {
			for (const value of [...INVALID_VALUES, ...(path.at(-1) === "cursor" ? INVALID_CURSORS : [])]) {
				const { status, body } = await sendExample(scenario, route, replaceAtPath(example, path, value));
				if (status < 300) {
					// A command that succeeded has changed the rows of its example.
					if (route.method !== "GET") example = await ROUTE_EXAMPLES[name](scenario);
				} else if (status >= 500 || HTTP_STATUS_BY_ERROR_CODE[body.error.code] !== status || !body.error.message) {
					failures.push(`${path.join(".")} = ${JSON.stringify(value)?.slice(0, 150)}: ${status}`);
				}
			}
		}
		expect(failures).toEqual([]);
	},
);

describe.each(ROUTES.filter(([, route]) => route.method !== "GET"))("%s", (_name, route) => {
	test("rejects a body that is not JSON with 400", async () => {
		const scenario = await createScenario(route);
		for (const request of [
			{ body: '{"unterminated": ' },
			{ body: '{"__proto__": {"role": "admin"}}' },
			{ body: Buffer.from([0xff, 0xfe, 0x00]) },
			{ body: "a=1", headers: { "content-type": "application/x-www-form-urlencoded" } },
		]) {
			expect(await sendRawRequest(scenario, route, request)).toEqual({ status: 400, code: "invalid_input" });
		}
	});

	test("rejects an oversized body with 413", async () => {
		const body = JSON.stringify("x".repeat(DEFAULT_LIMITS.requestBodyBytes));
		expect(await sendRawRequest(await createScenario(route), route, { body })).toEqual({
			status: 413,
			code: "too_large",
		});
	});
});

test.each([
	["an oversized query string", { path: `/users?q=${"x".repeat(20_000)}` }, 413],
	["an oversized header", { headers: { cookie: "x".repeat(20_000) } }, 413],
	["invalid percent-encoding", { path: "/users/%E0%A4%A" }, 400],
	["a repeated query parameter", { path: "/users?q=a&q=b" }, 400],
	["a malformed bearer token", { headers: { authorization: "Bearer a.b.c" } }, 401],
])("%s is rejected in the common error shape", async (_description, request, status) => {
	const route = apiRoutes.listUsers;
	expect(await sendRawRequest(await createScenario(route), route, request)).toMatchObject({ status });
});

test("no request or job above logged an error", () => {
	expect(server.listLoggedErrors().map(({ msg }) => msg)).toEqual([]);
});

describe("past the per-user rate limit", () => {
	const limitedServer = setUpTestServer({ limits: { requestsPerUserPerMinute: 1 } });

	test("every route that needs a session responds with 429 and Retry-After", async () => {
		const admin = await limitedServer.createUser("admin");
		await admin.api.getProfile();
		for (const [name, route] of ROUTES.filter(([, { access }]) => access !== "public")) {
			const { status, headers } = await admin.sendRequest(route.method, route.path);
			expect([status, headers.has("retry-after")], name).toEqual([429, true]);
		}
	});
});
