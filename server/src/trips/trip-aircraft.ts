import { checkAircraftChoice, newAircraftSchema } from "@crewlark/domain/aircraft/aircraft-rules";
import { type Aircraft, toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import { parseInput } from "@crewlark/domain/api/parse-input";
import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import type { TripInput } from "@crewlark/domain/trips/trip-input.schema";
import { STAFF_ROLES } from "@crewlark/domain/users/user.schema";
import { writeAuditEntries } from "../audit/write-audit-entries";
import { publishEvents } from "../realtime/publish-events";
import type { TripCommand } from "./trip-command";

/** Finds the aircraft that has the registration of `input`, or creates it. */
export async function resolveAircraft(
	command: Omit<TripCommand, "trip">,
	input: TripInput["aircraft"],
	currentAircraftId?: string,
): Promise<Aircraft> {
	const query = command.transaction
		.selectFrom("aircraft")
		.select(["id", "registration", "type", "active"])
		.where("matchKey", "=", toMatchKey(input.registration));
	const aircraft = await query.executeTakeFirst();
	if (!aircraft) {
		await insertAircraft(command, input);
		return query.executeTakeFirstOrThrow();
	}
	assertAllowed(checkAircraftChoice(aircraft, currentAircraftId));
	return aircraft;
}

/** Does nothing when a concurrent save has created the same aircraft. */
async function insertAircraft(
	{ transaction, actor, now }: Omit<TripCommand, "trip">,
	input: TripInput["aircraft"],
): Promise<void> {
	const { type } = parseInput(newAircraftSchema, { aircraft: input }).aircraft;
	const inserted = await transaction
		.insertInto("aircraft")
		.values({ registration: input.registration, type })
		.onConflict((conflict) => conflict.doNothing())
		.returning("id")
		.executeTakeFirst();
	if (!inserted) return;

	await writeAuditEntries(transaction, [
		{ action: "aircraft.created", actorId: actor.id, entityId: inserted.id, at: now },
	]);
	await publishEvents(transaction, [
		{
			event: { type: "aircraft.updated", data: { aircraftId: inserted.id } },
			audience: { roles: STAFF_ROLES },
		},
	]);
}
