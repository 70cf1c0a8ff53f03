import { SESSION_IDLE_TIMEOUT_MS } from "@crewlark/domain/auth/sign-in-rules";
import { type RawBuilder, sql } from "kysely";
import type { Queryable } from "../database/database";
import { prepareQuery } from "../database/prepared-statements";
import type { PushDevice } from "./push-gateway";

/** Omits the device of a session that has expired but is not yet deleted. */
export function buildPushDevicesQuery(userId: RawBuilder<unknown> | string, now: Date): RawBuilder<PushDevice> {
	return sql`
		select device.id, device.token, device.platform from device_tokens as device
		where device.user_id = ${userId}
			and (select last_used_at from private.sessions where id = device.session_id)
				>= ${new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS)}`;
}

export async function listPushDevices(system: Queryable, userId: string, now: Date): Promise<PushDevice[]> {
	const { rows } = await prepareQuery(buildPushDevicesQuery(userId, now)).execute(system);
	return rows;
}
