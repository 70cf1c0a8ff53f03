import { test as baseTest, type BrowserContextOptions, expect } from "@playwright/test";
import type { PersonName } from "../../../dev/server/sample-firm/people";
import { startTestServer, type TestServer, type TestServerOptions } from "../../support/test-server";
import { createTestSession, type TestUser } from "../../support/test-user";
import { APP_URL_VARIABLE, SAMPLE_FIRM_TEMPLATE_VARIABLE, TEST_NOW } from "./environment";
import { type AppInstance, openAppInstance } from "./open-app";

export interface Fixtures {
	/** Starts the server on a copy of the sample firm instead of an empty database. */
	hasSampleFirm: boolean;
	serverOptions: TestServerOptions;
	/** A real server with a database of its own. */
	server: TestServer;
	openApp: (user: { id: string } | null, contextOptions?: BrowserContextOptions) => Promise<AppInstance>;
	getSampleUser: (name: PersonName) => Promise<TestUser>;
}

export const test = baseTest.extend<Fixtures>({
	hasSampleFirm: [false, { option: true }],
	serverOptions: [{}, { option: true }],

	async server({ hasSampleFirm, serverOptions }, use) {
		const templateName = hasSampleFirm ? process.env[SAMPLE_FIRM_TEMPLATE_VARIABLE] : undefined;
		const server = await startTestServer({ now: TEST_NOW, templateName, ...serverOptions });
		await use(server);
		await server.close();
	},

	async openApp({ browser, server }, use) {
		const instances: AppInstance[] = [];
		await use(async (user, contextOptions) => {
			const instance = await openAppInstance(
				{ browser, appUrl: process.env[APP_URL_VARIABLE], server },
				user,
				contextOptions,
			);
			instances.push(instance);
			return instance;
		});
		await Promise.all(instances.map((instance) => instance.close()));
		expect(instances.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
	},

	async getSampleUser({ server }, use) {
		await use(async (name) => {
			const [user] = await server.database.query(
				'select id, name, email, role, crew_type as "crewType" from users where name = $1',
				[name],
			);
			return { ...user, ...(await createTestSession(server, user.id)) };
		});
	},
});

export { expect };
