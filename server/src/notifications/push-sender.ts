import { EVENT_BY_NOTICE_KIND, isUrgentKind } from "@crewlark/domain/notifications/notice-kind";
import { toPushData } from "@crewlark/domain/notifications/notice-target";
import { formatNotice } from "@crewlark/domain/notifications/notice-wording";
import { sql } from "kysely";
import type { ServerContext } from "../core/server-context";
import { callGateway } from "./call-gateway";
import type { NoticeSender } from "./delivery-worker";

export const pushSender: NoticeSender = {
	channel: "push",
	maxConcurrency: 200,

	async send(context, { group: { userId, deviceIds }, merged }) {
		const { pushGateway, limits } = context;
		if (!pushGateway) return "no_route";

		const { id, kind } = merged.primary;
		const payload = { id, ...formatNotice(merged), data: toPushData(merged.primary, userId) };
		const result = await callGateway("send", limits.pushTimeoutMs, () =>
			pushGateway.send(userId, EVENT_BY_NOTICE_KIND[kind], payload, { urgent: isUrgentKind(kind) }),
		);

		const invalidTokenIds = deviceIds.filter((deviceId) => result?.invalidTokenIds?.includes(deviceId));
		if (invalidTokenIds.length > 0) await deleteInvalidTokens(context, userId, invalidTokenIds);
		return invalidTokenIds.length < deviceIds.length ? "sent" : "no_route";
	},
};

/** Mail is rescheduled because it no longer waits for a push when the user has no device left. */
function deleteInvalidTokens({ database, clock }: ServerContext, userId: string, tokenIds: string[]): Promise<void> {
	return database.system.transaction().execute(async (transaction) => {
		await transaction.deleteFrom("deviceTokens").where("id", "in", tokenIds).execute();
		await sql`select private.reschedule_deliveries(${userId}, 'mail', ${clock.now()})`.execute(transaction);
	});
}
