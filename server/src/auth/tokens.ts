import { webcrypto } from "node:crypto";
import type { SessionTokens } from "@crewlark/domain/auth/auth.schema";
import { MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";
import { errors, type JWTPayload, jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../core/server-context";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = "HS256";
const MAX_CACHED_TOKEN_COUNT = 20_000;

type TokenContext = Pick<ServerContext, "tokenKey" | "clock">;
type TokenAudience = "access" | "refresh";

export interface TokenClaims {
	sessionId: string;
	generation: number;
}

type VerifiedClaims = TokenClaims & JWTPayload;

export function importTokenKey(authSecret: string): Promise<webcrypto.CryptoKey> {
	return webcrypto.subtle.importKey("raw", Buffer.from(authSecret), { name: "HMAC", hash: "SHA-256" }, false, [
		"sign",
		"verify",
	]);
}

/** The refresh token depends only on `claims`, so a repeated refresh returns the same successor. */
export async function signTokens(
	{ tokenKey, clock }: TokenContext,
	{ sessionId, generation }: TokenClaims,
): Promise<SessionTokens> {
	const createToken = (audience: TokenAudience) =>
		new SignJWT({ sessionId, generation }).setProtectedHeader({ alg: ALGORITHM }).setAudience(audience);
	const expiresAt = new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS);
	return {
		accessToken: await createToken("access").setExpirationTime(expiresAt).sign(tokenKey),
		refreshToken: await createToken("refresh").sign(tokenKey),
	};
}

/** Resolves to null when `token` is malformed, forged, expired or issued for another `audience`. */
export async function verifyToken(
	{ tokenKey, clock }: TokenContext,
	token: string,
	audience: TokenAudience,
): Promise<VerifiedClaims | null> {
	try {
		const { payload } = await jwtVerify<TokenClaims>(token, tokenKey, {
			algorithms: [ALGORITHM],
			audience,
			currentDate: clock.now(),
		});
		return payload;
	} catch (error) {
		if (error instanceof errors.JOSEError) return null;
		throw error;
	}
}

/** Returns a `verifyToken` for access tokens that checks each token's signature once and its expiry on every call. */
export function createAccessTokenVerifier(context: TokenContext): (token: string) => Promise<TokenClaims | null> {
	const claimsByToken = new Map<string, VerifiedClaims>();
	return async (token) => {
		const cachedClaims = claimsByToken.get(token);
		if (cachedClaims?.exp && context.clock.now().getTime() < cachedClaims.exp * SECOND_MS) return cachedClaims;

		const claims = await verifyToken(context, token, "access");
		if (claimsByToken.size >= MAX_CACHED_TOKEN_COUNT) claimsByToken.clear();
		if (claims) claimsByToken.set(token, claims);
		return claims;
	};
}

export function parseBearerToken(authorizationHeader: string | undefined): string {
	return /^Bearer +(\S+)$/i.exec(authorizationHeader ?? "")?.[1] ?? "";
}
