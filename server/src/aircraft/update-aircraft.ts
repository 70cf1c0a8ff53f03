import type { Aircraft } from "@crewlark/domain/aircraft/aircraft.schema";
import type { AuditAction } from "@crewlark/domain/audit/audit.schema";
import { STAFF_ROLES } from "@crewlark/domain/users/user.schema";
import { writeAuditEntries } from "../audit/write-audit-entries";
import type { Queryable } from "../database/database";
import type { RouteRequest } from "../http/router";
import { publishEvents } from "../realtime/publish-events";

/** Resolves to null for an unknown aircraft. An update that changes no value records and publishes nothing. */
export async function updateAircraft(
	transaction: Queryable,
	{ caller, params, body }: RouteRequest<"updateAircraft">,
	now: Date,
): Promise<Aircraft | null> {
	const aircraft = await transaction
		.selectFrom("aircraft")
		.select(["id", "registration", "type", "active"])
		.where("id", "=", params.id)
		.forNoKeyUpdate()
		.executeTakeFirst();
	if (!aircraft) return null;

	const { type = aircraft.type, active = aircraft.active } = body;
	const actions: AuditAction[] = [];
	if (type !== aircraft.type) actions.push("aircraft.updated");
	if (active !== aircraft.active) actions.push(active ? "aircraft.restored" : "aircraft.retired");
	if (actions.length === 0) return aircraft;

	await transaction.updateTable("aircraft").set({ type, active }).where("id", "=", aircraft.id).execute();
	await writeAuditEntries(
		transaction,
		actions.map((action) => ({ action, actorId: caller.id, entityId: aircraft.id, at: now })),
	);
	await publishEvents(transaction, [
		{
			event: { type: "aircraft.updated", data: { aircraftId: aircraft.id } },
			audience: { roles: STAFF_ROLES, userIds: await listCrewIds(transaction, aircraft.id) },
		},
	]);
	return { ...aircraft, type, active };
}

/** The contractors who can read a trip of the aircraft. */
async function listCrewIds(transaction: Queryable, aircraftId: string): Promise<string[]> {
	const assignments = await transaction
		.selectFrom("assignments")
		.innerJoin("trips", "trips.id", "assignments.tripId")
		.select("assignments.userId")
		.distinct()
		.where("trips.aircraftId", "=", aircraftId)
		.where("assignments.state", "<>", "withdrawn")
		.execute();
	return assignments.map(({ userId }) => userId);
}
