import { createValidationError } from "@crewlark/domain/api/api-error";
import { hasOpenAssignments } from "../assignments/user-assignments";
import type { RouteRequest } from "../http/router";
import { requestSessionCheck } from "../realtime/publish-events";
import { type AccountCommand, assertNotDeleted, endUserSessions } from "./account-command";
import { enqueueInvitation } from "./invitation-mail";
import { recordProfileChange } from "./record-user-change";
import { createFieldConflictError, rethrowDuplicateEmail } from "./user-errors";

const EDITABLE_FIELDS = ["email", "name", "phone", "role", "crewType"] as const;

export async function updateUser(command: AccountCommand, input: RouteRequest<"updateUser">["body"]): Promise<void> {
	const { transaction, actorId, user, now } = command;
	assertNotDeleted(user);

	const { email, name, phone, role, crewType } = { ...user, ...input };
	if (role === "contractor" && !crewType) throw createValidationError({ crewType: "Choose a crew type." });
	const values = { email, name, phone, role, crewType: role === "contractor" ? crewType : null };
	if (EDITABLE_FIELDS.every((field) => values[field] === user[field])) return;

	const isRoleChanged = role !== user.role;
	if (values.crewType !== user.crewType) await assertNoOpenAssignments(command, isRoleChanged ? "role" : "crewType");
	if (isRoleChanged) {
		await assertAnotherAdminExists(command);
		await requestSessionCheck(transaction, user.id);
	}
	if (email !== user.email) {
		await endUserSessions(transaction, user.id);
		// The first invitation went to the mistyped address.
		if (!user.lastSignInAt) await enqueueInvitation(transaction, user.id, now);
	}

	await transaction.updateTable("users").set(values).where("id", "=", user.id).execute().catch(rethrowDuplicateEmail);
	await recordProfileChange(transaction, { action: "user.updated", actorId, userId: user.id, at: now }, user.role);
}

async function assertNoOpenAssignments(
	{ transaction, user, now }: AccountCommand,
	field: "role" | "crewType",
): Promise<void> {
	if (await hasOpenAssignments(transaction, user.id, now)) {
		throw createFieldConflictError(field, `${user.name} has open offers or accepted trips. Withdraw those first.`);
	}
}

async function assertAnotherAdminExists({ transaction, user }: AccountCommand): Promise<void> {
	const otherAdmin = await transaction
		.selectFrom("users")
		.select("id")
		.where("role", "=", "admin")
		.where("active", "=", true)
		.where("id", "<>", user.id)
		.limit(1)
		.executeTakeFirst();
	if (!otherAdmin)
		throw createFieldConflictError("role", "You are the only active admin. Make someone else an admin first.");
}
