import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import { registerSweepJob } from "../core/sweep-job";
import { recordError } from "../diagnostics/record-error";
import { callGateway } from "./call-gateway";
import type { PushDevice } from "./push-gateway";
import { computeLeaseEnd, computeRetryTime } from "./retry-policy";

const BATCH_SIZE = 50;

interface TokenJob {
	id: number;
	tokenId: string;
	operation: "register" | "unregister";
	failureCount: number;
	/** Null once the token is deleted. */
	device: Omit<PushDevice, "id"> | null;
}

/** Reports each stored and each deleted device token to the gateway. A trigger on `device_tokens` queues the jobs. */
export function registerTokenJob(app: FastifyInstance, context: ServerContext): void {
	registerSweepJob(app, context, {
		wakeChannel: "crewlark_token_job",
		async processBatch() {
			const jobs = await claimTokenJobs(context);
			await Promise.all(jobs.map((job) => runTokenJob(context, job)));
			return jobs.length === BATCH_SIZE;
		},
	});
}

async function claimTokenJobs({ database, clock, limits }: ServerContext): Promise<TokenJob[]> {
	const now = clock.now();
	const { rows } = await sql<TokenJob>`
		update private.token_jobs as job set due_at = ${computeLeaseEnd(limits, now)}
		where job.id = any (array(
			select id from private.token_jobs where due_at <= ${now} order by id limit ${BATCH_SIZE} for update skip locked))
		returning job.id, job.token_id, job.operation, job.failure_count,
			(select json_build_object('token', token, 'platform', platform) from device_tokens where id = job.token_id) as device
	`.execute(database.system);
	return rows;
}

async function runTokenJob(context: ServerContext, job: TokenJob): Promise<void> {
	const { system } = context.database;
	try {
		await reportToken(context, job);
	} catch (error) {
		const failureCount = job.failureCount + 1;
		const dueAt = computeRetryTime(failureCount, context.clock.now());
		await recordError(context, "push", error);
		if (dueAt) {
			await system.updateTable("private.tokenJobs").set({ dueAt, failureCount }).where("id", "=", job.id).execute();
			return;
		}
	}
	await system.deleteFrom("private.tokenJobs").where("id", "=", job.id).execute();
}

async function reportToken(
	{ pushGateway, limits }: ServerContext,
	{ operation, tokenId, device }: TokenJob,
): Promise<void> {
	if (!pushGateway) return;
	if (operation === "unregister") {
		await callGateway("unregister", limits.pushTimeoutMs, () => pushGateway.unregister(tokenId));
	} else if (device) {
		await callGateway("registerDevice", limits.pushTimeoutMs, () =>
			pushGateway.registerDevice(device.token, device.platform),
		);
	}
}
