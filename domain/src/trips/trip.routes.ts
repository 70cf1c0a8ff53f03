import { z } from "zod";
import {
	createPageSchema,
	dateSchema,
	idParamsSchema,
	idSchema,
	pageQuerySchema,
	queryBooleanSchema,
	searchTextSchema,
	versionSchema,
} from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { auditEntrySchema } from "../audit/audit.schema";
import { ROLES } from "../users/user.schema";
import { tripInputSchema } from "./trip-input.schema";
import { tripSchema, tripSnapshotSchema, tripStatusSchema, tripSummarySchema } from "./trip.schema";

const tripHistoryEntrySchema = auditEntrySchema.extend({
	/** Set for an edit of a published trip. */
	change: z.object({ before: tripSnapshotSchema, after: tripSnapshotSchema }).nullable(),
});
export type TripHistoryEntry = z.infer<typeof tripHistoryEntrySchema>;

const statusCommand = {
	method: "POST",
	access: ["admin"],
	params: idParamsSchema,
	body: z.object({ version: versionSchema }),
	response: tripSchema,
} as const;

export const tripRoutes = {
	listTrips: {
		method: "GET",
		path: "/trips",
		summary: "List the trips that the caller may read, by ascending start",
		access: ROLES,
		query: pageQuerySchema.extend({
			status: tripStatusSchema.optional(),
			from: dateSchema.optional(),
			to: dateSchema.optional(),
			q: searchTextSchema.optional(),
			attention: queryBooleanSchema.optional(),
			period: z
				.enum(["current", "past"])
				.optional()
				.describe("`current`: in progress or not yet ended. `past`: every other trip, by descending start."),
			userId: idSchema.optional().describe("Only trips on which this user has an offered or accepted assignment."),
		}),
		response: createPageSchema(tripSummarySchema),
	},
	listUpcomingTrips: {
		method: "GET",
		path: "/trips/upcoming",
		summary: "List current trips in full by ascending start, for the offline cache",
		access: ROLES,
		query: pageQuerySchema,
		response: createPageSchema(tripSchema),
	},
	listMyTrips: {
		method: "GET",
		path: "/me/trips",
		summary: "List the calling contractor's trips",
		access: ["contractor"],
		query: pageQuerySchema.extend({
			period: z
				.enum(["current", "past"])
				.default("current")
				.describe("`current`: Pending response and Upcoming, by ascending start. `past`: by descending start."),
		}),
		response: createPageSchema(tripSchema).extend({ totalCount: z.int() }),
	},
	countAttentionTrips: {
		method: "GET",
		path: "/trips/attention-count",
		summary: "Count the trips that need attention",
		access: ["admin", "developer"],
		response: z.object({ count: z.int() }),
	},
	reserveTripCode: {
		method: "POST",
		path: "/trips/next-code",
		summary: "Allocate an unused trip code for the editor",
		access: ["admin"],
		response: z.object({ code: z.string() }),
	},
	getTrip: {
		method: "GET",
		path: "/trips/:id",
		summary: "Get a trip",
		access: ROLES,
		params: idParamsSchema,
		response: tripSchema,
	},
	listTripHistory: {
		method: "GET",
		path: "/trips/:id/history",
		summary: "List a trip's edits, offers, responses and overrides, newest first",
		access: ["admin", "developer"],
		params: idParamsSchema,
		query: pageQuerySchema,
		response: createPageSchema(tripHistoryEntrySchema),
	},
	createTrip: {
		method: "POST",
		path: "/trips",
		summary: "Create a trip",
		access: ["admin"],
		body: tripInputSchema.extend({ publish: z.boolean().default(false) }),
		response: tripSchema,
		successStatus: 201,
	},
	updateTrip: {
		method: "PUT",
		path: "/trips/:id",
		summary: "Update a trip, and publish a draft when `publish` is set",
		access: ["admin"],
		params: idParamsSchema,
		body: tripInputSchema.extend({
			version: versionSchema,
			publish: z.boolean().default(false),
			overrideOverlap: z.boolean().default(false),
		}),
		response: tripSchema,
	},
	publishTrip: { ...statusCommand, path: "/trips/:id/publish", summary: "Publish a draft" },
	cancelTrip: {
		...statusCommand,
		path: "/trips/:id/cancel",
		summary: "Cancel a trip and withdraw its open assignments",
	},
	completeTrip: { ...statusCommand, path: "/trips/:id/complete", summary: "Complete a trip that is in progress" },
	acknowledgeTripChange: {
		...statusCommand,
		access: ["contractor"],
		path: "/trips/:id/acknowledge",
		summary: "Record that the caller has seen the trip at `version`",
	},
} as const satisfies Record<string, RouteDefinition>;
