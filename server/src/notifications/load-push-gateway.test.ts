import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { loadPushGatewayFactory } from "./load-push-gateway";

async function createGatewayFromSource(source) {
	const directory = await mkdtemp(path.join(tmpdir(), "crewlark-gateway-"));
	onTestFinished(() => rm(directory, { recursive: true }));
	const modulePath = path.join(directory, "gateway.mjs");
	await writeFile(modulePath, source);
	const createGateway = await loadPushGatewayFactory(modulePath);
	return createGateway({ tokensFor: async () => [] });
}

test.each([
	["throw new Error('missing key')", "PUSH_GATEWAY_MODULE cannot be imported: Error: missing key"],
	["export default {}", "PUSH_GATEWAY_MODULE must name a module whose default export is a function"],
	[
		"export default () => { throw new Error('bad key') }",
		"PUSH_GATEWAY_MODULE failed to create its gateway: Error: bad key",
	],
	["export default () => {}", "without these methods: registerDevice, unregister, send"],
	["export default () => ({ send() {}, registerDevice() {} })", "without these methods: unregister"],
])("the module `%s` stops start-up", async (source, message) => {
	await expect(createGatewayFromSource(source)).rejects.toThrow(message);
});
