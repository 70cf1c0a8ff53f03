import { buildMessage } from "@crewlark/test/support/message-builders";
import { expect, test } from "vitest";
import {
	addMessages,
	applyMessageFrame,
	applyNewestPage,
	EMPTY_HISTORY,
	MAX_SAVED_HISTORY_LENGTH,
	selectSavedHistories,
} from "./message-history.model";

const buildMessages = (seqs: number[], fields = {}) => seqs.map((seq) => buildMessage(seq, fields));
const buildHistory = (seqs: number[], fields = {}) => addMessages(EMPTY_HISTORY, buildMessages(seqs, fields));
const buildSeqs = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const listSeqs = (history) => history.messages.map(({ seq }) => seq);

test("messages are ordered by seq, not by arrival", () => {
	expect(listSeqs(buildHistory([2, 3, 1]))).toEqual([3, 2, 1]);
});

test("a repeated receipt adds no second message", () => {
	const history = applyMessageFrame(buildHistory([1]), { type: "message.created", data: buildMessage(1) });
	expect(listSeqs(history)).toEqual([1]);
});

test("a stale page does not undo a read", () => {
	const readAt = "2027-05-06T18:05:00.000Z";
	expect(applyNewestPage(buildHistory([1], { readAt }), buildMessages([1])).messages).toMatchObject([{ readAt }]);
});

test("a page updates sender names", () => {
	const history = applyNewestPage(buildHistory([1]), buildMessages([1], { senderName: "Former user" }));
	expect(history.messages).toMatchObject([{ senderName: "Former user" }]);
});

test("the newest page leaves no gap after a long time offline", () => {
	expect(listSeqs(applyNewestPage(buildHistory([1, 2]), buildMessages([51, 50])))).toEqual([51, 50]);
});

test("a read frame with a lower seq does not undo a later one", () => {
	const frames = [5, 3].map((lastReadSeq) => ({
		type: "message.read",
		data: { threadId: "thread", readerId: "dana", lastReadSeq },
	}));
	expect(frames.reduce(applyMessageFrame, EMPTY_HISTORY).lastReadSeqByReaderId).toEqual({ dana: 5 });
});

test("only the newest page of a thread is saved", () => {
	const { thread } = selectSavedHistories({ thread: buildHistory(buildSeqs(100)) });
	expect(listSeqs(thread)).toEqual(buildSeqs(100).slice(70).reverse());
});

test("the most recently updated threads are saved, up to the size limit", () => {
	const history = buildHistory(buildSeqs(30), { body: "a".repeat(2000) });
	const savedHistories = selectSavedHistories({ newest: history, older: history, oldest: history, evicted: history });
	expect(Object.keys(savedHistories)).toEqual(["newest", "older", "oldest"]);
	expect(JSON.stringify(savedHistories).length).toBeLessThan(MAX_SAVED_HISTORY_LENGTH);
});
