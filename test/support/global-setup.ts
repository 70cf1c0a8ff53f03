import { createMigratedDatabase, TEMPLATE_VARIABLE } from "./test-database";

/** Migrates one template database for the run, and returns the teardown that drops it. */
export default async function createTemplateDatabase() {
	const template = await createMigratedDatabase();
	process.env[TEMPLATE_VARIABLE] = template.name;
	return () => template.drop();
}
