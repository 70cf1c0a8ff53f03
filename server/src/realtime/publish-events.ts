import type { ChangeEvent } from "@crewlark/domain/realtime/frames";
import type { Role } from "@crewlark/domain/users/user.schema";
import type { Queryable } from "../database/database";
import { notifyChannel } from "../database/database-listener";

export const CHANGE_CHANNEL = "crewlark_change";
export const SESSION_CHANNEL = "crewlark_session";

/** Keeps a NOTIFY payload under 8,000 bytes. */
const MAX_USER_IDS_PER_PAYLOAD = 150;

/** The union of the users who have one of `roles` and the users in `userIds`. */
export interface Audience {
	roles?: readonly Role[];
	userIds?: readonly string[];
}

export interface AddressedEvent {
	event: ChangeEvent;
	audience: Audience;
}

/** Sends each event to its audience's sockets on every server process when `transaction` commits. */
export async function publishEvents(transaction: Queryable, events: AddressedEvent[]): Promise<void> {
	if (events.length > 0) {
		await notifyChannel(transaction, CHANGE_CHANNEL, events.flatMap(splitAudience));
	}
}

/** Makes every process close the sockets of `userId` whose session or role is no longer valid after commit. */
export function requestSessionCheck(transaction: Queryable, userId: string): Promise<void> {
	return notifyChannel(transaction, SESSION_CHANNEL, [userId]);
}

function splitAudience({ event, audience: { roles, userIds = [] } }: AddressedEvent): AddressedEvent[] {
	const payloadCount = Math.max(1, Math.ceil(userIds.length / MAX_USER_IDS_PER_PAYLOAD));
	return Array.from({ length: payloadCount }, (_, index) => ({
		event,
		audience: {
			roles: index === 0 ? roles : undefined,
			userIds: userIds.slice(index * MAX_USER_IDS_PER_PAYLOAD, (index + 1) * MAX_USER_IDS_PER_PAYLOAD),
		},
	}));
}
