import { type Role, STAFF_ROLES } from "@crewlark/domain/users/user.schema";
import type { Queryable } from "../database/database";
import { type AddressedEvent, publishEvents } from "../realtime/publish-events";

export interface NoticeOwner {
	userId: string;
	userRole: Role;
	tripId: string | null;
}

/** Publishes one `inbox.updated` per recipient and one `delivery.updated` per trip of a contractor's notice. */
export function publishNoticeUpdates(transaction: Queryable, notices: NoticeOwner[]): Promise<void> {
	const eventsById = new Map<string, AddressedEvent>();
	for (const { userId, userRole, tripId } of notices) {
		eventsById.set(userId, { event: { type: "inbox.updated", data: { userId } }, audience: { userIds: [userId] } });
		if (tripId && userRole === "contractor") {
			eventsById.set(tripId, {
				event: { type: "delivery.updated", data: { tripId } },
				audience: { roles: STAFF_ROLES },
			});
		}
	}
	return publishEvents(transaction, [...eventsById.values()]);
}
