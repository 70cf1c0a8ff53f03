import { z } from "zod";
import { idSchema } from "../api/common.schema";
import type { Role } from "../users/user.schema";
import { isTripHidingKind, noticeKindSchema } from "./notice-kind";
import type { NoticeContent } from "./notice.schema";

/** The `data` of a push. */
export const pushDataSchema = z.object({
	/** Lets the app ignore, even offline, a push for the device's previous user. */
	recipientId: idSchema,
	noticeId: idSchema,
	kind: noticeKindSchema,
	tripId: idSchema.optional(),
	threadId: idSchema.optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export type NoticeReference = Omit<PushData, "recipientId">;

export type NoticeTarget =
	{ screen: "trip"; tripId: string } | { screen: "thread"; threadId: string } | { screen: "notice"; noticeId: string };

export function toNoticeReference({ id, kind, trip, threadId }: NoticeContent): NoticeReference {
	return { noticeId: id, kind, ...(trip && { tripId: trip.id }), ...(threadId && { threadId }) };
}

export function toPushData(notice: NoticeContent, recipientId: string): PushData {
	return { recipientId, ...toNoticeReference(notice) };
}

/** The screen that a tap on a push, a banner or an inbox row opens. */
export function getNoticeTarget({ noticeId, kind, tripId, threadId }: NoticeReference, role: Role): NoticeTarget {
	if (threadId) return { screen: "thread", threadId };
	const isTripHidden = role === "contractor" && isTripHidingKind(kind);
	return tripId && !isTripHidden ? { screen: "trip", tripId } : { screen: "notice", noticeId };
}
