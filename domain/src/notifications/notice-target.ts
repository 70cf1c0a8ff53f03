import { z } from "zod";
import { idSchema } from "../api/common.schema";
import type { Role } from "../users/user.schema";
import { type NoticeKind, noticeKindSchema } from "./notice-kind";
import type { NoticeContent } from "./notice.schema";

const TRIP_HIDING_KINDS: NoticeKind[] = ["cancellation", "removal", "offer_withdrawal"];

/** The `data` of a push. */
export const pushDataSchema = z.object({
	noticeId: idSchema,
	kind: noticeKindSchema,
	tripId: idSchema.optional(),
	threadId: idSchema.optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export type NoticeTarget =
	{ screen: "trip"; tripId: string } | { screen: "thread"; threadId: string } | { screen: "notice"; noticeId: string };

export function toPushData({ id, kind, trip, threadId }: NoticeContent): PushData {
	return { noticeId: id, kind, ...(trip && { tripId: trip.id }), ...(threadId && { threadId }) };
}

/** The screen that a tap on a push, a banner or an inbox row opens. */
export function getNoticeTarget({ noticeId, kind, tripId, threadId }: PushData, role: Role): NoticeTarget {
	if (threadId) return { screen: "thread", threadId };
	const isTripHidden = role === "contractor" && TRIP_HIDING_KINDS.includes(kind);
	return tripId && !isTripHidden ? { screen: "trip", tripId } : { screen: "notice", noticeId };
}
