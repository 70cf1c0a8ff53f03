import { z } from "zod";
import type { NotificationEvent } from "./notification-prefs.schema";

export const noticeKindSchema = z.enum([
	"offer",
	"change",
	"cancellation",
	/** The recipient was withdrawn from a trip that they had accepted. */
	"removal",
	"offer_withdrawal",
	"acceptance",
	"decline",
	"message",
	"test",
]);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

export const EVENT_BY_NOTICE_KIND: Record<NoticeKind, NotificationEvent | "test"> = {
	offer: "newAssignment",
	change: "tripChanged",
	cancellation: "tripChanged",
	removal: "tripChanged",
	offer_withdrawal: "tripChanged",
	acceptance: "assignmentResponse",
	decline: "assignmentResponse",
	message: "newMessage",
	test: "test",
};

/** An urgent notice ignores quiet hours and a pause, but not its switch. */
export function isUrgentKind(kind: NoticeKind): boolean {
	return kind === "cancellation" || kind === "removal";
}

/** After a notice of these kinds, a contractor can no longer read its trip. */
export function isTripHidingKind(kind: NoticeKind): boolean {
	return kind === "cancellation" || kind === "removal" || kind === "offer_withdrawal";
}
