import { phoneSchema } from "@crewlark/domain/users/user.schema";
import fc from "fast-check";
import { expect, test } from "vitest";
import { formatPhone } from "./phone.model";

test.each([
	["+12015550142", "+1 201 555 0142"],
	["+442079460958", "+44 20 7946 0958"],
	["+33639981234", "+33 6 39 98 12 34"],
	["2015550142", "201 555 0142"],
	["", ""],
])("formats %j as %j", (phone, expected) => {
	expect(formatPhone(phone)).toBe(expected);
});

test("a formatted number parses back to the stored number", () => {
	fc.assert(
		fc.property(fc.stringMatching(/^\+?\d{6,15}$/), (phone) => {
			expect(phoneSchema.parse(formatPhone(phone))).toBe(phone);
		}),
		{ seed: 1, numRuns: 1000 },
	);
});
