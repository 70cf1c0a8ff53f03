import { SESSION_IDLE_TIMEOUT_MS } from "@crewlark/domain/auth/sign-in-rules";
import { type RawBuilder, sql } from "kysely";
import type { Clock } from "../core/clock";
import { createBatchLoader } from "../database/batch-loader";
import type { Queryable } from "../database/database";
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
	const { rows } = await buildPushDevicesQuery(userId, now).execute(system);
	return rows;
}

/** Returns a `listPushDevices` that serves a batch of pushes with one query. */
export function createPushDeviceLoader(system: Queryable, clock: Clock): (userId: string) => Promise<PushDevice[]> {
	const loadDevices = createBatchLoader(async (userIds) => {
		const { rows } = await sql<{ userId: string; devices: PushDevice[] | null }>`
			select recipient.user_id,
				(select json_agg(devices) from (${buildPushDevicesQuery(sql`recipient.user_id`, clock.now())}) as devices) as devices
			from unnest((select ${userIds}::uuid[])) as recipient (user_id)`.execute(system);
		return new Map(rows.map(({ userId, devices }) => [userId, devices]));
	});
	return async (userId) => (await loadDevices(userId)) ?? [];
}
