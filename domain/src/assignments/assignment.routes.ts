import { z } from "zod";
import {
	createPageSchema,
	idParamsSchema,
	idSchema,
	pageQuerySchema,
	searchTextSchema,
	versionSchema,
} from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import { crewTypeSchema } from "../users/user.schema";
import { assignmentSchema, candidateSchema, declineReasonSchema, MAX_OFFERS_PER_REQUEST } from "./assignment.schema";

const adminCommand = { method: "POST", access: ["admin"], params: idParamsSchema } as const;

const offerCommand = {
	...adminCommand,
	body: z.object({
		userIds: z
			.array(idSchema)
			.min(1, "Choose at least one person.")
			.max(MAX_OFFERS_PER_REQUEST, `Offer to at most ${MAX_OFFERS_PER_REQUEST} people at once.`),
		overrideOverlap: z.boolean().default(false),
	}),
	response: createPageSchema(assignmentSchema),
	successStatus: 201,
} as const;

export const assignmentRoutes = {
	listCandidates: {
		method: "GET",
		path: "/trips/:id/candidates",
		summary: "List contractors for a seat: free people by name, then overlapping people by name",
		access: ["admin"],
		params: idParamsSchema,
		query: pageQuerySchema.extend({ crewType: crewTypeSchema, q: searchTextSchema.optional() }),
		response: createPageSchema(candidateSchema),
	},
	createOffers: { ...offerCommand, path: "/trips/:id/assignments", summary: "Offer seats on a published trip" },
	replaceAssignment: {
		...offerCommand,
		path: "/assignments/:id/replace",
		summary: "Withdraw an assignment and offer its seat in one transaction",
	},
	respondToAssignment: {
		method: "POST",
		path: "/assignments/:id/respond",
		summary: "Accept or decline the caller's assignment",
		access: ["contractor"],
		params: idParamsSchema,
		body: z.discriminatedUnion(
			"response",
			[
				z.object({ response: z.literal("accept"), tripVersion: versionSchema }),
				z.object({
					response: z.literal("decline"),
					tripVersion: versionSchema.optional(),
					reason: declineReasonSchema.nullish(),
				}),
			],
			"Choose accept or decline.",
		),
		response: assignmentSchema,
	},
	withdrawAssignment: {
		...adminCommand,
		path: "/assignments/:id/withdraw",
		summary: "Withdraw an offered or accepted assignment",
		response: assignmentSchema,
	},
	releaseOffers: {
		...adminCommand,
		path: "/trips/:id/release-offers",
		summary: "Withdraw the offers of every crew type whose seats are filled",
		response: createPageSchema(assignmentSchema),
	},
} as const satisfies Record<string, RouteDefinition>;
