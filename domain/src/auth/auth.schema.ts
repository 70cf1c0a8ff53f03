import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_REQUESTED_MESSAGE = "If this account exists, a code was sent.";

export const signInCodeSchema = z
	.string("Enter the 6-digit code.")
	.overwrite((code) => code.replace(/[\s-]/g, ""))
	.regex(/^\d{6}$/, "Enter the 6-digit code.");

export const refreshTokenSchema = z.string().min(1).max(500);

export const sessionTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
