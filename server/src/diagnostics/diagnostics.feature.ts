import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { getTimeZoneDataVersion } from "@crewlark/domain/time/local-time";
import { sql } from "kysely";
import packageJson from "../../package.json" with { type: "json" };
import type { Feature } from "../core/feature";
import { registerSweepJob } from "../core/sweep-job";
import { buildErrorListQuery, insertErrorEntry, pruneErrorEntries } from "./error-entries";

export const registerDiagnostics: Feature = ({ app, router, context }) => {
	router.addRoute("checkHealth", async () => {
		await sql`select`.execute(context.database.system);
	});

	router.addRoute("getServerInfo", () => ({
		version: packageJson.version,
		timeZoneDataVersion: getTimeZoneDataVersion(),
		pushGatewayConfigured: context.pushGateway !== null,
	}));

	router.addRoute("listErrors", ({ caller, query }) =>
		context.database.readJsonAsUser(caller.id, buildErrorListQuery(query)),
	);

	router.addRoute("reportAppCrash", ({ body }) => insertErrorEntry(context, "app", body.message), {
		config: {
			rateLimit: {
				max: context.limits.crashReportsPerUserPerMinute,
				timeWindow: MINUTE_MS,
				keyGenerator: (request) => request.caller.id,
			},
		},
	});

	registerSweepJob(app, context, {
		intervalMs: context.limits.pruneIntervalMs,
		async processBatch() {
			await pruneErrorEntries(context);
			return false;
		},
	});
};
