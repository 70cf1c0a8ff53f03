import { hasCrewChange } from "@crewlark/domain/trips/trip-change";
import type { TripSnapshot } from "@crewlark/domain/trips/trip.schema";
import type { Queryable } from "../database/database";
import type { TripCommand } from "./trip-command";

/** Resolves to the trip's values at `version`, or to null when no edit has changed them since. */
export async function findSnapshotAtVersion(
	transaction: Queryable,
	tripId: string,
	version: number,
): Promise<TripSnapshot | null> {
	const nextRevision = await transaction
		.selectFrom("tripRevisions")
		.select("before")
		.where("tripId", "=", tripId)
		.where("version", ">", version)
		.orderBy("version")
		.limit(1)
		.executeTakeFirst();
	return nextRevision?.before ?? null;
}

/** Stores the edit that produces the next version, and flags the crew for whom the trip now differs. */
export async function recordRevision(command: TripCommand, before: TripSnapshot, after: TripSnapshot): Promise<void> {
	const { transaction, actor, trip, now } = command;
	const concernsCrew = hasCrewChange(before, after);
	await transaction
		.insertInto("tripRevisions")
		.values({
			tripId: trip.id,
			version: trip.version + 1,
			before: JSON.stringify(before),
			after: JSON.stringify(after),
			concernsCrew,
			createdBy: actor.id,
			createdAt: now,
		})
		.execute();
	if (concernsCrew) await updatePendingChanges(command, after);
}

/** Compares `current` with the version that each person last saw, so that a reverted edit leaves nothing pending. */
async function updatePendingChanges({ transaction, trip }: TripCommand, current: TripSnapshot): Promise<void> {
	const seenVersions = await transaction
		.selectFrom("assignments")
		.select("seenVersion")
		.distinct()
		.where("tripId", "=", trip.id)
		.where("state", "in", ["offered", "accepted"])
		.execute();
	for (const { seenVersion } of seenVersions) {
		const seen = await findSnapshotAtVersion(transaction, trip.id, seenVersion);
		await transaction
			.updateTable("assignments")
			.set({ hasPendingChange: hasCrewChange(seen ?? current, current) })
			.where("tripId", "=", trip.id)
			.where("state", "in", ["offered", "accepted"])
			.where("seenVersion", "=", seenVersion)
			.execute();
	}
}
