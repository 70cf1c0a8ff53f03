import { type DeliveryPlan, type MergedNotice, planDeliveries } from "@crewlark/domain/notifications/plan-deliveries";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import {
	type DeliveryJob,
	type DeliveryUpdate,
	type DueGroupFilter,
	type JobGroup,
	lockDueGroups,
} from "./delivery.queries";
import type { NoticeOwner } from "./notice-events";
import { createDefaultPrefs } from "./notification-prefs";

/** One push, mail or banner, and the jobs that it completes. */
export interface PlannedSend {
	group: JobGroup;
	merged: MergedNotice;
	jobs: DeliveryJob[];
}

/** A job that is held or skipped. */
export interface UnsentJob {
	group: JobGroup;
	update: DeliveryUpdate;
}

export interface BatchPlan {
	groups: JobGroup[];
	sends: PlannedSend[];
	unsent: UnsentJob[];
	/** Whether a limit of the filter may have left due jobs out. */
	isFull: boolean;
}

/** Locks one batch of due jobs and decides each of them from the current preferences and trip state. */
export async function planDueJobs(
	context: ServerContext,
	transaction: Queryable,
	filter: DueGroupFilter,
): Promise<BatchPlan> {
	const groups = await lockDueGroups(transaction, filter);
	const isFull = groups.flatMap(({ jobs }) => jobs).length >= Math.min(filter.urgentLimit, filter.regularLimit);
	const batch: BatchPlan = { groups, sends: [], unsent: [], isFull };
	for (const group of batch.groups) {
		const recipient = {
			prefs: group.prefs ?? createDefaultPrefs(group.userId),
			isEligible: group.isEligible,
			hasPushRoute: context.pushGateway !== null && group.deviceIds.length > 0,
		};
		const { sends, unsent } = planDeliveries(group.jobs, { channel: filter.channel, recipient, now: filter.now });
		const jobsByNoticeId = new Map(group.jobs.map((job) => [job.notice.id, job]));

		for (const merged of sends) {
			batch.sends.push({ group, merged, jobs: merged.notices.flatMap(({ id }) => jobsByNoticeId.get(id) ?? []) });
		}
		for (const entry of unsent) {
			batch.unsent.push({ group, update: toUnsentUpdate(entry, jobsByNoticeId.get(entry.noticeId)?.releasedAt) });
		}
	}
	return batch;
}

export function toNoticeOwner({ userId, userRole, jobs }: JobGroup): NoticeOwner {
	return { userId, userRole, tripId: jobs[0]?.notice.trip?.id ?? null };
}

function toUnsentUpdate(
	{ noticeId, decision }: DeliveryPlan["unsent"][number],
	releasedAt: string | undefined,
): DeliveryUpdate {
	if (decision.action === "skip") return { noticeId, state: "skipped", reason: decision.reason };
	const update = { noticeId, state: "held", reason: decision.reason, dueAt: decision.until } as const;
	return decision.reason === "awaiting_open" ? { ...update, releasedAt } : update;
}
