import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./support/chromium";

export default defineConfig({
	globalSetup: "./support/global-setup.ts",
	outputDir: "../../test-results",
	reporter: "list",
	fullyParallel: true,
	forbidOnly: true,
	workers: 2,
	timeout: 180_000,
	expect: { timeout: 30_000 },
	use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 30_000, screenshot: "only-on-failure" },
	projects: [
		{ name: "journeys", testMatch: "**/*.spec.ts" },
		{ name: "accessibility", testMatch: "screens/*.screens.ts" },
		{ name: "screenshots", testMatch: "screens/*.screens.ts" },
	],
});
