import { userInfo } from "node:os";
import { z } from "zod";

const environmentSchema = z.object({
	DATABASE_URL: z
		.string("is required")
		.regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL")
		.transform(addDefaultDatabaseUser),
	SMTP_URL: z
		.string("is required")
		.pipe(z.url({ protocol: /^smtps?$/, hostname: /./, error: "must be an smtp:// or smtps:// URL" }))
		.refine(hasValidPercentEncoding, "must have a percent-encoded user and password"),
	MAIL_FROM: z
		.string("is required")
		.regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, 'must be an address or "Name <address>"'),
	AUTH_SECRET: z.string("is required").min(32, "must have at least 32 characters"),
	PORT: z.coerce.number("must be an integer from 0 to 65535").int().min(0).max(65535).default(3000),
	HOST: z.string().default("127.0.0.1"),
	PUBLIC_URL: z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" }).optional(),
	TRUST_PROXY: z
		.union(
			[
				z.stringbool({ truthy: ["true"], falsy: ["false"] }),
				z
					.string()
					.transform((list) => list.split(",").map((address) => address.trim()))
					.pipe(
						z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or CIDR ranges")),
					),
			],
			"must be true, false, or a comma-separated list of IP addresses or CIDR ranges",
		)
		.default(false),
	PUSH_GATEWAY_MODULE: z.string().optional(),
});

export type Settings = z.infer<typeof environmentSchema>;

/** A failure that the operator can correct. Entry points print `message` without a stack trace. */
export class StartupError extends Error {
	override readonly name = "StartupError";
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
	return parseEnvironment(environmentSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
	return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
	const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
	const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
	if (!result.success) {
		throw new StartupError(result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join("; "));
	}
	return result.data;
}

/** Defaults to the operating system's user, as psql does. `pg` reads `USER` instead, which containers leave unset. */
function addDefaultDatabaseUser(databaseUrl: string): string {
	if (/@|[?&]user=/.test(databaseUrl)) return databaseUrl;
	const query = new URLSearchParams({ user: process.env.PGUSER || userInfo().username });
	return `${databaseUrl}${databaseUrl.includes("?") ? "&" : "?"}${query.toString()}`;
}

function hasValidPercentEncoding(url: string): boolean {
	try {
		decodeURIComponent(url);
		return true;
	} catch {
		return false;
	}
}
