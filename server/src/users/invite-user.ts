import { assertAllowed } from "@crewlark/domain/trips/rule-violation";
import { checkInvitationResend } from "@crewlark/domain/users/account-rules";
import type { User } from "@crewlark/domain/users/user.schema";
import type { ServerContext } from "../core/server-context";
import type { RouteRequest } from "../http/router";
import type { AccountCommand } from "./account-command";
import { enqueueInvitation } from "./invitation-mail";
import { recordUserChange } from "./record-user-change";
import { rethrowDuplicateEmail } from "./user-errors";
import { USER_JSON } from "./user.queries";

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

export async function resendInvitation({ transaction, actorId, user, now }: AccountCommand): Promise<void> {
	assertAllowed(checkInvitationResend(user));
	await enqueueInvitation(transaction, user.id, now);
	await recordUserChange(transaction, { action: "user.invitation_resent", actorId, userId: user.id, at: now });
}
