import { parseSettings } from "@crewlark/server/core/settings";
import { seedSampleFirm } from "../../../dev/server/sample-firm/seed-sample-firm";
import createTemplateDatabase from "../../support/global-setup";
import { createMigratedDatabase } from "../../support/test-database";
import { startTestMailbox } from "../../support/test-mailbox";
import { buildServerEnvironment } from "../../support/test-server";
import { APP_URL_VARIABLE, SAMPLE_FIRM_TEMPLATE_VARIABLE, TEST_NOW } from "./environment";
import { startWebApp } from "./web-app";

export default async function setUpBrowserTests() {
	const webApp = await startWebApp();
	process.env[APP_URL_VARIABLE] = webApp.url;

	const dropTemplateDatabase = await createTemplateDatabase();
	const sampleFirmDatabase = await createMigratedDatabase();
	const mailbox = await startTestMailbox();
	await seedSampleFirm(parseSettings(buildServerEnvironment(sampleFirmDatabase, mailbox)), new Date(TEST_NOW));
	await mailbox.close();
	process.env[SAMPLE_FIRM_TEMPLATE_VARIABLE] = sampleFirmDatabase.name;

	return () => Promise.all([webApp.close(), dropTemplateDatabase(), sampleFirmDatabase.drop()]);
}
