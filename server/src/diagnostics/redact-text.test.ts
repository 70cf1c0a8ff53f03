import { expect, test } from "vitest";
import { redactNames, redactText } from "./redact-text";

test.each([
	["550 <ana.reyes+ops@example.com> unknown", "550 <[address]> unknown"],
	["GET /users/?q=ana%40example.com failed", "GET /users/[address] failed"],
	["call +1 (201) 555-0142 now", "call [number] now"],
	["call 201.555.0142", "call [number]"],
	["tel:+12015550142", "tel:[number]"],
	['{"code":"042917"}', '{"code":"[number]"}'],
	["Bearer eyJhbGciOiJIUzI1NiJ9.eyJhIjoxfQ.c2ln", "Bearer [token]"],
	[`device ${"ab12".repeat(16)} is gone`, "device [token] is gone"],
])("%s becomes %s", (text, expectedText) => {
	expect(redactText(text)).toBe(expectedText);
});

test.each([
	"trip 12345678-1234-4234-8234-123456789012 was not found",
	"at TripCard (address at index.android.bundle:1:1234567)",
	"at handler (/srv/node_modules/@fastify/rate-limit/index.js:112233:45)",
	"invalid leg at 2027-03-28T01:30",
	"status 503 after 15000 ms",
])("%s is kept", (text) => {
	expect(redactText(text)).toBe(text);
});

test.each([
	["no seat for Zoë O’Neill", "no seat for [name] [name]’[name]"],
	['search "WHITLOCK" failed', 'search "[name]" failed'],
	["An has an error", "[name] has an error"],
	["bad value 山田", "bad value [name]"],
	["banana is not a function", "banana is not a function"],
])("with names, %s becomes %s", (text, expectedText) => {
	expect(redactNames(text, ["Zoë O’Neill", "Ana Whitlock", "An Tran", "山田 太郎"])).toBe(expectedText);
});
