import type { User } from "@crewlark/domain/users/user.schema";
import { type RawBuilder, sql } from "kysely";
import type { Caller } from "../auth/caller";
import type { ServerContext } from "../core/server-context";
import type { Queryable } from "../database/database";
import type { RouteRequest } from "../http/router";
import { recordProfileChange, recordUserChange } from "./record-user-change";
import { selectUser } from "./user.queries";

export function updateProfile(
	{ database, clock }: ServerContext,
	{ caller, body }: RouteRequest<"updateProfile">,
): Promise<User> {
	const userId = caller.id;
	return database.runAsUser(userId, async (transaction) => {
		if (await executeChange(transaction, sql`app.update_profile(${JSON.stringify(body)})`)) {
			await recordProfileChange(
				transaction,
				{ action: "user.updated", actorId: userId, userId, at: clock.now() },
				caller.role,
			);
		}
		return (await selectUser(transaction, userId).executeTakeFirstOrThrow()).user;
	});
}

export function setDeletionRequest(
	{ database, clock }: ServerContext,
	{ id: userId }: Caller,
	{ isRequested }: { isRequested: boolean },
): Promise<void> {
	return database.runAsUser(userId, async (transaction) => {
		const now = clock.now();
		if (await executeChange(transaction, sql`app.set_deletion_request(${isRequested ? now : null})`)) {
			const action = isRequested ? "user.deletion_requested" : "user.deletion_request_cancelled";
			await recordUserChange(transaction, { action, actorId: userId, userId, at: now });
		}
	});
}

/** Resolves to whether `functionCall` changed the caller's row. */
async function executeChange(transaction: Queryable, functionCall: RawBuilder<boolean>): Promise<boolean> {
	const { isChanged } = await transaction.selectNoFrom(functionCall.as("isChanged")).executeTakeFirstOrThrow();
	return isChanged;
}
