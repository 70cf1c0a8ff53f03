import { z } from "zod";
import { createPageSchema, createTextSchema, pageQuerySchema } from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { ROLES } from "../users/user.schema";
import { errorEntrySchema, MAX_ERROR_MESSAGE_LENGTH, serverInfoSchema } from "./diagnostics.schema";

export const diagnosticsRoutes = {
	checkHealth: {
		method: "GET",
		path: "/health",
		summary: "Respond with 204 when the database is reachable",
		access: "public",
	},
	getServerInfo: {
		method: "GET",
		path: "/server-info",
		summary: "Get the server's versions and whether a push gateway is configured",
		access: ROLES,
		response: serverInfoSchema,
	},
	listErrors: {
		method: "GET",
		path: "/errors",
		summary: "List recent errors, newest first",
		access: ["developer"],
		query: pageQuerySchema,
		response: createPageSchema(errorEntrySchema),
	},
	reportAppCrash: {
		method: "POST",
		path: "/errors",
		summary: "Record an app crash",
		access: ROLES,
		body: z.object({ message: createTextSchema(MAX_ERROR_MESSAGE_LENGTH) }),
	},
} as const satisfies Record<string, RouteDefinition>;
