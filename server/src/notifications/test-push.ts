import { setTimeout as delay } from "node:timers/promises";
import { ApiError } from "@crewlark/domain/api/api-error";
import type { DeliveryChannel, PushRoute, TestPushResult } from "@crewlark/domain/notifications/delivery.schema";
import { MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import { listPushDevices } from "./device-token.queries";
import { findNoticeRecord } from "./notice.queries";

const MAX_TESTS_PER_MINUTE = 10;
const OUTCOME_TIMEOUT_MS = 8 * SECOND_MS;
const POLL_INTERVAL_MS = 15;

type TestOutcome = TestPushResult["outcome"];

export async function getPushRoute(
	{ database, clock, pushGateway }: ServerContext,
	userId: string,
): Promise<PushRoute> {
	const devices = await listPushDevices(database.system, userId, clock.now());
	return { gatewayConfigured: pushGateway !== null, deviceCount: devices.length };
}

/** Queues a notice like any other, so that the test covers the delivery jobs, and reports its first attempt. */
export async function sendTestPush(context: ServerContext, userId: string): Promise<TestPushResult> {
	const noticeId = await createTestNotice(context, userId);
	const deadlineMs = performance.now() + OUTCOME_TIMEOUT_MS;

	async function waitForOutcome(channel: DeliveryChannel): Promise<TestOutcome | "skipped"> {
		do {
			await delay(POLL_INTERVAL_MS);
			const record = await findNoticeRecord(context.database, userId, noticeId);
			const delivery = record?.deliveries.find((candidate) => candidate.channel === channel);
			if (!delivery || delivery.state === "skipped") return "skipped";
			if (delivery.failureCount > 0) return "failed";
			if (delivery.state === "sent") return "sent";
		} while (performance.now() < deadlineMs);
		return "pending";
	}

	async function waitForRoute(): Promise<Pick<TestPushResult, "route" | "outcome">> {
		const pushOutcome = await waitForOutcome("push");
		if (pushOutcome !== "skipped") return { route: "push", outcome: pushOutcome };
		const mailOutcome = await waitForOutcome("mail");
		if (mailOutcome !== "skipped") return { route: "email", outcome: mailOutcome };
		return { route: "in_app", outcome: "sent" };
	}

	return { noticeId, ...(await waitForRoute()), ...(await getPushRoute(context, userId)) };
}

function createTestNotice({ database, clock }: ServerContext, userId: string): Promise<string> {
	const now = clock.now();
	return database.runAsUser(userId, async (transaction) => {
		const { rows } = await sql<{ id: string }>`
			select app.create_test_notice(${now}) as id
			where ${MAX_TESTS_PER_MINUTE} > (
				select count(*) from notices
				where user_id = ${userId} and kind = 'test' and created_at > ${new Date(now.getTime() - MINUTE_MS)})
		`.execute(transaction);
		if (!rows[0]) throw new ApiError("rate_limited", "You have sent several tests. Try again in a minute.");
		return rows[0].id;
	});
}
