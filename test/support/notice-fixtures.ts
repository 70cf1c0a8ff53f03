import { randomUUID } from "node:crypto";
import type { NotificationPrefsUpdate } from "@crewlark/domain/notifications/notification-prefs.schema";
import type { Role } from "@crewlark/domain/users/user.schema";
import type { TestServer } from "./test-server";
import type { TestUser } from "./test-user";
import { createPublishedTrip, offerSeat, type TripOptions } from "./trip-fixtures";
import { waitUntil } from "./wait-until";

export const NEW_YORK_QUIET_HOURS = { quietHours: true, timeZone: "America/New_York" };
/** 00:30 in New York. */
export const QUIET_INSTANT = "2027-06-10T04:30:00.000Z";
/** 07:00 in New York. */
export const QUIET_END_INSTANT = "2027-06-10T11:00:00.000Z";

type Actor = Pick<TestUser, "api">;

export function registerDevice(user: Actor, token: string = randomUUID()) {
	return user.api.registerDeviceToken({ body: { token, platform: "ios" } });
}

export function updatePrefs(user: Actor, body: NotificationPrefsUpdate) {
	return user.api.updateNotificationPrefs({ body });
}

export async function createUserWithDevice(server: TestServer, role: Role, prefs?: NotificationPrefsUpdate) {
	const user = await server.createUser(role);
	if (prefs) await updatePrefs(user, prefs);
	return { ...user, device: await registerDevice(user) };
}

/** Publishes a trip and offers its seat to `contractor`. */
export async function offerNewTrip(server: TestServer, admin: TestUser, contractor: TestUser, options?: TripOptions) {
	const trip = await createPublishedTrip(server, admin, options);
	return { trip, offer: await offerSeat(admin, trip, contractor) };
}

/** Waits until none of the user's deliveries is due or being sent. A test can then assert that nothing was sent. */
export async function waitForDeliveries({ database, clock }: TestServer, user: { id: string }): Promise<void> {
	const query =
		"select from private.deliveries where user_id = $1 and state in ('pending', 'held') and (due_at <= $2 or leased_until is not null)";
	await waitUntil(async () => (await database.query(query, [user.id, clock.now()])).length === 0, "due deliveries");
}

/** Resolves to every push of the user once no delivery is due. */
export async function listSettledPushes(server: TestServer, user: { id: string }) {
	await waitForDeliveries(server, user);
	return server.pushGateway.listPushes(user.id);
}

/** Resolves to every mail of the user once no delivery is due. */
export async function listSettledMails(server: TestServer, user: { id: string; email: string }) {
	await waitForDeliveries(server, user);
	return server.mailbox.listMails(user.email);
}

/** Resolves to the first page of the user's inbox, newest first. */
export async function listInbox(user: Actor) {
	return (await user.api.listNotices({ query: {} })).items;
}
