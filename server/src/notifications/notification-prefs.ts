import { isDeepStrictEqual } from "node:util";
import { applyPrefsUpdate, DEFAULT_NOTIFICATION_PREFS } from "@crewlark/domain/notifications/notification-prefs";
import type {
	NotificationPrefs,
	NotificationPrefsUpdate,
} from "@crewlark/domain/notifications/notification-prefs.schema";
import { type RawBuilder, sql } from "kysely";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { ServerContext } from "../core/server-context";
import { publishEvents } from "../realtime/publish-events";

/** Selects no row for a user who has never saved preferences. */
export function buildPrefsQuery(userId: RawBuilder<unknown> | string): RawBuilder<NotificationPrefs> {
	return sql`
		select json_build_object(
			'userId', prefs.user_id,
			'newAssignment', prefs.new_assignment,
			'tripChanged', prefs.trip_changed,
			'assignmentResponse', prefs.assignment_response,
			'newMessage', prefs.new_message,
			'quietHours', prefs.quiet_hours,
			'quietStart', prefs.quiet_start,
			'quietEnd', prefs.quiet_end,
			'timeZone', prefs.time_zone,
			'timeZonePinned', prefs.time_zone_pinned,
			'pausedUntil', app.format_instant(prefs.paused_until),
			'wakeForImminentTrips', prefs.wake_for_imminent_trips,
			'emailMissed', prefs.email_missed) as prefs
		from notification_prefs as prefs where prefs.user_id = ${userId}`;
}

export function createDefaultPrefs(userId: string): NotificationPrefs {
	return { userId, ...DEFAULT_NOTIFICATION_PREFS };
}

export async function getPrefs({ database }: ServerContext, userId: string): Promise<NotificationPrefs> {
	return (await database.readJsonAsUser(userId, buildPrefsQuery(userId)))?.parse() ?? createDefaultPrefs(userId);
}

export function updatePrefs(
	{ database, clock }: ServerContext,
	userId: string,
	update: NotificationPrefsUpdate,
): Promise<NotificationPrefs> {
	return database.runAsUser(userId, async (transaction) => {
		const defaults = createDefaultPrefs(userId);
		await transaction
			.insertInto("notificationPrefs")
			.values(defaults)
			.onConflict((conflict) => conflict.doNothing())
			.execute();
		const { rows } = await sql<{ prefs: NotificationPrefs }>`${buildPrefsQuery(userId)} for update`.execute(
			transaction,
		);
		const previous = rows[0]?.prefs ?? defaults;
		const now = clock.now();
		const prefs = applyPrefsUpdate(previous, update, now);
		if (isDeepStrictEqual(prefs, previous)) return prefs;

		await transaction
			.updateTable("notificationPrefs")
			.set({ ...prefs, userId: undefined })
			.where("userId", "=", userId)
			.execute();
		// The app reports deviceTimeZone by itself, which is not an action of the user.
		if (Object.keys(update).some((field) => field !== "deviceTimeZone")) {
			await writeAuditEntries(transaction, [
				{ action: "user.preferences_updated", actorId: userId, entityId: userId, at: now },
			]);
		}
		await publishEvents(transaction, [
			{ event: { type: "preferences.updated", data: { userId } }, audience: { userIds: [userId] } },
		]);
		// Last, because its locks block the delivery jobs until commit.
		await sql`select app.reschedule_own_deliveries(${now})`.execute(transaction);
		return prefs;
	});
}
