import { apiRoutes } from "@crewlark/domain/api/api";
import { ROUTE_EXAMPLES } from "@crewlark/test/support/route-examples";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { sendRequest } from "@crewlark/test/support/test-api";
import { openTestSocket } from "@crewlark/test/support/test-socket";
import { beforeAll, expect, test } from "vitest";
import { createServer } from "../create-server";

const ADMIN = ["admin"];
const CONTRACTOR = ["contractor"];
const DEVELOPER = ["developer"];
const ADMIN_OR_CONTRACTOR = ["admin", "contractor"];
const ADMIN_OR_DEVELOPER = ["admin", "developer"];
const SIGNED_IN = ["admin", "contractor", "developer"];
const PUBLIC = [...SIGNED_IN, "signedOut", "deactivated"];

/** Written from the product's rules, not derived from `apiRoutes`, so that a wrong `access` list fails here. */
const ALLOWED_CALLERS = {
	"GET /health": PUBLIC,
	"GET /openapi.json": PUBLIC,
	"POST /auth/code": PUBLIC,
	"POST /auth/verify": PUBLIC,
	"POST /auth/refresh": PUBLIC,
	"POST /auth/signout": PUBLIC,
	"GET /ws": SIGNED_IN,
	"GET /server-info": SIGNED_IN,
	"POST /errors": SIGNED_IN,
	"GET /errors": DEVELOPER,
	"GET /audit": ADMIN_OR_DEVELOPER,

	"GET /me": SIGNED_IN,
	"PATCH /me": ADMIN_OR_CONTRACTOR,
	"POST /me/deletion-request": ADMIN_OR_CONTRACTOR,
	"DELETE /me/deletion-request": ADMIN_OR_CONTRACTOR,
	"GET /me/trips": CONTRACTOR,
	"GET /me/notification-prefs": SIGNED_IN,
	"PATCH /me/notification-prefs": SIGNED_IN,
	"POST /me/device-tokens": SIGNED_IN,
	"DELETE /me/device-tokens/current": SIGNED_IN,
	"GET /me/push-route": SIGNED_IN,
	"POST /me/test-push": SIGNED_IN,
	"GET /me/notices": SIGNED_IN,
	"GET /me/notices/unread-count": SIGNED_IN,
	"GET /me/notices/cards": CONTRACTOR,
	"POST /me/notices/open": SIGNED_IN,
	"GET /me/notices/:id": SIGNED_IN,
	"POST /me/notices/:id/open": SIGNED_IN,
	"POST /me/notices/:id/dismiss": CONTRACTOR,

	"GET /users": ADMIN_OR_DEVELOPER,
	"POST /users": ADMIN,
	"GET /users/deletion-request-count": ADMIN,
	"GET /users/:id": ADMIN_OR_DEVELOPER,
	"PATCH /users/:id": ADMIN,
	"POST /users/:id/resend-invitation": ADMIN,
	"POST /users/:id/deactivate": ADMIN,
	"POST /users/:id/reactivate": ADMIN,
	"POST /users/:id/complete-deletion": ADMIN,

	"GET /airports": SIGNED_IN,
	"GET /aircraft": ADMIN_OR_DEVELOPER,
	"PATCH /aircraft/:id": ADMIN,
	"GET /aircraft/:id/conflicts": ADMIN,

	"GET /trips": SIGNED_IN,
	"POST /trips": ADMIN,
	"GET /trips/upcoming": SIGNED_IN,
	"GET /trips/attention-count": ADMIN_OR_DEVELOPER,
	"POST /trips/next-code": ADMIN,
	"GET /trips/:id": SIGNED_IN,
	"PUT /trips/:id": ADMIN,
	"GET /trips/:id/history": ADMIN_OR_DEVELOPER,
	"GET /trips/:id/deliveries": ADMIN_OR_DEVELOPER,
	"GET /trips/:id/candidates": ADMIN,
	"POST /trips/:id/publish": ADMIN,
	"POST /trips/:id/cancel": ADMIN,
	"POST /trips/:id/complete": ADMIN,
	"POST /trips/:id/acknowledge": CONTRACTOR,
	"POST /trips/:id/assignments": ADMIN,
	"POST /trips/:id/release-offers": ADMIN,
	"POST /assignments/:id/respond": CONTRACTOR,
	"POST /assignments/:id/withdraw": ADMIN,
	"POST /assignments/:id/replace": ADMIN,
	"POST /assignments/:id/remind": ADMIN,

	"GET /threads": ADMIN_OR_CONTRACTOR,
	"POST /threads": ADMIN_OR_CONTRACTOR,
	"GET /threads/unread-count": ADMIN_OR_CONTRACTOR,
	"GET /threads/:id": ADMIN_OR_CONTRACTOR,
	"GET /threads/:id/messages": ADMIN_OR_CONTRACTOR,
	"POST /threads/:id/read": ADMIN_OR_CONTRACTOR,
};

const ROUTE_NAMES = new Map(Object.entries(apiRoutes).map(([name, { method, path }]) => [`${method} ${path}`, name]));

const server = setUpTestServer();
const servedRoutes = [];

beforeAll(async () => {
	const { app } = await createServer({
		settings: server.getContext().settings,
		clock: server.clock,
		log: { level: "silent" },
		async configureApp(instance) {
			instance.addHook("onRoute", ({ method, url }) => {
				if (method !== "HEAD") servedRoutes.push(`${method} ${url}`);
			});
		},
	});
	await app.close();
});

async function createCallers() {
	const [admin, contractor, developer, deactivated] = await Promise.all(
		[...SIGNED_IN, "admin"].map((role) => server.createUser(role)),
	);
	// The session is kept, so that the active flag alone must deny access.
	await server.database.query("update users set active = false where id = $1", [deactivated.id]);
	const signedOut = { api: server.publicApi, getAccessToken: async () => "" };
	return { admin, contractor, developer, signedOut, deactivated };
}

/** Resolves to "allowed" for a success, otherwise to the status code. */
async function callRoute(route, { api, getAccessToken }, example) {
	if (route === "GET /ws") {
		return openTestSocket(server.url, await getAccessToken()).then(
			() => "allowed",
			(error) => Number(/\d{3}/.exec(error.message)),
		);
	}
	if (route === "GET /openapi.json") {
		const { status } = await sendRequest(server.url, "GET", "/openapi.json", { accessToken: await getAccessToken() });
		return status === 200 ? "allowed" : status;
	}
	return api[ROUTE_NAMES.get(route)](example).then(
		() => "allowed",
		(error) => error.status ?? Promise.reject(error),
	);
}

test("the table has exactly one row for each served route", () => {
	expect(Object.keys(ALLOWED_CALLERS).sort()).toEqual(servedRoutes.sort());
});

test("every route of the API contract is served", () => {
	expect([...ROUTE_NAMES.keys()].filter((route) => !servedRoutes.includes(route))).toEqual([]);
});

test.each(Object.entries(ALLOWED_CALLERS))("%s allows only %j", async (route, allowedCallers) => {
	const callers = await createCallers();
	for (const [callerName, caller] of Object.entries(callers)) {
		const isAllowed = allowedCallers.includes(callerName);
		const isSignedIn = SIGNED_IN.includes(callerName);
		const scenario = {
			server,
			admin: callers.admin,
			pilot: callers.contractor,
			caller: isSignedIn ? caller : callers.admin,
		};
		const example = await ROUTE_EXAMPLES[ROUTE_NAMES.get(route)]?.(scenario);
		const denialStatus = isSignedIn ? 403 : 401;
		expect(await callRoute(route, caller, example), callerName).toBe(isAllowed ? "allowed" : denialStatus);
	}
});
