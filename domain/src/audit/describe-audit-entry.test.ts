import { expect, test } from "vitest";
import { auditActionSchema } from "./audit.schema";
import { describeAuditEntry } from "./describe-audit-entry";

function describeAction(action, overrides = {}) {
	const entry = {
		actorId: "maya",
		actorName: "Maya Chen",
		entityId: "ana",
		subjectName: "Ana Reyes",
		tripCode: "CL-1042",
	};
	return describeAuditEntry({ ...entry, action, entity: action.split(".")[0], ...overrides });
}

test.each([
	["assignment.offered", {}, "Maya Chen offered CL-1042 to Ana Reyes"],
	["trip.completed", { actorId: null, actorName: null }, "Crewlark marked CL-1042 as completed"],
	["aircraft.retired", { subjectName: "N512CL" }, "Maya Chen retired N512CL"],
	["user.updated", {}, "Maya Chen updated Ana Reyes’s account"],
	["user.updated", { entityId: "maya" }, "Maya Chen updated their account"],
])("%s with %j reads: %s", (action, overrides, expectedSentence) => {
	expect(describeAction(action, overrides)).toBe(expectedSentence);
});

test("every action has its own sentence", () => {
	const sentences = auditActionSchema.options.map((action) => describeAction(action));
	expect(new Set(sentences).size).toBe(sentences.length);
});

test("a missing name never reads as null", () => {
	const missingNames = { actorName: null, subjectName: null, tripCode: null };
	const sentences = auditActionSchema.options.map((action) => describeAction(action, missingNames));
	expect(sentences.join()).not.toMatch(/null|undefined/);
});
