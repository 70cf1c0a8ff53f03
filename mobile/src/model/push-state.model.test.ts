import { expect, test } from "vitest";
import { formatRegistration, listPushProblems } from "./push-state.model";

const REGISTERED = { status: "registered", deviceToken: { token: "0123456789abcdef", platform: "ios" } };

function listProblems(conditions) {
	return listPushProblems({
		permission: "granted",
		registration: REGISTERED,
		isGatewayConfigured: true,
		...conditions,
	});
}

test("a registered device has no problem", () => {
	expect(listProblems({})).toEqual([]);
});

test("nothing is reported before the checks finish", () => {
	const conditions = { permission: undefined, registration: { status: "pending" }, isGatewayConfigured: undefined };
	expect(listProblems(conditions)).toEqual([]);
});

test.each([
	["denied", "open_settings"],
	["provisional", "open_settings"],
	["undetermined", "request_permission"],
])("a %s permission offers %s", (permission, action) => {
	expect(listProblems({ permission })).toMatchObject([{ action }]);
});

test("a device without a token is reported", () => {
	expect(listProblems({ registration: { status: "no_token" } })).toMatchObject([
		{ title: "This device couldn’t register for push notifications" },
	]);
});

test("a missing token is not reported when the server has no gateway", () => {
	expect(listProblems({ registration: { status: "no_token" }, isGatewayConfigured: false })).toMatchObject([
		{ title: "Push notifications are not set up on this server" },
	]);
});

test("a registration shows only the end of its token", () => {
	expect(formatRegistration(REGISTERED)).toBe("Registered · APNs …abcdef");
});
