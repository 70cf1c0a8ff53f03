import { MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";
import type { FastifyInstance } from "fastify";
import { type Selectable, sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import { registerSweepJob } from "../core/sweep-job";
import type { Queryable } from "../database/database";
import { notifyChannel } from "../database/database-listener";
import { recordError } from "../diagnostics/record-error";
import type { MailKind, MailTables } from "./mail.tables";
import { isRecipientRejected, type Mail } from "./mailer";

const MAIL_CHANNEL = "crewlark_mail";
const MAX_CONCURRENT_DELIVERIES = 5;
const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** `smtpTimeoutMs` applies to each step of an SMTP exchange, so a lease spans several of them. */
const SMTP_TIMEOUTS_PER_LEASE = 3;

export type OutboxEntry = Selectable<MailTables["private.mailOutbox"]>;

export interface MailJob {
	kind: MailKind;
	/** An entry that is still unsent after this long is discarded. */
	maxAgeMs: number;
	/** Runs before each attempt. Resolves to null when there is no longer anyone to mail. */
	composeMail(context: ServerContext, entry: OutboxEntry): Promise<Mail | null>;
}

/** Starts the mail jobs of every process when `transaction` commits. */
export function wakeMailJobs(transaction: Queryable): Promise<void> {
	return notifyChannel(transaction, MAIL_CHANNEL);
}

/** Delivers each entry of `job.kind` at least once. Each kind has its own concurrency limit. */
export function registerMailJob(app: FastifyInstance, context: ServerContext, job: MailJob): void {
	const deliveries = new Set<Promise<void>>();

	// onClose hooks run in reverse order, so this one runs after the sweep has stopped.
	app.addHook("onClose", async () => {
		await Promise.all(deliveries);
	});
	registerSweepJob(app, context, {
		wakeChannel: MAIL_CHANNEL,
		async processBatch() {
			const capacity = MAX_CONCURRENT_DELIVERIES - deliveries.size;
			if (capacity === 0) {
				await Promise.race(deliveries);
				return true;
			}
			const entries = await claimEntries(context, job.kind, capacity);
			for (const entry of entries) {
				const delivery = deliverEntry(context, job, entry)
					.catch((error: unknown) => recordError(context, "server", error))
					.finally(() => deliveries.delete(delivery));
				deliveries.add(delivery);
			}
			return entries.length === capacity;
		},
	});
}

/** Only a recipient's oldest entry can be claimed, so their last mail always holds the valid code. */
async function claimEntries(context: ServerContext, kind: MailKind, limit: number): Promise<OutboxEntry[]> {
	const now = context.clock.now();
	const leasedUntil = new Date(now.getTime() + SMTP_TIMEOUTS_PER_LEASE * context.limits.smtpTimeoutMs);
	const { rows } = await sql<OutboxEntry>`
		with due as materialized (
			select id from private.mail_outbox as entry
			where kind = ${kind} and due_at <= ${now} and (leased_until is null or leased_until <= ${now})
				and not exists (
					select from private.mail_outbox as older
					where older.recipient_key = entry.recipient_key and older.id < entry.id)
			order by due_at limit ${limit}
			for update skip locked)
		update private.mail_outbox set leased_until = ${leasedUntil}, attempt_count = attempt_count + 1
		where id in (select id from due)
		returning *`.execute(context.database.system);
	return rows;
}

async function deliverEntry(context: ServerContext, job: MailJob, entry: OutboxEntry): Promise<void> {
	try {
		const isExpired = context.clock.now().getTime() - entry.createdAt.getTime() > job.maxAgeMs;
		const mail = isExpired ? null : await job.composeMail(context, entry);
		if (mail) await context.mailer.sendMail(mail);
	} catch (error) {
		await recordError(context, "mail", error);
		if (!isRecipientRejected(error)) return scheduleRetry(context, entry);
	}
	await context.database.system.deleteFrom("private.mailOutbox").where("id", "=", entry.id).execute();
	// The recipient's next entry has become claimable.
	await wakeMailJobs(context.database.system);
}

async function scheduleRetry({ database, clock }: ServerContext, entry: OutboxEntry): Promise<void> {
	const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (entry.attemptCount - 1), MAX_RETRY_DELAY_MS);
	await database.system
		.updateTable("private.mailOutbox")
		.set({ dueAt: new Date(clock.now().getTime() + delayMs), leasedUntil: null })
		.where("id", "=", entry.id)
		// A higher count means that the lease expired and another attempt owns the entry.
		.where("attemptCount", "=", entry.attemptCount)
		.execute();
}
