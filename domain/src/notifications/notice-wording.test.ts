import { buildNotice } from "@crewlark/test/support/notice-builders";
import { expect, test } from "vitest";
import { getNoticeTarget, toNoticeReference, toPushData } from "./notice-target";
import { formatNotice, formatNoticeMail } from "./notice-wording";

const mergeNotices = (...notices) => ({ primary: notices.at(-1), notices });

test.each([
	["offer", "New assignment: TR-1042", "KTEB → EGGW · Sat 10 May · Pilot · Departs 09:00 EDT"],
	[
		"change",
		"TR-1042 changed",
		"Leg 1 leaves 1 h later · Now departs KTEB Sat 10 May 10:00 EDT · KTEB → EGGW · Sat 10 May",
	],
	["cancellation", "TR-1042 is cancelled", "KTEB → EGGW · Sat 10 May"],
	["removal", "You were removed from TR-1042", "KTEB → EGGW · Sat 10 May"],
	["offer_withdrawal", "Offer withdrawn: TR-1042", "KTEB → EGGW · Sat 10 May"],
	["acceptance", "Dana Whitlock accepted TR-1042", "KTEB → EGGW · Sat 10 May"],
	["message", "Dana Whitlock", "Call me"],
])("%s is titled %s", (kind, title, body) => {
	expect(formatNotice(mergeNotices(buildNotice(kind)))).toEqual({ title, body });
});

test("a trip in another year shows its year", () => {
	const notice = buildNotice("cancellation", { createdAt: "2030-12-01T00:00:00.000Z" });
	expect(formatNotice(mergeNotices(notice)).body).toBe("KTEB → EGGW · Sat 10 May 2031");
});

test("merged responses list declines first", () => {
	const merged = mergeNotices(
		buildNotice("acceptance", { actorName: "Ana" }),
		buildNotice("decline", { actorName: "Leo", declineReason: "In training" }),
	);
	expect(formatNotice(merged)).toEqual({
		title: "2 responses to TR-1042",
		body: "Leo declined: “In training” · Ana accepted",
	});
});

test("merged messages show their count and the latest text", () => {
	const merged = mergeNotices(buildNotice("message"), buildNotice("message", { messageBody: "Gate 4" }));
	expect(formatNotice(merged)).toEqual({ title: "2 new messages", body: "Dana Whitlock: Gate 4" });
});

test.each(["😀", "\u0001", '"'])("a payload with 2,000 of %j stays under 4,096 bytes", (character) => {
	const notice = buildNotice("message", { actorName: character.repeat(2000), messageBody: character.repeat(2000) });
	const payload = {
		id: notice.id,
		...formatNotice(mergeNotices(notice)),
		data: toPushData(notice, crypto.randomUUID()),
	};
	expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(4096);
});

test("truncation does not split a surrogate pair", () => {
	const notice = buildNotice("message", { messageBody: "😀".repeat(2000) });
	expect(formatNotice(mergeNotices(notice)).body).toBe(`${"😀".repeat(399)}…`);
});

test("a change mail has the old and the new time", () => {
	expect(formatNoticeMail(mergeNotices(buildNotice("change"))).text).toContain(
		"Departs KTEB: 10:00 EDT (was 09:00 EDT)",
	);
});

test.each([
	["pilot", true],
	[null, false],
])("a cancellation mail for crew type %s says not to report: %s", (crewType, expected) => {
	const { text } = formatNoticeMail(mergeNotices(buildNotice("cancellation", { crewType })));
	expect(text.includes("Don’t report for this trip.")).toBe(expected);
});

test.each([
	["offer", "contractor", "trip"],
	["cancellation", "contractor", "notice"],
	["removal", "contractor", "notice"],
	["cancellation", "admin", "trip"],
	["message", "admin", "thread"],
	["test", "developer", "notice"],
])("%s for role %s opens the %s screen", (kind, role, screen) => {
	expect(getNoticeTarget(toNoticeReference(buildNotice(kind)), role).screen).toBe(screen);
});
