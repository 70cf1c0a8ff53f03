import { sql } from "kysely";
import type { Queryable } from "../database/database";

/**
 * Deletes the notices, preferences and device tokens of `userId`. `transaction` must be an admin's.
 * Call it after the user is deactivated, so that no later statement creates a notice for them.
 */
export async function eraseNotificationData(transaction: Queryable, userId: string): Promise<void> {
	await sql`select app.erase_notification_data(${userId})`.execute(transaction);
}
