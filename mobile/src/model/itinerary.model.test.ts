import { randomUUID } from "node:crypto";
import { buildLegInput, resolveValidLegs } from "@crewlark/test/support/leg-fixtures";
import { expect, test } from "vitest";
import { getRouteEndpoints, listStops } from "./itinerary.model";

const TO_FARNBOROUGH = buildLegInput("KTEB", "2027-03-27T19:00", "EGLF", "2027-03-28T06:45", { id: randomUUID() });
const TO_DUBAI = buildLegInput("EGLF", "2027-03-29T10:00", "OMDW", "2027-03-29T19:45", { id: randomUUID() });
const FROM_DUBAI = buildLegInput("OMDW", "2027-03-30T00:30", "KTEB", "2027-03-30T06:30", { id: randomUUID() });
const FROM_FARNBOROUGH = buildLegInput("EGLF", "2027-03-29T10:00", "KTEB", "2027-03-29T13:00");

function listChangedValues(oldLegs, newLegs): string[] {
	const before = { aircraft: { registration: "N650CL" }, requirements: [], legs: resolveValidLegs(oldLegs) };
	return listStops(resolveValidLegs(newLegs), before)
		.flatMap(({ code, isAirportChanged, arrival, departure }) => [
			isAirportChanged && code,
			arrival?.isChanged && arrival.time,
			departure?.isChanged && departure.time,
		])
		.filter(Boolean);
}

test("a leg across a clock change shows local times, elapsed time and UTC", () => {
	expect(listStops(resolveValidLegs([TO_FARNBOROUGH]))).toMatchObject([
		{
			departure: { day: "Sat 27", time: "19:00", zoneCode: "EDT", dayOffset: "" },
			outboundFlight: { duration: "6 h 45 min", utcTimes: "23:00Z – 05:45Z" },
		},
		{ arrival: { day: "Sun 28", time: "06:45", zoneCode: "BST", dayOffset: "+1" } },
	]);
});

test("an eastbound leg across the date line lands the day before", () => {
	const legs = resolveValidLegs([buildLegInput("RJTT", "2027-03-25T00:30", "PHNL", "2027-03-24T12:30")]);
	expect(listStops(legs)).toMatchObject([{ outboundFlight: { duration: "7 h" } }, { arrival: { dayOffset: "−1" } }]);
});

test("a stopover counts nights, unless it is a short stop across midnight", () => {
	const stops = listStops(resolveValidLegs([TO_FARNBOROUGH, TO_DUBAI, FROM_DUBAI]));
	expect(stops.map(({ stopover }) => stopover)).toEqual([null, "1 night", "4 h 45 min stop", null]);
});

test.each([
	["no edit", [TO_FARNBOROUGH, TO_DUBAI], []],
	["a later departure", [{ ...TO_FARNBOROUGH, departLocal: "2027-03-27T19:30" }, TO_DUBAI], ["19:30"]],
	[
		"the same time on another day",
		[TO_FARNBOROUGH, { ...TO_DUBAI, departLocal: "2027-03-30T10:00", arriveLocal: "2027-03-30T19:45" }],
		["10:00", "19:45"],
	],
	["another destination", [TO_FARNBOROUGH, { ...TO_DUBAI, destination: "OMDB" }], ["OMDB"]],
	["an added leg", [TO_FARNBOROUGH, TO_DUBAI, FROM_DUBAI], ["00:30", "KTEB", "06:30"]],
])("%s flags only the changed values", (_description, newLegs, expected) => {
	expect(listChangedValues([TO_FARNBOROUGH, TO_DUBAI], newLegs)).toEqual(expected);
});

test.each([
	["a one-way trip", [TO_FARNBOROUGH, TO_DUBAI], "OMDW", false],
	["a two-leg round trip", [TO_FARNBOROUGH, FROM_FARNBOROUGH], "EGLF", true],
	["a tour that ends at its origin", [TO_FARNBOROUGH, TO_DUBAI, FROM_DUBAI], "KTEB", false],
])("the route band names the destination of %s", (_description, legs, code, isRoundTrip) => {
	expect(getRouteEndpoints(resolveValidLegs(legs))).toMatchObject({ destination: { code }, isRoundTrip });
});
