import { createPageSchema, pageQuerySchema, searchTextSchema } from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { ROLES } from "../users/user.schema";
import { airportSchema } from "./airport.schema";

export const airportRoutes = {
	searchAirports: {
		method: "GET",
		path: "/airports",
		summary: "Search airports by code or name, exact code first",
		access: ROLES,
		query: pageQuerySchema.extend({ q: searchTextSchema }),
		response: createPageSchema(airportSchema),
	},
} as const satisfies Record<string, RouteDefinition>;
