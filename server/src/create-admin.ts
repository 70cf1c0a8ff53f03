import { collectFieldErrors } from "@crewlark/domain/api/api-error";
import { emailSchema, userNameSchema } from "@crewlark/domain/users/user.schema";
import { z } from "zod";
import { systemClock } from "./core/clock";
import { parseOptions } from "./core/parse-options";
import { runEntryPoint } from "./core/run-entry-point";
import { parseDatabaseUrl, StartupError } from "./core/settings";
import { createDatabase } from "./database/database";
import { assertDatabaseMigrated } from "./database/migrations";
import { provisionAdmin } from "./users/provision-admin";

const USAGE = 'npm run admin:create -- --email ADDRESS --name "FULL NAME"';
const adminSchema = z.object({ email: emailSchema, name: userNameSchema });

runEntryPoint(async () => {
	const admin = adminSchema.safeParse(parseOptions({ email: { type: "string" }, name: { type: "string" } }, USAGE));
	if (!admin.success) {
		const problems = Object.entries(collectFieldErrors(admin.error)).map(([name, message]) => `--${name}: ${message}`);
		throw new StartupError(`${problems.join(" ")} Usage: ${USAGE}`);
	}
	const databaseUrl = parseDatabaseUrl(process.env);
	await assertDatabaseMigrated(databaseUrl);

	const database = createDatabase(databaseUrl, console);
	await provisionAdmin(database, admin.data, systemClock.now());
	await database.close();
	console.log(`${admin.data.email} is an active admin. Sign in to the app with that address.`);
});
