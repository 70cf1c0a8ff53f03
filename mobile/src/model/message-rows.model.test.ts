import { buildMessage, buildQueuedMessage } from "@crewlark/test/support/message-builders";
import { expect, test } from "vitest";
import { addMessages } from "./message-history.model";
import { buildMessageRows } from "./message-rows.model";

const FROM_DANA = { senderId: "dana", senderName: "Dana Whitlock" };
const FROM_MARCUS = { senderId: "marcus", senderName: "Marcus Bell" };

function listRows(type: string, messages, { lastReadSeqByReaderId = {}, ...input } = {}) {
	return buildMessageRows({
		history: addMessages({ messages: [], lastReadSeqByReaderId }, messages),
		queuedMessages: [],
		contractorId: "ana",
		viewerId: "ana",
		timeZone: "America/New_York",
		today: "2027-05-06",
		...input,
	}).filter((row) => row.type === type);
}

test("days are divided at midnight in the device's zone", () => {
	const instants = ["2027-05-05T23:00:00.000Z", "2027-05-06T03:59:00.000Z", "2027-05-06T04:00:00.000Z"];
	const messages = instants.map((sentAt, index) => buildMessage(index + 1, { sentAt }));
	expect(listRows("divider", messages.slice(0, 2))).toMatchObject([{ label: "Yesterday, Wed 5 May" }]);
	expect(listRows("divider", messages)).toMatchObject([
		{ label: "Yesterday, Wed 5 May" },
		{ label: "Today, Thu 6 May" },
	]);
});

test("missing messages are announced", () => {
	expect(listRows("divider", [buildMessage(1), buildMessage(5)]).at(-1).label).toBe("3 messages not loaded yet");
});

test("an admin sees a colleague's message on their own side, with the colleague's name", () => {
	const rows = listRows("stored", [buildMessage(1), buildMessage(2, FROM_MARCUS), buildMessage(3, FROM_DANA)], {
		viewerId: "dana",
	});
	expect(rows).toMatchObject([
		{ status: "incoming", caption: "Ana Ruiz · 14:00" },
		{ status: "sent", caption: "Marcus Bell · 14:00 · Sent" },
		{ status: "sent", caption: "14:00 · Sent" },
	]);
});

test("a read frame marks messages up to its seq", () => {
	const rows = listRows("stored", [buildMessage(1), buildMessage(2)], { lastReadSeqByReaderId: { dana: 1 } });
	expect(rows.map(({ status }) => status)).toEqual(["read", "sent"]);
});

test("a colleague's read does not mark an admin's message as read", () => {
	const messages = [buildMessage(1, FROM_DANA), buildMessage(2, { readAt: "2027-05-06T18:01:00.000Z" })];
	const rows = listRows("stored", messages, { viewerId: "dana", lastReadSeqByReaderId: { marcus: 2 } });
	expect(rows[0].status).toBe("sent");
});

test("one sender's messages of the same minute share a caption", () => {
	const rows = listRows("stored", [
		buildMessage(1),
		buildMessage(2),
		buildMessage(3, { sentAt: "2027-05-06T18:01:00.000Z" }),
	]);
	expect(rows.map(({ isLastInGroup }) => isLastInGroup)).toEqual([false, true, true]);
});

test("a stored message that is still queued shows once", () => {
	expect(listRows("queued", [buildMessage(1)], { queuedMessages: [buildQueuedMessage({ id: "message-1" })] })).toEqual(
		[],
	);
});

test("only this thread's queued messages show", () => {
	const queuedMessages = [buildQueuedMessage({ id: "own" }), buildQueuedMessage({ id: "other", contractorId: "leo" })];
	expect(listRows("queued", [], { queuedMessages })).toMatchObject([{ id: "own" }]);
});
