import { parseOptions } from "./core/parse-options";
import { runEntryPoint } from "./core/run-entry-point";
import { parseDatabaseUrl } from "./core/settings";
import { migrateDatabase, provisionRoles } from "./database/migrations";
import { withOwnerConnection } from "./database/owner-connection";

runEntryPoint(async () => {
	const options = parseOptions({ "roles-only": { type: "boolean" } }, "npm run migrate [-- --roles-only]");
	const databaseUrl = parseDatabaseUrl(process.env);
	if (options["roles-only"]) {
		await withOwnerConnection(databaseUrl, provisionRoles);
		console.log("The database roles exist.");
		return;
	}
	const appliedNames = await migrateDatabase(databaseUrl);
	console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(", ")}.` : "The database is up to date.");
});
