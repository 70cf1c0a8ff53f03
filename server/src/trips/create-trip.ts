import { checkHasSeat } from "@crewlark/domain/trips/requirement-edits";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { sql } from "kysely";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { Queryable } from "../database/database";
import type { RouteRequest } from "../http/router";
import { publishEvents } from "../realtime/publish-events";
import { loadTrip } from "./load-trip";
import { resolveAircraft } from "./trip-aircraft";
import { allocateTripCode, rethrowDuplicateCode } from "./trip-code";
import { type CommandScope, createTripAuditEntry, requireTrip, scheduleNextCheck } from "./trip-command";
import { createTripEvent } from "./trip-events";
import { computeLegColumns, parseLegs, replaceLegs, replaceRequirements } from "./trip-rows";

export async function createTrip(
	{ transaction, actor, clock }: CommandScope,
	input: RouteRequest<"createTrip">["body"],
): Promise<Trip> {
	const storedTrip = input.id && (await findStoredTrip(transaction, input.id));
	if (storedTrip) return storedTrip;

	const now = clock.now();
	const legs = parseLegs(input.legs, []);
	if (input.publish) assertAllowed(checkHasSeat(input.requirements));
	const aircraft = await resolveAircraft({ transaction, actor, now }, input.aircraft);

	const { id: tripId } = await transaction
		.insertInto("trips")
		.values({
			...computeLegColumns(legs),
			id: input.id,
			code: input.code || (await allocateTripCode(transaction)),
			aircraftId: aircraft.id,
			status: input.publish ? "published" : "draft",
			notes: input.notes || null,
			createdBy: actor.id,
			updatedBy: actor.id,
			updatedAt: now,
		})
		.returning("id")
		.executeTakeFirstOrThrow()
		.catch(rethrowDuplicateCode);
	await replaceLegs(transaction, tripId, legs);
	await replaceRequirements(transaction, tripId, input.requirements);

	const trip = await requireTrip(transaction, tripId, actor.role);
	const command = { transaction, actor, trip, now };
	await writeAuditEntries(transaction, [
		createTripAuditEntry(command, "trip.created"),
		...(input.publish ? [createTripAuditEntry(command, "trip.published")] : []),
	]);
	await scheduleNextCheck(transaction, trip, now);
	await publishEvents(transaction, [createTripEvent(tripId, [])]);
	return trip;
}

/** The lock makes a retry wait for an earlier attempt that is still running. */
async function findStoredTrip(transaction: Queryable, tripId: string): Promise<Trip | null> {
	await sql`select pg_advisory_xact_lock(hashtextextended(${tripId}, 0))`.execute(transaction);
	return loadTrip(transaction, tripId, "admin");
}
