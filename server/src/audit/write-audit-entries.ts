import type { Insertable } from "kysely";
import type { Queryable } from "../database/database";
import type { AuditTables } from "./audit.tables";

export type NewAuditEntry = Insertable<AuditTables["auditEntries"]>;

/** In a request's transaction, row-level security requires each `actorId` to be the caller's id. */
export async function writeAuditEntries(transaction: Queryable, entries: NewAuditEntry[]): Promise<void> {
	if (entries.length > 0) {
		await transaction.insertInto("auditEntries").values(entries).execute();
	}
}
