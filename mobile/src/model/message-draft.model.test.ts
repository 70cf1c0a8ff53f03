import { expect, test } from "vitest";
import { addTripCode, getDraftStatus } from "./message-draft.model";

test.each(["", " \n", "\u200b"])("the blank draft %j cannot be sent and shows no error", (draft) => {
	expect(getDraftStatus(draft)).toEqual({ canSend: false, errorMessage: null, counter: null });
});

test.each([
	[1799, { canSend: true, errorMessage: null, counter: null }],
	[1800, { canSend: true, errorMessage: null, counter: "1,800 / 2,000" }],
	[2000, { canSend: true, errorMessage: null, counter: "2,000 / 2,000" }],
	[2001, { canSend: false, errorMessage: "Use at most 2,000 characters.", counter: "2,001 / 2,000" }],
])("%i emoji count as that many characters", (count, expected) => {
	expect(getDraftStatus("🛫".repeat(count))).toEqual(expected);
});

test.each([
	["", "CL-104: "],
	["I have a cold. ", "I have a cold.\nCL-104: "],
	["CL-104: I’m late", "CL-104: I’m late"],
	["About cl-104, sorry", "About cl-104, sorry"],
	["CL-1042: fine", "CL-1042: fine\nCL-104: "],
])("adding CL-104 to the draft %j gives %j", (draft, expected) => {
	expect(addTripCode(draft, "CL-104")).toBe(expected);
});
