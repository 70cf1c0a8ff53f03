import { createPageSchema, idSchema, pageQuerySchema } from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { auditEntitySchema, auditEntrySchema } from "./audit.schema";

export const auditRoutes = {
	listAuditEntries: {
		method: "GET",
		path: "/audit",
		summary: "List audit entries, newest first",
		access: ["admin", "developer"],
		query: pageQuerySchema.extend({ entity: auditEntitySchema.optional(), actorId: idSchema.optional() }),
		response: createPageSchema(auditEntrySchema),
	},
} as const satisfies Record<string, RouteDefinition>;
