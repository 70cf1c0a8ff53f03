import { sql } from "kysely";
import type { Feature } from "../core/feature";
import { registerBannerJob } from "./banner-job";
import { registerDeliveryWorker } from "./delivery-worker";
import { deleteSessionDeviceToken, registerDeviceToken } from "./device-token-commands";
import { dismissNotice, openNotice, openNotices } from "./inbox-commands";
import { mailSender } from "./mail-sender";
import { buildUnreadCountQuery, CARD_CONDITION, findNotice, listNotices } from "./notice.queries";
import { getPrefs, updatePrefs } from "./notification-prefs";
import { pushSender } from "./push-sender";
import { remindAssignment } from "./remind-assignment";
import { getPushRoute, sendTestPush } from "./test-push";
import { registerTokenJob } from "./token-job";
import { listTripDeliveries } from "./trip-deliveries";

export const registerNotifications: Feature = ({ app, router, context }) => {
	const { database } = context;
	if (!context.pushGateway) {
		context.logger.warn(
			"PUSH_GATEWAY_MODULE is not set: no push is sent. Notices go out by e-mail and as in-app banners.",
		);
	}

	// Each channel has its own job, so that a hanging gateway or SMTP server delays no other channel.
	registerDeliveryWorker(app, context, pushSender);
	registerDeliveryWorker(app, context, mailSender);
	registerBannerJob(app, context);
	registerTokenJob(app, context);

	router.addRoute("getNotificationPrefs", ({ caller }) => getPrefs(context, caller.id));
	router.addRoute("updateNotificationPrefs", ({ caller, body }) => updatePrefs(context, caller.id, body));

	router.addRoute("registerDeviceToken", ({ caller, body }) => registerDeviceToken(context, caller, body));
	router.addRoute("deleteDeviceToken", ({ caller }) => deleteSessionDeviceToken(context, caller));
	router.addRoute("getPushRoute", ({ caller }) => getPushRoute(context, caller.id));
	router.addRoute("sendTestPush", ({ caller }) => sendTestPush(context, caller.id));

	router.addRoute("listNotices", ({ caller, query: { tripId, ...page } }) =>
		listNotices(database, caller.id, { ...page, condition: tripId ? sql`trip_id = ${tripId}` : undefined }),
	);
	router.addRoute("listNoticeCards", ({ caller, query }) =>
		listNotices(database, caller.id, { ...query, condition: CARD_CONDITION }),
	);
	router.addRoute("countUnreadNotices", ({ caller }) =>
		database.readJsonAsUser(caller.id, buildUnreadCountQuery(caller.id)),
	);
	router.addRoute("getNotice", ({ caller, params }) => findNotice(database, caller.id, params.id));
	router.addRoute("openNotice", ({ caller, params }) => openNotice(context, caller.id, params.id));
	router.addRoute("openNotices", ({ caller, body }) => openNotices(context, caller.id, body.tripId));
	router.addRoute("dismissNotice", ({ caller, params }) => dismissNotice(context, caller.id, params.id));

	router.addRoute("listTripDeliveries", async ({ caller, params }) => {
		const items = await listTripDeliveries(database, caller.id, params.id);
		return items && { items, nextCursor: null };
	});
	router.addRoute("remindAssignment", ({ caller, params }) => remindAssignment(context, caller.id, params.id));
};
