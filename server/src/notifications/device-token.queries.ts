import { sql } from "kysely";
import type { Queryable } from "../database/database";
import type { PushDevice } from "./push-gateway";

export async function listPushDevices(system: Queryable, userId: string): Promise<PushDevice[]> {
	const { rows } =
		await sql<PushDevice>`select id, token, platform from device_tokens where user_id = ${userId}`.execute(system);
	return rows;
}
