import { formatNotice, type NoticeText } from "@crewlark/domain/notifications/notice-wording";
import type { FastifyInstance } from "fastify";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import { notifyChannel } from "../database/database-listener";
import { recordError } from "../diagnostics/record-error";
import { type DeliveryUpdate, updateDeliveries } from "./delivery.queries";
import { publishNoticeUpdates } from "./notice-events";
import { findNotice } from "./notice.queries";
import { type BatchPlan, planDueJobs, toNoticeOwner } from "./plan-due-jobs";
import { registerDeliverySweep } from "./register-delivery-sweep";

const NOTICE_CHANNEL = "crewlark_notice";
const BATCH_SIZE = 100;

interface NoticeAnnouncement {
	userId: string;
	noticeId: string;
	/** Null when the notice must not interrupt the user. */
	banner: NoticeText | null;
}

/** Sends `notice.created` frames. One process decides, and every process forwards the result to its own sockets. */
export function registerBannerJob(app: FastifyInstance, context: ServerContext): void {
	registerDeliverySweep(app, context, "banner", () =>
		context.database.system.transaction().execute((transaction) => announceDueNotices(context, transaction)),
	);
	context.listener.subscribe<NoticeAnnouncement>(NOTICE_CHANNEL, (announcement) => {
		forwardAnnouncement(context, announcement).catch((error: unknown) => recordError(context, "server", error));
	});
}

/** Resolves to true when more jobs may be due. */
async function announceDueNotices(context: ServerContext, transaction: Queryable): Promise<boolean> {
	const now = context.clock.now();
	const batch = await planDueJobs(context, transaction, {
		channel: "banner",
		now,
		urgentLimit: BATCH_SIZE,
		regularLimit: BATCH_SIZE,
		inFlightNoticeIds: [],
	});
	if (batch.groups.length === 0) return false;

	const sentUpdates = batch.sends
		.flatMap(({ jobs }) => jobs)
		.map(({ notice }): DeliveryUpdate => ({ noticeId: notice.id, state: "sent", sentAt: now }));
	await updateDeliveries(transaction, "banner", [...sentUpdates, ...batch.unsent.map(({ update }) => update)]);
	await notifyChannel(transaction, NOTICE_CHANNEL, listAnnouncements(batch));

	const groupsWithNewNotice = batch.groups.filter(({ jobs }) => jobs.some(({ state }) => state === "pending"));
	await publishNoticeUpdates(transaction, groupsWithNewNotice.map(toNoticeOwner));
	return batch.isFull;
}

/** A new notice is always announced. A held one is announced again only with its banner. */
function listAnnouncements({ groups, sends }: BatchPlan): NoticeAnnouncement[] {
	const bannersByNoticeId = new Map(sends.map(({ merged }) => [merged.primary.id, formatNotice(merged)]));
	return groups.flatMap(({ userId, jobs }) =>
		jobs
			.filter(({ notice, state }) => state === "pending" || bannersByNoticeId.has(notice.id))
			.map(({ notice }) => ({ userId, noticeId: notice.id, banner: bannersByNoticeId.get(notice.id) ?? null })),
	);
}

async function forwardAnnouncement(
	{ database, sockets }: ServerContext,
	{ userId, noticeId, banner }: NoticeAnnouncement,
): Promise<void> {
	const audience = { userIds: [userId] };
	if (sockets.listConnections(audience).length === 0) return;
	const notice = await findNotice(database, userId, noticeId);
	if (notice) {
		sockets.sendFrame(sockets.listConnections(audience), {
			type: "notice.created",
			data: { ...notice, ...banner, showBanner: banner !== null },
		});
	}
}
