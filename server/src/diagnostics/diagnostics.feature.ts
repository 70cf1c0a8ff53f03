import { getTimeZoneDataVersion } from "@crewlark/domain/time/local-time";
import { sql } from "kysely";
import packageJson from "../../package.json" with { type: "json" };
import type { Feature } from "../core/feature";

export const registerDiagnostics: Feature = ({ router, context }) => {
	router.addRoute("checkHealth", async () => {
		await sql`select`.execute(context.database.system);
	});

	router.addRoute("getServerInfo", () => ({
		version: packageJson.version,
		timeZoneDataVersion: getTimeZoneDataVersion(),
		pushGatewayConfigured: context.pushGateway !== null,
	}));
};
