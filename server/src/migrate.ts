import { runEntryPoint } from "./core/run-entry-point";
import { parseDatabaseUrl } from "./core/settings";
import { migrateDatabase } from "./database/migrations";

runEntryPoint(async () => {
	const appliedNames = await migrateDatabase(parseDatabaseUrl(process.env));
	console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(", ")}.` : "The database is up to date.");
});
