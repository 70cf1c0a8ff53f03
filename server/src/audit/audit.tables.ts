import type { AuditAction, AuditEntity } from "@crewlark/domain/audit/audit.schema";
import type { GeneratedAlways } from "kysely";

export interface AuditTables {
	auditEntries: {
		id: GeneratedAlways<string>;
		seq: GeneratedAlways<number>;
		actorId: string | null;
		action: AuditAction;
		entity: GeneratedAlways<AuditEntity>;
		entityId: string;
		tripId: string | null;
		tripVersion: number | null;
		subjectUserId: string | null;
		at: Date;
	};
}
