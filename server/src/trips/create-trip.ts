import { checkHasSeat } from "@crewlark/domain/trips/requirement-edits";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { RouteRequest } from "../http/router";
import { publishEvents } from "../realtime/publish-events";
import { resolveAircraft } from "./trip-aircraft";
import { allocateTripCode, rethrowDuplicateCode } from "./trip-code";
import { type CommandScope, createTripAuditEntry, requireTrip, scheduleNextCheck } from "./trip-command";
import { createTripEvent } from "./trip-events";
import { computeLegColumns, parseLegs, replaceLegs, replaceRequirements } from "./trip-rows";

export async function createTrip(
	{ transaction, actor, clock }: CommandScope,
	input: RouteRequest<"createTrip">["body"],
): Promise<Trip> {
	const now = clock.now();
	const legs = parseLegs(input.legs, []);
	if (input.publish) assertAllowed(checkHasSeat(input.requirements));
	const aircraft = await resolveAircraft({ transaction, actor, now }, input.aircraft);

	const { id: tripId } = await transaction
		.insertInto("trips")
		.values({
			...computeLegColumns(legs),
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
