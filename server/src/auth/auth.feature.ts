import { CODE_REQUESTED_MESSAGE } from "@crewlark/domain/auth/auth.schema";
import { MINUTE_MS } from "@crewlark/domain/time/duration";
import type { Feature } from "../core/feature";
import { registerSweepJob } from "../core/sweep-job";
import { createUnauthorizedError } from "../database/database";
import { registerMailJob } from "../mail/mail-outbox";
import { createSession, endSession, pruneIdleSessions, rotateSession } from "./sessions";
import { createInvalidCodeError, pruneSignInAttempts, redeemSignInCode, requestSignInCode } from "./sign-in-codes";
import { signInMailJob } from "./sign-in-mail";
import { parseBearerToken, signTokens, verifyToken } from "./tokens";

export const registerAuth: Feature = ({ app, router, context }) => {
	const ipRateLimitOptions = {
		config: { rateLimit: { max: context.limits.signInRequestsPerIpPerMinute, timeWindow: MINUTE_MS } },
	};

	router.addRoute(
		"requestCode",
		async ({ body }) => {
			await requestSignInCode(context, body.email);
			return { message: CODE_REQUESTED_MESSAGE };
		},
		ipRateLimitOptions,
	);

	router.addRoute(
		"verifyCode",
		async ({ body }) => {
			const userId = await redeemSignInCode(context, body.email, body.code);
			const session = userId && (await createSession(context, userId, body.email));
			if (!session) throw createInvalidCodeError();
			return { ...(await signTokens(context, session.claims)), user: session.user };
		},
		ipRateLimitOptions,
	);

	router.addRoute("refreshSession", async ({ body }) => {
		const claims = await verifyToken(context, body.refreshToken, "refresh");
		const nextClaims = claims && (await rotateSession(context, claims));
		if (!nextClaims) throw createUnauthorizedError();
		return signTokens(context, nextClaims);
	});

	router.addRoute("signOut", async ({ body, headers }) => {
		// refreshToken has precedence: a sign-out made offline can arrive with the next user's bearer token.
		const claims = body.refreshToken
			? await verifyToken(context, body.refreshToken, "refresh")
			: await verifyToken(context, parseBearerToken(headers.authorization), "access");
		if (!claims) throw createUnauthorizedError();
		await endSession(context, claims.sessionId);
	});

	registerMailJob(app, context, signInMailJob);
	registerSweepJob(app, context, {
		intervalMs: context.limits.pruneIntervalMs,
		async processBatch() {
			await pruneSignInAttempts(context);
			await pruneIdleSessions(context);
			return false;
		},
	});
};
