import { randomUUID } from "node:crypto";
import { createValidationError } from "@crewlark/domain/api/api-error";
import { resolveLegs } from "@crewlark/domain/trips/resolve-legs";
import { assignLegIds, summarizeLegs } from "@crewlark/domain/trips/trip-content";
import type { LegInput, RequirementInput } from "@crewlark/domain/trips/trip-input.schema";
import type { Leg } from "@crewlark/domain/trips/trip.schema";
import { sql, type Updateable } from "kysely";
import { findAirport } from "../airports/airport-directory";
import type { Queryable } from "../database/database";
import { rethrowDuplicateCode } from "./trip-code";
import type { TripCommand } from "./trip-command";
import type { TripTables } from "./trip.tables";

/** Throws a 400 error that names each invalid field of `legInputs`. */
export function parseLegs(legInputs: LegInput[], storedLegs: Leg[]): Leg[] {
	const resolution = resolveLegs(legInputs, findAirport);
	if (!resolution.success) throw createValidationError(resolution.fields);
	return assignLegIds(resolution.legs, storedLegs, randomUUID);
}

/** The columns of `trips` that are computed from `legs`. */
export function computeLegColumns(legs: Leg[]) {
	const summary = summarizeLegs(legs);
	return { ...summary, startAt: new Date(summary.startAt), endAt: new Date(summary.endAt) };
}

/** Writes `columns` as the next version of the command's trip. */
export async function writeTripVersion(
	{ transaction, actor, trip, now }: TripCommand,
	columns: Updateable<TripTables["trips"]>,
): Promise<void> {
	await transaction
		.updateTable("trips")
		.set({ ...columns, version: trip.version + 1, updatedBy: actor.id, updatedAt: now })
		.where("id", "=", trip.id)
		.execute()
		.catch(rethrowDuplicateCode);
}

export async function replaceLegs(transaction: Queryable, tripId: string, legs: Leg[]): Promise<void> {
	await transaction.deleteFrom("tripLegs").where("tripId", "=", tripId).execute();
	await transaction
		.insertInto("tripLegs")
		.values(legs.map((leg) => ({ ...leg, tripId, departAt: new Date(leg.departAt), arriveAt: new Date(leg.arriveAt) })))
		.execute();
}

/** Updates rows in place, so that they keep their `accepted_count`. */
export async function replaceRequirements(
	transaction: Queryable,
	tripId: string,
	requirements: RequirementInput[],
): Promise<void> {
	await transaction
		.deleteFrom("crewRequirements")
		.where("tripId", "=", tripId)
		.where(sql<boolean>`crew_type <> all (${requirements.map(({ crewType }) => crewType)})`)
		.execute();
	if (requirements.length === 0) return;
	await transaction
		.insertInto("crewRequirements")
		.values(requirements.map(({ crewType, count }) => ({ tripId, crewType, count })))
		.onConflict((conflict) =>
			conflict.columns(["tripId", "crewType"]).doUpdateSet((eb) => ({ count: eb.ref("excluded.count") })),
		)
		.execute();
}
