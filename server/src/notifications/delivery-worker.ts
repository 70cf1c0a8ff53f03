import { isUrgentKind } from "@crewlark/domain/notifications/notice-kind";
import type { FastifyInstance } from "fastify";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import { recordError } from "../diagnostics/record-error";
import { type DeliveryUpdate, updateDeliveries } from "./delivery.queries";
import { publishNoticeUpdates } from "./notice-events";
import { type BatchPlan, planDueJobs, type PlannedSend, toNoticeOwner } from "./plan-due-jobs";
import { registerDeliverySweep } from "./register-delivery-sweep";
import { computeLeaseEnd, computeRetryTime } from "./retry-policy";

/** Larger than the mail concurrency, because most due mail jobs are only held or skipped. */
const IDLE_BATCH_SIZE = 200;

/** A channel that delivers through an external service. */
export interface NoticeSender {
	channel: "push" | "mail";
	/** Applies to urgent and to regular sends separately, so that hanging regular sends cannot block an urgent one. */
	maxConcurrency: number;
	/** Resolves to `no_route` when the recipient turns out to be unreachable on this channel. Rejects on failure. */
	send(context: ServerContext, send: PlannedSend): Promise<"sent" | "no_route">;
	isPermanentFailure?(error: unknown): boolean;
}

type SendResult = Omit<DeliveryUpdate, "noticeId">;

export function registerDeliveryWorker(app: FastifyInstance, context: ServerContext, sender: NoticeSender): void {
	const worker = new DeliveryWorker(context, sender, () => requestSweep());
	// onClose hooks run in reverse order, so this one runs after the sweep has stopped.
	app.addHook("onClose", () => worker.waitUntilIdle());
	const requestSweep = registerDeliverySweep(app, context, sender.channel, () => worker.startBatch());
}

/** Leases due jobs, sends them outside any transaction and stores the results in batches. */
class DeliveryWorker {
	/** A send stays here until its result is stored. */
	private readonly inFlight = new Map<PlannedSend, Promise<void>>();
	private readonly unstoredResults: { send: PlannedSend; result: SendResult }[] = [];
	private runningFlush: Promise<void> | undefined;

	constructor(
		private readonly context: ServerContext,
		private readonly sender: NoticeSender,
		private readonly requestSweep: () => void,
	) {}

	/** Starts the sends of one batch without awaiting them. Resolves to true when more jobs may be due. */
	async startBatch(): Promise<boolean> {
		const { sends, unsent, isFull } = await this.context.database.system
			.transaction()
			.execute((transaction) => this.leaseDueJobs(transaction));
		for (const send of sends) this.inFlight.set(send, this.runSend(send));
		return isFull && sends.length + unsent.length > 0;
	}

	async waitUntilIdle(): Promise<void> {
		await Promise.all(this.inFlight.values());
		await this.runningFlush;
	}

	private async leaseDueJobs(transaction: Queryable): Promise<BatchPlan> {
		const { channel, maxConcurrency } = this.sender;
		const now = this.context.clock.now();
		const inFlightSends = [...this.inFlight.keys()];
		const urgentCapacity = maxConcurrency - inFlightSends.filter(isUrgentSend).length;
		const regularCapacity = maxConcurrency - inFlightSends.filter(isRegularSend).length;
		const batch = await planDueJobs(this.context, transaction, {
			channel,
			now,
			urgentLimit: urgentCapacity,
			regularLimit: inFlightSends.length === 0 ? IDLE_BATCH_SIZE : regularCapacity,
			inFlightNoticeIds: inFlightSends.flatMap(({ jobs }) => jobs.map(({ notice }) => notice.id)),
		});
		// Sends beyond the capacity stay due and are decided again in a later batch.
		const sends = [
			...batch.sends.filter(isUrgentSend).slice(0, urgentCapacity),
			...batch.sends.filter(isRegularSend).slice(0, regularCapacity),
		];

		const leasedUntil = computeLeaseEnd(this.context.limits, now);
		const leases = sends
			.flatMap(({ jobs }) => jobs)
			.map(({ notice, releasedAt }): DeliveryUpdate => ({
				noticeId: notice.id,
				state: "pending",
				leasedUntil,
				releasedAt,
			}));
		await updateDeliveries(transaction, channel, [...leases, ...batch.unsent.map(({ update }) => update)]);

		const statusChanges = batch.unsent.filter(({ update }) => update.reason !== "opened");
		await publishNoticeUpdates(
			transaction,
			statusChanges.map(({ group }) => toNoticeOwner(group)),
		);
		return { ...batch, sends };
	}

	private async runSend(send: PlannedSend): Promise<void> {
		const result = await this.attemptSend(send);
		this.unstoredResults.push({ send, result });
		this.runningFlush ??= this.flushResults();
	}

	private async attemptSend(send: PlannedSend): Promise<SendResult> {
		const { context, sender } = this;
		try {
			const outcome = await sender.send(context, send);
			return outcome === "sent"
				? { state: "sent", sentAt: context.clock.now() }
				: { state: "skipped", reason: outcome };
		} catch (error) {
			// The lowest count, so that a new notice does not inherit the backoff of an older one that it is merged with.
			const failureCount = Math.min(...send.jobs.map((job) => job.failureCount)) + 1;
			const dueAt = sender.isPermanentFailure?.(error) ? null : computeRetryTime(failureCount, context.clock.now());
			await recordError(context, sender.channel, error);
			return dueAt ? { state: "pending", dueAt, failureCount } : { state: "failed", failureCount };
		}
	}

	/** A result that cannot be stored is discarded. Its job is sent again when the lease expires. */
	private async flushResults(): Promise<void> {
		const { channel } = this.sender;
		while (this.unstoredResults.length > 0) {
			const results = this.unstoredResults.splice(0);
			const updates = results.flatMap(({ send, result }) =>
				send.jobs.map(({ notice }) => ({ noticeId: notice.id, ...result })),
			);
			try {
				await this.context.database.system.transaction().execute(async (transaction) => {
					await updateDeliveries(transaction, channel, updates);
					await publishNoticeUpdates(
						transaction,
						results.map(({ send }) => toNoticeOwner(send.group)),
					);
				});
			} catch (error) {
				await recordError(this.context, "server", error);
			}
			for (const { send } of results) this.inFlight.delete(send);
			// Starts the jobs that waited for capacity or for an earlier job of their group.
			this.requestSweep();
		}
		this.runningFlush = undefined;
	}
}

function isUrgentSend({ merged }: PlannedSend): boolean {
	return isUrgentKind(merged.primary.kind);
}

function isRegularSend(send: PlannedSend): boolean {
	return !isUrgentSend(send);
}
