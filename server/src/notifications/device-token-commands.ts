import type { DeviceToken, DeviceTokenInput } from "@crewlark/domain/notifications/device-token.schema";
import { sql } from "kysely";
import type { Caller } from "../auth/caller";
import type { ServerContext } from "../core/server-context";
import { createUnauthorizedError } from "../database/database";

export function registerDeviceToken(
	{ database, clock }: ServerContext,
	caller: Caller,
	{ token, platform }: DeviceTokenInput,
): Promise<DeviceToken> {
	return database.runAsUser(caller.id, async (transaction) => {
		const { rows } = await sql<{ deviceToken: DeviceToken | null }>`
			select app.claim_device_token(${caller.sessionId}, ${token}, ${platform}, ${clock.now()}) as device_token
		`.execute(transaction);
		if (!rows[0]?.deviceToken) throw createUnauthorizedError();
		return rows[0].deviceToken;
	});
}

export async function deleteSessionDeviceToken({ database }: ServerContext, caller: Caller): Promise<void> {
	await database.runAsUser(caller.id, (transaction) =>
		transaction.deleteFrom("deviceTokens").where("sessionId", "=", caller.sessionId).execute(),
	);
}
