import { z } from "zod";
import {
	createPageSchema,
	idParamsSchema,
	idSchema,
	instantSchema,
	pageQuerySchema,
	queryBooleanSchema,
	searchTextSchema,
} from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { tripReferenceSchema } from "../trips/trip-reference.schema";
import { STAFF_ROLES } from "../users/user.schema";
import { aircraftSchema, aircraftTypeSchema } from "./aircraft.schema";

export const aircraftRoutes = {
	listAircraft: {
		method: "GET",
		path: "/aircraft",
		summary: "List aircraft by registration",
		access: STAFF_ROLES,
		query: pageQuerySchema.extend({ q: searchTextSchema.optional(), active: queryBooleanSchema.optional() }),
		response: createPageSchema(aircraftSchema),
	},
	updateAircraft: {
		method: "PATCH",
		path: "/aircraft/:id",
		summary: "Correct an aircraft's type, or retire or restore it",
		access: ["admin"],
		params: idParamsSchema,
		body: z.object({ type: aircraftTypeSchema, active: z.boolean() }).partial(),
		response: aircraftSchema,
	},
	listAircraftConflicts: {
		method: "GET",
		path: "/aircraft/:id/conflicts",
		summary: "List the aircraft's trips that overlap an interval",
		access: ["admin"],
		params: idParamsSchema,
		query: pageQuerySchema.extend({ startAt: instantSchema, endAt: instantSchema, excludeTripId: idSchema.optional() }),
		response: createPageSchema(tripReferenceSchema),
	},
} as const satisfies Record<string, RouteDefinition>;
