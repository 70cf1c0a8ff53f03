import { buildDelayChange, buildDeliveryContext, buildQueuedNotice } from "@crewlark/test/support/notice-builders";
import { expect, test } from "vitest";
import { planDeliveries } from "./plan-deliveries";

const NOON = "2031-05-01T16:00:00.000Z";
const context = buildDeliveryContext(NOON);

function buildEdit(beforeDelayHours, afterDelayHours, { isReminder = false, ...overrides } = {}) {
	return buildQueuedNotice("change", {
		notice: { isReminder, change: buildDelayChange(beforeDelayHours, afterDelayHours) },
		...overrides,
	});
}

const listSentChanges = (plan) => plan.sends.map(({ primary }) => primary.change);
const listSentKinds = (plan) => plan.sends.map(({ primary }) => primary.kind);

test("three edits merge into one send with the net change", () => {
	const plan = planDeliveries([buildEdit(0, 1), buildEdit(1, 5), buildEdit(5, 2)], context);
	expect(listSentChanges(plan)).toEqual([buildDelayChange(0, 2)]);
});

test("edits that cancel out are stale", () => {
	const plan = planDeliveries([buildEdit(0, 1), buildEdit(1, 0)], context);
	expect(plan).toMatchObject({
		sends: [],
		unsent: [{ decision: { reason: "stale" } }, { decision: { reason: "stale" } }],
	});
});

test("an edit that reverts a known change is sent", () => {
	const plan = planDeliveries([buildEdit(0, 1, { isKnownChange: true }), buildEdit(1, 0)], context);
	expect(listSentChanges(plan)).toEqual([buildDelayChange(1, 0)]);
});

test("a reminder survives edits that cancel out", () => {
	const plan = planDeliveries([buildEdit(0, 1, { isReminder: true }), buildEdit(1, 2), buildEdit(2, 1)], context);
	expect(listSentChanges(plan)).toEqual([buildDelayChange(0, 1)]);
});

test("a reminder does not cancel the edit that reverts its change", () => {
	const plan = planDeliveries([buildEdit(0, 1, { isReminder: true }), buildEdit(1, 0)], context);
	expect(listSentChanges(plan)).toEqual([buildDelayChange(1, 0)]);
});

test("an offer covers the edits that follow it", () => {
	expect(listSentKinds(planDeliveries([buildQueuedNotice("offer"), buildEdit(0, 1)], context))).toEqual(["offer"]);
});

test("a muted offer does not cover an edit", () => {
	const mutedContext = buildDeliveryContext(NOON, { prefs: { newAssignment: false } });
	expect(listSentKinds(planDeliveries([buildQueuedNotice("offer"), buildEdit(0, 1)], mutedContext))).toEqual([
		"change",
	]);
});

test("responses merge with each other and not with an edit", () => {
	const plan = planDeliveries(
		[buildQueuedNotice("acceptance"), buildEdit(0, 1), buildQueuedNotice("decline")],
		context,
	);
	expect(plan.sends.map(({ notices }) => notices.map(({ kind }) => kind))).toEqual([
		["acceptance", "decline"],
		["change"],
	]);
});

test("a due mail includes a later edit that is not yet due", () => {
	const plan = planDeliveries(
		[buildEdit(0, 1), buildEdit(1, 3, { releasedAt: NOON })],
		buildDeliveryContext(NOON, { channel: "mail" }),
	);
	expect(listSentChanges(plan)).toEqual([buildDelayChange(0, 3)]);
});
