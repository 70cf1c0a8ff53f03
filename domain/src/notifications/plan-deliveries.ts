import { hasCrewChange } from "../trips/trip-change";
import { decideDelivery, type DeliveryContext, type DeliveryDecision, type QueuedNotice } from "./decide-delivery";
import type { NoticeChange, NoticeContent } from "./notice.schema";

/** The content of one push, mail or banner. */
export interface MergedNotice {
	/** Supplies the id and the kind. Its `change` is the net change of `notices`. */
	primary: NoticeContent;
	/** Every notice that is conveyed, oldest first. */
	notices: NoticeContent[];
}

export interface DeliveryPlan {
	sends: MergedNotice[];
	unsent: { noticeId: string; decision: Exclude<DeliveryDecision, { action: "send" }> }[];
}

/**
 * Plans the queued notices of one recipient and one trip or thread, given oldest first.
 * A held notice is merged into a related notice that is sent, so that it cannot arrive later with older values.
 */
export function planDeliveries(queue: QueuedNotice[], context: DeliveryContext): DeliveryPlan {
	const decided = queue.map((queued) => ({ notice: queued.notice, decision: decideDelivery(queued, context) }));
	const noticesByMergeKey = new Map<string, NoticeContent[]>(
		decided.filter(({ decision }) => decision.action === "send").map(({ notice }) => [getMergeKey(notice), []]),
	);
	const plan: DeliveryPlan = { sends: [], unsent: [] };

	for (const { notice, decision } of decided) {
		const group = noticesByMergeKey.get(getMergeKey(notice));
		if (decision.action === "skip" || (decision.action === "hold" && !group)) {
			plan.unsent.push({ noticeId: notice.id, decision });
		} else {
			group?.push(notice);
		}
	}
	const knownChanges = queue.flatMap(({ notice, isKnownChange }) =>
		isKnownChange && notice.change ? [notice.change] : [],
	);
	for (const notices of noticesByMergeKey.values()) {
		const primary = findPrimaryNotice(notices, knownChanges);
		if (primary) {
			plan.sends.push({ primary, notices });
		} else {
			for (const { id } of notices) plan.unsent.push({ noticeId: id, decision: { action: "skip", reason: "stale" } });
		}
	}
	return plan;
}

function getMergeKey({ id, kind }: NoticeContent): string {
	switch (kind) {
		case "offer":
		case "change":
			return "itinerary";
		case "acceptance":
		case "decline":
			return "response";
		case "message":
			return "message";
		default:
			return id;
	}
}

/** Undefined when `notices` are changes that cancel out. An offer holds the current facts, so it covers changes. */
function findPrimaryNotice(notices: NoticeContent[], knownChanges: NoticeChange[]): NoticeContent | undefined {
	const latest = notices.filter(({ kind }) => kind === "offer").at(-1) ?? notices.at(-1);
	if (!latest?.change) return latest;
	const change = findNetChange(notices, latest.change) ?? findRevertingChange(knownChanges, latest.change);
	return change && { ...latest, change, isReminder: notices.every(({ isReminder }) => isReminder) };
}

/** A reminder starts from the last acknowledged values, so it still applies when the edits around it cancel out. */
function findNetChange(notices: NoticeContent[], { after }: NoticeChange): NoticeChange | undefined {
	const firstEdit = notices.find(({ isReminder }) => !isReminder);
	const lastReminder = notices.filter(({ isReminder }) => isReminder).at(-1);
	const before = [firstEdit?.change?.before, lastReminder?.change?.before].find(
		(snapshot) => snapshot && hasCrewChange(snapshot, after),
	);
	return before && { before, after };
}

/** Edits that cancel out are still a change for someone who was told of the values in between. */
function findRevertingChange(knownChanges: NoticeChange[], { after }: NoticeChange): NoticeChange | undefined {
	const revertedChange = knownChanges.filter((change) => hasCrewChange(change.after, after)).at(-1);
	return revertedChange && { before: revertedChange.after, after };
}
