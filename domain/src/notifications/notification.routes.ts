import { z } from "zod";
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { ROLES, STAFF_ROLES } from "../users/user.schema";
import { assignmentDeliverySchema, pushRouteSchema, testPushResultSchema } from "./delivery.schema";
import { deviceTokenInputSchema, deviceTokenSchema } from "./device-token.schema";
import { noticeSchema } from "./notice.schema";
import { notificationPrefsSchema, notificationPrefsUpdateSchema } from "./notification-prefs.schema";

export const notificationRoutes = {
	getNotificationPrefs: {
		method: "GET",
		path: "/me/notification-prefs",
		summary: "Get the caller's notification preferences",
		access: ROLES,
		response: notificationPrefsSchema,
	},
	updateNotificationPrefs: {
		method: "PATCH",
		path: "/me/notification-prefs",
		summary: "Change some of the caller's notification preferences and reschedule held notices",
		access: ROLES,
		body: notificationPrefsUpdateSchema,
		response: notificationPrefsSchema,
	},
	registerDeviceToken: {
		method: "POST",
		path: "/me/device-tokens",
		summary: "Make the caller's session the only owner of a push token, replacing the session's previous token",
		access: ROLES,
		body: deviceTokenInputSchema,
		response: deviceTokenSchema,
		successStatus: 201,
	},
	deleteDeviceToken: {
		method: "DELETE",
		path: "/me/device-tokens/current",
		summary: "Delete the push token of the caller's session, for example after permission is revoked",
		access: ROLES,
	},
	getPushRoute: {
		method: "GET",
		path: "/me/push-route",
		summary: "Report whether a push can reach the caller",
		access: ROLES,
		response: pushRouteSchema,
	},
	sendTestPush: {
		method: "POST",
		path: "/me/test-push",
		summary: "Send the caller a test notice, ignoring quiet hours, and report the route that it took",
		access: ROLES,
		response: testPushResultSchema,
	},
	listNotices: {
		method: "GET",
		path: "/me/notices",
		summary: "List the caller's notices, newest first",
		access: ROLES,
		query: pageQuerySchema.extend({ tripId: idSchema.optional().describe("Only the notices of this trip.") }),
		response: createPageSchema(noticeSchema),
	},
	countUnreadNotices: {
		method: "GET",
		path: "/me/notices/unread-count",
		summary: "Count the caller's unopened notices",
		access: ROLES,
		response: z.object({ count: z.int() }),
	},
	listNoticeCards: {
		method: "GET",
		path: "/me/notices/cards",
		summary: "List the undismissed cancellations and removals that My Trips shows, newest first",
		access: ["contractor"],
		query: pageQuerySchema,
		response: createPageSchema(noticeSchema),
	},
	getNotice: {
		method: "GET",
		path: "/me/notices/:id",
		summary: "Get one of the caller's notices",
		access: ROLES,
		params: idParamsSchema,
		response: noticeSchema,
	},
	openNotice: {
		method: "POST",
		path: "/me/notices/:id/open",
		summary: "Mark a notice, and the earlier notices of its trip or thread, as opened",
		access: ROLES,
		params: idParamsSchema,
		response: noticeSchema,
	},
	openNotices: {
		method: "POST",
		path: "/me/notices/open",
		summary: "Mark the notices of the trip that the caller is viewing as opened, or every notice without `tripId`",
		access: ROLES,
		body: z.object({ tripId: idSchema.optional() }),
	},
	dismissNotice: {
		method: "POST",
		path: "/me/notices/:id/dismiss",
		summary: "Remove a notice's card from My Trips and keep the notice in the inbox",
		access: ["contractor"],
		params: idParamsSchema,
		response: noticeSchema,
	},
	listTripDeliveries: {
		method: "GET",
		path: "/trips/:id/deliveries",
		summary: "List what became of the latest notice of each assignment of a trip",
		access: STAFF_ROLES,
		params: idParamsSchema,
		response: createPageSchema(assignmentDeliverySchema),
	},
	remindAssignment: {
		method: "POST",
		path: "/assignments/:id/remind",
		summary: "Repeat an unanswered offer or an unacknowledged change, at most every 15 minutes",
		access: ["admin"],
		params: idParamsSchema,
		response: assignmentDeliverySchema,
	},
} as const satisfies Record<string, RouteDefinition>;
