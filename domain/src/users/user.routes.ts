import { z } from "zod";
import {
	createPageSchema,
	idParamsSchema,
	pageQuerySchema,
	queryBooleanSchema,
	searchTextSchema,
} from "../api/common.schema";
import type { RouteDefinition } from "../api/route-definition";
import {
	crewTypeSchema,
	invitationInputSchema,
	profileInputSchema,
	ROLES,
	roleSchema,
	STAFF_ROLES,
	userSchema,
	userUpdateInputSchema,
} from "./user.schema";

const userCommand = { method: "POST", access: ["admin"], params: idParamsSchema, response: userSchema } as const;

export const userRoutes = {
	getProfile: { method: "GET", path: "/me", summary: "Get the caller's account", access: ROLES, response: userSchema },
	updateProfile: {
		method: "PATCH",
		path: "/me",
		summary: "Update the caller's name or phone",
		access: ["admin", "contractor"],
		body: profileInputSchema,
		response: userSchema,
	},
	requestDeletion: {
		method: "POST",
		path: "/me/deletion-request",
		summary: "Request deletion of the caller's account",
		access: ["admin", "contractor"],
	},
	cancelDeletionRequest: {
		method: "DELETE",
		path: "/me/deletion-request",
		summary: "Cancel the caller's deletion request",
		access: ["admin", "contractor"],
	},
	listUsers: {
		method: "GET",
		path: "/users",
		summary: "List users by name, without deleted accounts",
		access: STAFF_ROLES,
		query: pageQuerySchema.extend({
			q: searchTextSchema.optional(),
			role: roleSchema.optional(),
			crewType: crewTypeSchema.optional(),
			active: queryBooleanSchema.optional(),
			deletionRequested: queryBooleanSchema.optional(),
		}),
		response: createPageSchema(userSchema),
	},
	countDeletionRequests: {
		method: "GET",
		path: "/users/deletion-request-count",
		summary: "Count open deletion requests",
		access: ["admin"],
		response: z.object({ count: z.int() }),
	},
	getUser: {
		method: "GET",
		path: "/users/:id",
		summary: "Get a user",
		access: STAFF_ROLES,
		params: idParamsSchema,
		response: userSchema,
	},
	inviteUser: {
		method: "POST",
		path: "/users",
		summary: "Create a user and mail an invitation",
		access: ["admin"],
		body: invitationInputSchema,
		response: userSchema,
		successStatus: 201,
	},
	updateUser: {
		...userCommand,
		method: "PATCH",
		path: "/users/:id",
		summary: "Update a user",
		body: userUpdateInputSchema,
	},
	resendInvitation: { ...userCommand, path: "/users/:id/resend-invitation", summary: "Mail the invitation again" },
	deactivateUser: {
		...userCommand,
		path: "/users/:id/deactivate",
		summary: "Deactivate a user and withdraw their open offers",
		body: z.object({ withdrawAccepted: z.boolean().default(false) }),
	},
	reactivateUser: { ...userCommand, path: "/users/:id/reactivate", summary: "Reactivate a user" },
	completeDeletion: {
		...userCommand,
		path: "/users/:id/complete-deletion",
		summary: "Erase the personal data of a user who requested deletion",
	},
} as const satisfies Record<string, RouteDefinition>;
