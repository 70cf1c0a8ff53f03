import { HOUR_MS } from "@crewlark/domain/time/duration";
import { EDITED_VALUES } from "@crewlark/test/support/editor-fixtures";
import { describe, expect, test } from "vitest";
import {
	appendReturnLeg,
	applyDelay,
	findReturnAirportCode,
	insertLeg,
	setAirport,
	setAirportTimeZone,
	setLocalTime,
} from "./leg-edits.model";

const { legs } = EDITED_VALUES;
const NICE = { code: "LFMN", name: "Nice", timeZone: "Europe/Paris" };
const FIRST_DEPARTURE = { legIndex: 0, side: "departure" };
const REPEATED_TIME = "2027-11-07T01:30-05:00";

describe("setAirport", () => {
	test("a new destination becomes the origin of the next leg", () => {
		expect(setAirport(legs, { legIndex: 0, side: "arrival" }, NICE)).toMatchObject([
			{ arrival: NICE },
			{ departure: NICE },
		]);
	});

	test("a new origin leaves the previous leg unchanged", () => {
		expect(setAirport(legs, { legIndex: 1, side: "departure" }, NICE)[0]).toEqual(legs[0]);
	});

	test("an airport that is already in the trip keeps its corrected time zone", () => {
		const correctedLegs = setAirportTimeZone(legs, "KTEB", "America/Chicago");
		const editedLegs = setAirport(correctedLegs, { legIndex: 1, side: "arrival" }, legs[0].departure);
		expect(editedLegs[1].arrival).toMatchObject({
			code: "KTEB",
			timeZone: "America/Chicago",
			localTime: "2027-03-29T19:45",
		});
	});
});

describe("a repeated wall time", () => {
	const legsWithOffset = setLocalTime(legs, FIRST_DEPARTURE, REPEATED_TIME);

	test("keeps its occurrence when the picker is confirmed unchanged", () => {
		expect(setLocalTime(legsWithOffset, FIRST_DEPARTURE, "2027-11-07T01:30")[0].departure.localTime).toBe(
			REPEATED_TIME,
		);
	});

	test("loses its occurrence in another time zone", () => {
		expect(setAirportTimeZone(legsWithOffset, "KTEB", "America/Chicago")[0].departure.localTime).toBe(
			"2027-11-07T01:30",
		);
	});
});

describe("insertLeg", () => {
	test("a last leg starts where the previous one ended", () => {
		expect(insertLeg(legs, 2)[2]).toMatchObject({
			departure: { code: "OMDW", timeZone: "Asia/Dubai", localTime: "" },
			arrival: { code: "" },
		});
	});

	test("a first leg ends where the next one starts", () => {
		expect(insertLeg(legs, 0)).toMatchObject([{ departure: { code: "" }, arrival: { code: "KTEB" } }, ...legs]);
	});
});

describe("a return leg", () => {
	const roundTrip = appendReturnLeg(legs);
	const returnDeparture = { legIndex: 2, side: "departure" };

	test("is not offered for a trip that ends at its origin", () => {
		expect([findReturnAirportCode(legs), findReturnAirportCode(roundTrip)]).toEqual(["KTEB", null]);
	});

	test("has no times while an earlier leg is incomplete", () => {
		expect(appendReturnLeg(setLocalTime(legs, FIRST_DEPARTURE, ""))[2]).toMatchObject({
			departure: { code: "OMDW", localTime: "" },
			arrival: { code: "KTEB", localTime: "" },
		});
	});

	test("moves its estimated arrival with its departure", () => {
		expect(setLocalTime(roundTrip, returnDeparture, "2027-04-02T09:00")[2].arrival).toMatchObject({
			localTime: "2027-04-02T14:30",
			isEstimated: true,
		});
	});

	test("keeps an arrival that the user chose", () => {
		const editedLegs = setLocalTime(roundTrip, { legIndex: 2, side: "arrival" }, "2027-04-02T16:00");
		expect(setLocalTime(editedLegs, returnDeparture, "2027-04-02T09:00")[2].arrival.localTime).toBe("2027-04-02T16:00");
	});
});

test("a delay keeps leg ids and airport names", () => {
	expect(applyDelay(legs, { legIndex: 0, delayMs: HOUR_MS, includeLaterLegs: false })).toMatchObject([
		{ id: legs[0].id, departure: { name: "Teterboro", localTime: "2027-03-27T20:00" } },
		legs[1],
	]);
});
