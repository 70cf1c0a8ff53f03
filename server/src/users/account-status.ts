import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkDeactivation, checkDeletionCompletion, checkNotDeleted } from "@crewlark/domain/users/account-rules";
import { DELETED_USER_NAME } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import { publishUserTripEvents, withdrawUserAssignments } from "../assignments/user-assignments";
import { eraseNotificationData } from "../notifications/erase-notification-data";
import { type AccountCommand, endUserSessions } from "./account-command";
import { recordProfileChange, recordUserChange } from "./record-user-change";

export async function deactivateUser(
	command: AccountCommand,
	{ withdrawAccepted }: { withdrawAccepted: boolean },
): Promise<void> {
	const { actorId, user } = command;
	assertAllowed(checkDeactivation(user, actorId));
	await closeAccount(command, withdrawAccepted);
	if (user.active) await recordStatusChange(command, "user.deactivated");
}

export async function reactivateUser(command: AccountCommand): Promise<void> {
	const { transaction, user } = command;
	assertAllowed(checkNotDeleted(user));
	if (user.active) return;
	await transaction.updateTable("users").set({ active: true }).where("id", "=", user.id).execute();
	await recordStatusChange(command, "user.reactivated");
}

export async function completeDeletion(command: AccountCommand): Promise<void> {
	const { transaction, actorId, user, now } = command;
	if (user.deletedAt) return;
	assertAllowed(checkDeletionCompletion(user, actorId));
	await closeAccount(command, true);
	await sql`select app.erase_user(${user.id}, ${DELETED_USER_NAME}, ${now})`.execute(transaction);
	await eraseNotificationData(transaction, user.id);
	await recordProfileChange(transaction, { action: "user.deleted", actorId, userId: user.id, at: now }, user.role);
}

async function closeAccount(
	{ transaction, actorId, user, now }: AccountCommand,
	includeAccepted: boolean,
): Promise<void> {
	await endUserSessions(transaction, user.id);
	await transaction
		.updateTable("users")
		.set({ active: false })
		.where("id", "=", user.id)
		.where("active", "=", true)
		.execute();
	await withdrawUserAssignments(transaction, { actorId, userId: user.id, includeAccepted, now });
}

async function recordStatusChange(
	{ transaction, actorId, user, now }: AccountCommand,
	action: "user.deactivated" | "user.reactivated",
): Promise<void> {
	await recordUserChange(transaction, { action, actorId, userId: user.id, at: now });
	await publishUserTripEvents(transaction, user.id, now);
}
