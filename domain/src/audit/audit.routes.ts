import { createPageSchema, idSchema, pageQuerySchema } from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { STAFF_ROLES } from "../users/user.schema";
import { auditEntitySchema, auditEntrySchema } from "./audit.schema";

export const auditRoutes = {
	listAuditEntries: {
		method: "GET",
		path: "/audit",
		summary: "List audit entries, newest first",
		access: STAFF_ROLES,
		query: pageQuerySchema.extend({ entity: auditEntitySchema.optional(), actorId: idSchema.optional() }),
		response: createPageSchema(auditEntrySchema),
	},
} as const satisfies Record<string, RouteDefinition>;
