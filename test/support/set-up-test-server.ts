import { afterAll, beforeAll, beforeEach } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./test-server";

/** Runs one test server for the enclosing Vitest suite. The returned object is populated in `beforeAll`. */
export function setUpTestServer(options: TestServerOptions = {}): TestServer {
	const server = {} as TestServer;
	beforeAll(async () => {
		Object.assign(server, await startTestServer(options));
	});
	beforeEach(({ onTestFailed }) => {
		if (options.now) server.clock.setTime(options.now);
		onTestFailed(() =>
			server
				.listLoggedErrors()
				.slice(-3)
				.forEach((entry) => console.error("Server error:", entry.stack ?? entry.msg)),
		);
	});
	afterAll(() => server.close());
	return server;
}
