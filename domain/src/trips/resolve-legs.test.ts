import { findAirport } from "@crewlark/server/airports/airport-directory";
import { buildLegInput, resolveValidLegs } from "@crewlark/test/support/leg-fixtures";
import { describeInProcessTimeZones } from "@crewlark/test/support/process-time-zones";
import { expect, test } from "vitest";
import { formatDuration } from "../time/duration";
import { toLocalDate } from "../time/local-time";
import { formatDayOffset, formatZoneCode } from "../time/time-format";
import { computeTripSpan, resolveLegs, toLegInput } from "./resolve-legs";

const TO_TETERBORO = buildLegInput("KBOS", "2027-05-10T09:00", "KTEB", "2027-05-10T10:00");

function resolveLeg(...legArguments) {
	return resolveValidLegs([buildLegInput(...legArguments)])[0];
}

function getErrors(...legInputs) {
	return resolveLegs(legInputs, findAirport).fields;
}

function formatLeg({ departAt, arriveAt, originTz, destinationTz }) {
	return [
		formatZoneCode(departAt, originTz),
		formatZoneCode(arriveAt, destinationTz),
		formatDuration(Date.parse(arriveAt) - Date.parse(departAt)),
		formatDayOffset(toLocalDate(departAt, originTz), toLocalDate(arriveAt, destinationTz)),
	];
}

describeInProcessTimeZones((processTimeZone) => {
	test("the process uses that time zone", () => {
		expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(processTimeZone);
	});

	test("an overnight leg lands after a clock change", () => {
		const leg = resolveLeg("KTEB", "2027-03-27T19:00", "EGLF", "2027-03-28T06:45");
		expect(leg).toMatchObject({ departAt: "2027-03-27T23:00:00.000Z", arriveAt: "2027-03-28T05:45:00.000Z" });
		expect(formatLeg(leg)).toEqual(["EDT", "BST", "6 h 45 min", "+1"]);
	});

	test("a leg lands in a zone without an abbreviation", () => {
		const leg = resolveLeg("EGLF", "2027-03-29T10:00", "OMDW", "2027-03-29T19:45");
		expect(leg).toMatchObject({ departAt: "2027-03-29T09:00:00.000Z", arriveAt: "2027-03-29T15:45:00.000Z" });
		expect(formatLeg(leg)).toEqual(["BST", "UTC+4", "6 h 45 min", ""]);
	});

	test("a leg across the date line lands the day before", () => {
		const leg = resolveLeg("RJTT", "2027-03-25T00:30", "PHNL", "2027-03-24T12:30");
		expect(formatLeg(leg)).toEqual(["JST", "HST", "7 h", "−1"]);
		expect(computeTripSpan([leg])).toMatchObject({ startDate: "2027-03-24", endDate: "2027-03-25" });
	});

	test("a later wall time that is an earlier instant is refused", () => {
		expect(getErrors(buildLegInput("KLAX", "2027-03-24T22:30", "YSSY", "2027-03-25T07:30"))).toEqual({
			"legs.0.arriveLocal": expect.stringContaining("9 h before it leaves"),
		});
	});

	test("a skipped wall time is refused", () => {
		expect(getErrors(buildLegInput("EGLF", "2027-03-28T01:30", "LFMN", "2027-03-28T06:00"))).toEqual({
			"legs.0.departLocal": expect.stringContaining("The clock change at EGLF skips this time"),
		});
	});

	test("a repeated wall time asks which is meant", () => {
		expect(getErrors(buildLegInput("KTEB", "2027-11-07T01:30", "KBOS", "2027-11-07T03:00"))).toEqual({
			"legs.0.departLocal": "This time happens twice at KTEB. Choose 01:30 EDT (05:30Z) or 01:30 EST (06:30Z).",
		});
	});

	test.each([
		["KTEB", "2027-11-07T01:30-04:00", "2027-11-07T05:30:00.000Z"],
		["KTEB", "2027-11-07T01:30-05:00", "2027-11-07T06:30:00.000Z"],
		["KTEB", "2027-05-10T09:00-04:00", "2027-05-10T13:00:00.000Z"],
		["CYVR", "2027-12-15T09:00", "2027-12-15T16:00:00.000Z"],
		["KPSC", "2027-05-10T09:00", "2027-05-10T16:00:00.000Z"],
	])("%s %s is %s", (origin, departLocal, expected) => {
		expect(resolveLeg(origin, departLocal, "KBOS", "2027-12-16T09:00").departAt).toBe(expected);
	});

	test("an IATA code with spaces continues from its ICAO code", () => {
		const legs = resolveValidLegs([
			TO_TETERBORO,
			buildLegInput(" teb ", "2027-05-10T11:00", "bos", "2027-05-10T12:00"),
		]);
		expect(legs[1]).toMatchObject({ seq: 2, origin: "KTEB", originName: "Teterboro", destination: "KBOS" });
	});

	test("a wall time that New York skips survives five round trips in Dubai", () => {
		let leg = resolveLeg("OMDW", "2027-03-14T02:30", "EGLF", "2027-03-14T07:00");
		for (let round = 0; round < 5; round++) {
			[leg] = resolveValidLegs([toLegInput(leg)]);
			expect(leg.departAt).toBe("2027-03-13T22:30:00.000Z");
		}
	});

	test("a trip covers its airport-local dates, not its UTC dates", () => {
		expect(computeTripSpan([resolveLeg("KVNY", "2028-02-29T21:00", "KLAS", "2028-02-29T22:00")])).toEqual({
			startAt: "2028-03-01T05:00:00.000Z",
			endAt: "2028-03-01T06:00:00.000Z",
			startDate: "2028-02-29",
			endDate: "2028-02-29",
		});
	});
});

test.each(["13:20", "14:00"])("an arrival at %s after a 14:00 departure is refused on that leg", (time) => {
	expect(getErrors(TO_TETERBORO, buildLegInput("KTEB", "2027-05-29T14:00", "KSAV", `2027-05-29T${time}`))).toEqual({
		"legs.1.arriveLocal": "Arrival must be after departure.",
	});
});

test("an offset that the airport is not on is refused", () => {
	expect(getErrors({ ...TO_TETERBORO, departLocal: "2027-05-10T09:00+00:00" })).toEqual({
		"legs.0.departLocal": expect.stringContaining("UTC offset"),
	});
});

test("a leg must start where the previous one ends", () => {
	expect(getErrors(TO_TETERBORO, buildLegInput("KJFK", "2027-05-10T11:00", "KBOS", "2027-05-10T12:00"))).toEqual({
		"legs.1.origin": "Leg 1 ends at KTEB, so this leg must start there.",
	});
});

test("a leg cannot leave before the previous one lands", () => {
	expect(getErrors(TO_TETERBORO, buildLegInput("KTEB", "2027-05-10T09:59", "KBOS", "2027-05-10T12:00"))).toEqual({
		"legs.1.departLocal": "This leg can’t leave before leg 1 lands, Mon 10 May 10:00 EDT.",
	});
});

test("a leg may leave at the instant that the previous one lands", () => {
	expect(
		getErrors(TO_TETERBORO, buildLegInput("KTEB", "2027-05-10T10:00", "KBOS", "2027-05-10T12:00")),
	).toBeUndefined();
});

test("origin may equal destination", () => {
	expect(getErrors({ ...TO_TETERBORO, origin: "KTEB" })).toBeUndefined();
});

test("an unknown code asks for its time zone", () => {
	expect(getErrors({ ...TO_TETERBORO, destination: "ZZ99" })).toEqual({
		"legs.0.destinationTz": expect.stringContaining("choose its time zone"),
	});
});

test("an unknown code with a time zone is accepted", () => {
	expect(resolveValidLegs([{ ...TO_TETERBORO, destination: "ZZ99", destinationTz: "America/Denver" }])).toMatchObject([
		{ destination: "ZZ99", destinationName: null, arriveAt: "2027-05-10T16:00:00.000Z" },
	]);
});

test("a given time zone overrides the airport's", () => {
	expect(resolveValidLegs([{ ...TO_TETERBORO, destinationTz: "America/Chicago" }])).toMatchObject([
		{ destinationTz: "America/Chicago", arriveAt: "2027-05-10T15:00:00.000Z" },
	]);
});

test("the errors of every leg are reported together", () => {
	const errors = getErrors(
		{ ...TO_TETERBORO, origin: "ZZ99" },
		buildLegInput("KJFK", "2027-05-10T12:00", "KBOS", "2027-05-10T11:00"),
	);
	expect(Object.keys(errors)).toEqual(["legs.0.originTz", "legs.1.origin", "legs.1.arriveLocal"]);
});

test("a blank time does not hide the error of the other end of its leg", () => {
	const leg = { origin: "EGLF", departLocal: "2027-03-28T01:30", destination: "LFMN", arriveLocal: "" };
	expect(getErrors(leg)).toEqual({
		"legs.0.departLocal": expect.stringContaining("skips this time"),
		"legs.0.arriveLocal": "Choose a date and time.",
	});
});

test("a blank destination is not compared with the next origin", () => {
	const nextLeg = buildLegInput("KTEB", "2027-05-10T12:00", "KBOS", "2027-05-10T13:00");
	expect(getErrors({ ...TO_TETERBORO, destination: "" }, nextLeg)).toEqual({
		"legs.0.destination": "Enter an airport.",
	});
});

test.each([
	["ZZ99", "ZZ99"],
	["KTEB", "TEB"],
])("the zone chosen for an arrival at %s applies to the departure from %s", (destination, origin) => {
	const legs = resolveValidLegs([
		buildLegInput("KBOS", "2027-05-10T09:00", destination, "2027-05-10T11:00", { destinationTz: "America/Chicago" }),
		buildLegInput(origin, "2027-05-11T09:00", "KBOS", "2027-05-11T13:00"),
	]);
	expect(legs[1]).toMatchObject({ originTz: "America/Chicago", departAt: "2027-05-11T14:00:00.000Z" });
});
