import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { Role } from "@crewlark/domain/users/user.schema";
import { type RawBuilder, sql } from "kysely";
import type { Queryable } from "../database/database";
import { getTripJson } from "./trip-json";

export function buildTripQuery(tripId: string, role: Role): RawBuilder<Trip> {
	return sql`select ${getTripJson(role)} from trips as trip where trip.id = ${tripId}`;
}

/** Resolves to null when the trip is absent or hidden from the transaction's caller. */
export async function loadTrip(transaction: Queryable, tripId: string, role: Role): Promise<Trip | null> {
	const query = sql<{ trip: Trip | null }>`select (${buildTripQuery(tripId, role)}) as trip`;
	const { rows } = await query.execute(transaction.withoutPlugins());
	return rows[0]?.trip ?? null;
}
