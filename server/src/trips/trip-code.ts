import { ApiError } from "@crewlark/domain/api/api-error";
import { sql } from "kysely";
import type { Queryable } from "../database/database";
import { isUniqueViolation } from "../database/database-errors";

const TRIP_CODE_PREFIX = "CL-";

/** Takes the next number of `trip_code_seq`, skipping codes that an admin has typed. */
export async function allocateTripCode(transaction: Queryable): Promise<string> {
	const { number } = await transaction
		.selectNoFrom(sql<number>`nextval('trip_code_seq')`.as("number"))
		.executeTakeFirstOrThrow();
	const code = `${TRIP_CODE_PREFIX}${number}`;
	const existingTrip = await transaction.selectFrom("trips").select("id").where("code", "=", code).executeTakeFirst();
	return existingTrip ? allocateTripCode(transaction) : code;
}

/** Rethrows `error`, as a 409 error on the `code` field if it reports a duplicate trip code. */
export function rethrowDuplicateCode(error: unknown): never {
	if (!isUniqueViolation(error, "trips_code_key")) throw error;
	const message = "Another trip already has this code.";
	throw new ApiError("conflict", message, { code: message });
}
