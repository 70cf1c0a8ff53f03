import { hasOpenAssignments } from "../assignments/user-assignments";
import { StartupError } from "../core/settings";
import type { Database } from "../database/database";
import { requestSessionCheck } from "../realtime/publish-events";
import { lockAccounts } from "./account-command";
import { recordUserChange } from "./record-user-change";

/** Creates an admin, or makes the account of `email` an active admin and clears its sign-in limits. */
export function provisionAdmin(
	database: Database,
	{ email, name }: { email: string; name: string },
	now: Date,
): Promise<void> {
	return database.system.transaction().execute(async (transaction) => {
		await lockAccounts(transaction);
		const values = { name, role: "admin", crewType: null, active: true } as const;
		const { id: userId } = await transaction
			.insertInto("users")
			.values({ ...values, email, createdAt: now })
			.onConflict((conflict) => conflict.column("email").doUpdateSet(values))
			.returning("id")
			.executeTakeFirstOrThrow();
		if (await hasOpenAssignments(transaction, userId, now)) {
			throw new StartupError(`${email} belongs to a contractor with open assignments. Pass another --email.`);
		}

		await transaction.deleteFrom("private.signInAttempts").where("userId", "=", userId).execute();
		// Requests made before the account existed have no user, and their address hash needs AUTH_SECRET.
		await transaction
			.updateTable("private.signInAttempts")
			.set({ requestTimes: [], consecutiveFailureCount: 0, lockedUntil: null })
			.where("userId", "is", null)
			.execute();
		await requestSessionCheck(transaction, userId);
		await recordUserChange(transaction, { action: "user.admin_provisioned", actorId: null, userId, at: now });
	});
}
