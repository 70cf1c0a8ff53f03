import { z } from "zod";
import { idSchema, instantSchema } from "../api/common.schema";
import { noticeKindSchema } from "./notice-kind";

export type DeliveryChannel = "banner" | "push" | "mail";

/** `awaiting_open` applies to mail only: the recipient still has time to open the push. */
export type HoldReason = "quiet_hours" | "paused" | "awaiting_open";
export type SkipReason = "muted" | "opened" | "stale" | "no_route";

export const deliveryStateSchema = z.enum([
	"pending",
	"held",
	/** The event's switch is off. */
	"muted",
	/** No longer relevant when it became due. */
	"dropped",
	"retrying",
	"failed",
	/** The recipient has no push route and gets no mail for this notice. */
	"in_app_only",
	"pushed",
	"emailed",
	"opened",
]);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

/** What became of a notice. `state` is its furthest step. */
export const deliveryStatusSchema = z.object({
	state: deliveryStateSchema,
	holdReason: z.enum(["quiet_hours", "paused"]).nullable(),
	heldUntil: instantSchema.nullable(),
	pushedAt: instantSchema.nullable(),
	emailedAt: instantSchema.nullable(),
	openedAt: instantSchema.nullable(),
});
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

/** The latest notice that an assignment's holder was sent. */
export const assignmentDeliverySchema = z.object({
	assignmentId: idSchema,
	kind: noticeKindSchema,
	isReminder: z.boolean(),
	delivery: deliveryStatusSchema,
	/** The earliest instant of the next reminder, which may have passed. Null before the first reminder. */
	nextReminderAt: instantSchema.nullable(),
});
export type AssignmentDelivery = z.infer<typeof assignmentDeliverySchema>;

export const pushRouteSchema = z.object({
	gatewayConfigured: z.boolean(),
	/** The caller's registered devices. */
	deviceCount: z.int(),
});
export type PushRoute = z.infer<typeof pushRouteSchema>;

export const testPushResultSchema = pushRouteSchema.extend({
	noticeId: idSchema,
	/** An open app shows a banner on every route. */
	route: z.enum(["push", "email", "in_app"]),
	/** `failed`: the first attempt failed and the server retries. `pending`: it has not finished. */
	outcome: z.enum(["sent", "failed", "pending"]),
});
export type TestPushResult = z.infer<typeof testPushResultSchema>;
