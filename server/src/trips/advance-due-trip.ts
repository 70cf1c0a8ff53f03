import type { ServerContext } from "../core/server-context";
import { lockTrip, requireTrip, scheduleNextCheck, settleTripStatus } from "./trip-command";
import { publishTripEvents } from "./trip-events";

/**
 * Applies the timed transitions of the trip whose `next_check_at` is most overdue. It publishes `trip.updated`
 * even when the status stays, because a deadline has passed and clients do not poll. Resolves to false when
 * no trip is due. One trip per transaction keeps the lock order of trip commands.
 */
export function advanceDueTrip({ database, clock }: ServerContext): Promise<boolean> {
	return database.system.transaction().execute(async (transaction) => {
		const now = clock.now();
		const dueTrip = await transaction
			.selectFrom("trips")
			.select("id")
			.where("nextCheckAt", "<=", now)
			.orderBy("nextCheckAt")
			.limit(1)
			.forNoKeyUpdate()
			.skipLocked()
			.executeTakeFirst();
		if (!dueTrip) return false;

		await lockTrip(transaction, dueTrip.id);
		const before = await requireTrip(transaction, dueTrip.id, "admin");
		const after = await settleTripStatus(transaction, before, "admin", now);
		await scheduleNextCheck(transaction, after, now);
		await publishTripEvents(transaction, before, after);
		return true;
	});
}
