import { createHmac } from "node:crypto";
import { type RawBuilder, sql } from "kysely";
import type { Settings } from "../core/settings";

function computeHmac({ AUTH_SECRET }: Settings, text: string): string {
	return createHmac("sha256", AUTH_SECRET).update(text).digest("hex");
}

export function hashSignInCode(settings: Settings, email: string, code: string): string {
	return computeHmac(settings, `sign-in code:${email}:${code}`);
}

/** An SQL expression, so that a query can also find the account of a hash. Its key is derived from `AUTH_SECRET`. */
export function buildAddressHash(settings: Settings, email: string | RawBuilder<unknown>): RawBuilder<string> {
	const key = computeHmac(settings, "address key");
	return sql`encode(sha256(convert_to(${key}::text || ${email}::text, 'UTF8')), 'hex')`;
}
