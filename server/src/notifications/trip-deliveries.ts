import { type ChannelDelivery, summarizeDelivery } from "@crewlark/domain/notifications/delivery-status";
import type { AssignmentDelivery } from "@crewlark/domain/notifications/delivery.schema";
import { computeNextReminderAt } from "@crewlark/domain/notifications/reminder-rules";
import { type RawBuilder, sql } from "kysely";
import type { Database, Queryable } from "../database/database";

interface AssignmentDeliveryRecord extends Pick<AssignmentDelivery, "assignmentId" | "kind" | "isReminder"> {
	openedAt: string | null;
	deliveries: ChannelDelivery[];
	lastRemindedAt: string | null;
}

/** Resolves to null when the trip does not exist. */
export async function listTripDeliveries(
	database: Database,
	userId: string,
	tripId: string,
): Promise<AssignmentDelivery[] | null> {
	const json = await database.readJsonAsUser(userId, buildTripDeliveriesQuery(tripId));
	return json?.parse().map(toAssignmentDelivery) ?? null;
}

export async function findAssignmentDelivery(
	transaction: Queryable,
	{ id, tripId }: { id: string; tripId: string },
): Promise<AssignmentDelivery | null> {
	const { rows } = await sql<{ records: AssignmentDeliveryRecord[] }>`${buildTripDeliveriesQuery(tripId)}`.execute(
		transaction,
	);
	const record = rows[0]?.records.find(({ assignmentId }) => assignmentId === id);
	return record ? toAssignmentDelivery(record) : null;
}

function buildTripDeliveriesQuery(tripId: string): RawBuilder<AssignmentDeliveryRecord[]> {
	return sql`select app.list_trip_deliveries(id) as records from trips where id = ${tripId}`;
}

function toAssignmentDelivery({
	openedAt,
	deliveries,
	lastRemindedAt,
	...notice
}: AssignmentDeliveryRecord): AssignmentDelivery {
	return {
		...notice,
		delivery: summarizeDelivery(deliveries, openedAt),
		nextReminderAt: computeNextReminderAt(lastRemindedAt),
	};
}
