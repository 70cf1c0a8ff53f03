import type { NotificationPrefs } from "@crewlark/domain/notifications/notification-prefs.schema";
import type { Generated, GeneratedAlways } from "kysely";
import type { PushDevice } from "./push-gateway";

/** `notices` and `private.deliveries` are accessed through SQL functions and raw statements only. */
export interface NotificationTables {
	notificationPrefs: Omit<NotificationPrefs, "pausedUntil"> & { pausedUntil: Date | string | null };
	deviceTokens: {
		id: Generated<string>;
		userId: string;
		sessionId: string;
		token: string;
		platform: PushDevice["platform"];
		updatedAt: Date;
	};
	"private.tokenJobs": {
		id: GeneratedAlways<number>;
		tokenId: string;
		operation: "register" | "unregister";
		dueAt: Generated<Date>;
		failureCount: Generated<number>;
	};
}
