import { ApiError } from "@crewlark/domain/api/api-error";
import type { User } from "@crewlark/domain/users/user.schema";
import type { ServerContext } from "../core/server-context";
import { isUniqueViolation } from "../database/database-errors";
import type { RouteRequest } from "../http/router";
import { enqueueInvitation } from "./invitation-mail";
import { recordUserChange } from "./record-user-change";
import { USER_JSON } from "./user.queries";

/** Rethrows `error`, as an error on the `email` field when it reports a duplicate address. */
export function rethrowDuplicateEmail(error: unknown): never {
	if (!isUniqueViolation(error, "users_email_key")) throw error;
	const message = "Another account already uses this e-mail address.";
	throw new ApiError("conflict", message, { email: message });
}

export function inviteUser(
	{ database, clock }: ServerContext,
	{ caller, body }: RouteRequest<"inviteUser">,
): Promise<User> {
	return database.runAsUser(caller.id, async (transaction) => {
		const now = clock.now();
		const { user } = await transaction
			.insertInto("users")
			.values({ ...body, crewType: body.role === "contractor" ? body.crewType : null, createdAt: now })
			.returning(USER_JSON.as("user"))
			.executeTakeFirstOrThrow()
			.catch(rethrowDuplicateEmail);
		await enqueueInvitation(transaction, user.id, now);
		await recordUserChange(transaction, { action: "user.invited", actorId: caller.id, userId: user.id, at: now });
		return user;
	});
}
