import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		// Files named *.test.tsx need React Native and run under Jest.
		include: ["{domain,server,mobile,dev,test}/**/*.test.ts"],
		globalSetup: "test/support/global-setup.ts",
		testTimeout: 60_000,
		hookTimeout: 120_000,
		expect: { requireAssertions: true, poll: { timeout: 15_000, interval: 25 } },
		// Each worker runs servers with their own pools, and PostgreSQL allows 100 connections by default.
		maxWorkers: 2,
	},
});
