import { z } from "zod";
import { idSchema, instantSchema } from "../api/common.schema";
import { tripSnapshotSchema, tripSummarySchema } from "../trips/trip.schema";
import { crewTypeSchema } from "../users/user.schema";
import { deliveryStatusSchema } from "./delivery.schema";
import { noticeKindSchema } from "./notice-kind";

/** The trip's facts as stored in a notice, which stays readable after the trip is hidden. */
export const noticeTripSchema = tripSummarySchema
	.pick({ id: true, code: true, route: true, startDate: true, endDate: true, startAt: true, startTz: true })
	.extend({ registration: z.string() });
export type NoticeTrip = z.infer<typeof noticeTripSchema>;

/** The snapshots have no notes and no requirements. */
export const noticeChangeSchema = z.object({ before: tripSnapshotSchema, after: tripSnapshotSchema });
export type NoticeChange = z.infer<typeof noticeChangeSchema>;

const noticeContentSchema = z.object({
	id: idSchema,
	kind: noticeKindSchema,
	isReminder: z.boolean(),
	actorName: z.string(),
	trip: noticeTripSchema.nullable(),
	change: noticeChangeSchema.nullable(),
	/** The seat of the assignment concerned. */
	crewType: crewTypeSchema.nullable(),
	declineReason: z.string().nullable(),
	threadId: idSchema.nullable(),
	messageBody: z.string().nullable(),
	createdAt: instantSchema,
	/** Null while the notice is unread. */
	openedAt: instantSchema.nullable(),
});
export type NoticeContent = z.infer<typeof noticeContentSchema>;

export const noticeSchema = noticeContentSchema.extend({
	title: z.string(),
	body: z.string(),
	delivery: deliveryStatusSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

/**
 * Sent when a notice is created and again when a held one is released. `showBanner` is true at most once
 * per notice; `title` and `body` then cover every notice that was merged into it.
 */
export type NoticeFrame = { type: "notice.created"; data: Notice & { showBanner: boolean } };
