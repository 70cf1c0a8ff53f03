import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { applyUserUpdate, checkNotDeleted, checkPositionChange } from "@crewlark/domain/users/account-rules";
import { hasOpenAssignments } from "../assignments/user-assignments";
import type { RouteRequest } from "../http/router";
import { requestSessionCheck } from "../realtime/publish-events";
import { type AccountCommand, endUserSessions } from "./account-command";
import { enqueueInvitation } from "./invitation-mail";
import { recordProfileChange } from "./record-user-change";
import { rethrowDuplicateEmail } from "./user-errors";

const EDITABLE_FIELDS = ["email", "name", "phone", "role", "crewType"] as const;

export async function updateUser(command: AccountCommand, input: RouteRequest<"updateUser">["body"]): Promise<void> {
	const { transaction, actorId, user, now } = command;
	assertAllowed(checkNotDeleted(user));

	const values = applyUserUpdate(user, input);
	if (EDITABLE_FIELDS.every((field) => values[field] === user[field])) return;

	assertAllowed(
		checkPositionChange(user, values, {
			hasOpenAssignments: await hasOpenAssignments(transaction, user.id, now),
			hasOtherActiveAdmin: await hasOtherActiveAdmin(command),
		}),
	);
	if (values.role !== user.role) await requestSessionCheck(transaction, user.id);
	if (values.email !== user.email) {
		await endUserSessions(transaction, user.id);
		// The first invitation went to the mistyped address.
		if (!user.lastSignInAt) await enqueueInvitation(transaction, user.id, now);
	}

	await transaction.updateTable("users").set(values).where("id", "=", user.id).execute().catch(rethrowDuplicateEmail);
	await recordProfileChange(transaction, { action: "user.updated", actorId, userId: user.id, at: now }, user.role);
}

async function hasOtherActiveAdmin({ transaction, user }: AccountCommand): Promise<boolean> {
	const otherAdmin = await transaction
		.selectFrom("users")
		.select("id")
		.where("role", "=", "admin")
		.where("active", "=", true)
		.where("id", "<>", user.id)
		.limit(1)
		.executeTakeFirst();
	return otherAdmin !== undefined;
}
