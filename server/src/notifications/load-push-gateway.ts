import { pathToFileURL } from "node:url";
import { StartupError } from "../core/settings";
import type { PushGatewayFactory } from "./push-gateway";

export async function loadPushGatewayFactory(modulePath: string): Promise<PushGatewayFactory> {
	const gatewayModule = (await import(pathToFileURL(modulePath).href).catch((error: unknown) => {
		throw new StartupError(`PUSH_GATEWAY_MODULE cannot be imported: ${String(error).split("\n")[0]}`);
	})) as { default?: unknown };
	if (typeof gatewayModule.default !== "function") {
		throw new StartupError("PUSH_GATEWAY_MODULE must name a module whose default export is a function");
	}
	return gatewayModule.default as PushGatewayFactory;
}
