import { z } from "zod";
import type { RouteDefinition } from "../api/route-definition";
import { emailSchema, userSchema } from "../users/user.schema";
import { refreshTokenSchema, sessionTokensSchema, signInCodeSchema } from "./auth.schema";

const publicCommand = { method: "POST", access: "public" } as const;

export const authRoutes = {
	requestCode: {
		...publicCommand,
		path: "/auth/code",
		summary: "Mail a sign-in code; the response is the same for every address",
		body: z.object({ email: emailSchema }),
		response: z.object({ message: z.string() }),
	},
	verifyCode: {
		...publicCommand,
		path: "/auth/verify",
		summary: "Exchange a sign-in code for a session",
		body: z.object({ email: emailSchema, code: signInCodeSchema }),
		response: sessionTokensSchema.extend({ user: userSchema }),
	},
	refreshSession: {
		...publicCommand,
		path: "/auth/refresh",
		summary: "Rotate the session's tokens",
		body: z.object({ refreshToken: refreshTokenSchema }),
		response: sessionTokensSchema,
	},
	signOut: {
		...publicCommand,
		path: "/auth/signout",
		summary: "End the session of the bearer token or of `refreshToken`, and delete its device token",
		body: z.object({ refreshToken: refreshTokenSchema.optional() }),
	},
} as const satisfies Record<string, RouteDefinition>;
