import { buildMessage, buildQueuedMessage } from "@crewlark/test/support/message-builders";
import { expect, test } from "vitest";
import { getThreadPreview } from "./thread-preview.model";

function getPreview(threadFields, input = {}) {
	const thread = { contractorId: "ana", canSend: true, unreadCount: 0, lastMessage: buildMessage(1), ...threadFields };
	return getThreadPreview({ thread, viewerId: "dana", draft: "", queuedMessages: [], ...input });
}

test.each([
	[{ senderId: "ana", senderName: "Ana Ruiz" }, null],
	[{ senderId: "dana", senderName: "Dana Whitlock" }, "You"],
	[{ senderId: "marcus", senderName: "Marcus Bell" }, "Marcus Bell"],
])("a last message from %j has the label %j", (sender, expected) => {
	expect(getPreview({ lastMessage: buildMessage(1, sender) }).label).toBe(expected);
});

test("line breaks become spaces", () => {
	expect(getPreview({ lastMessage: buildMessage(1, { body: "\nOne\n\nTwo" }) }).text).toBe("One Two");
});

test("a draft replaces a read message", () => {
	expect(getPreview({}, { draft: "Dear Ana" })).toEqual({ kind: "draft", label: "Draft", text: "Dear Ana" });
});

test("a draft does not hide an unread message", () => {
	expect(getPreview({ unreadCount: 1 }, { draft: "Dear Ana" }).text).toBe("Message 1");
});

test("a refused message takes precedence over a later pending one", () => {
	const queuedMessages = [buildQueuedMessage({ body: "Refused", refusalReason: "Closed" }), buildQueuedMessage()];
	expect(getPreview({}, { queuedMessages })).toEqual({ kind: "refused", label: "Not sent", text: "Refused" });
});
