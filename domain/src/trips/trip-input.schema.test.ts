import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { collectFieldErrors } from "../api/api-error";
import { tripInputSchema } from "./trip-input.schema";

const LEG = { origin: "KBOS", destination: "KTEB", departLocal: "2027-05-10T09:00", arriveLocal: "2027-05-10T10:00" };

test.each([
	["no leg", [], { legs: "Add at least one leg." }],
	["51 legs", Array(51).fill(LEG), { legs: "A trip has at most 50 legs." }],
	["one leg id twice", Array(2).fill({ ...LEG, id: randomUUID() }), { legs: "List each leg once." }],
	[
		"30 February",
		[{ ...LEG, departLocal: "2027-02-30T09:00" }],
		{ "legs.0.departLocal": "That date or time does not exist." },
	],
])("a trip with %s is refused", (_description, legs, expected) => {
	const { error } = tripInputSchema.safeParse({ aircraft: { registration: "N650CL" }, legs });
	expect(collectFieldErrors(error)).toEqual(expected);
});
