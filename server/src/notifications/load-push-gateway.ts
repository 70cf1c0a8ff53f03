import { pathToFileURL } from "node:url";
import { StartupError } from "../core/settings";
import type { PushGateway, PushGatewayFactory } from "./push-gateway";

const GATEWAY_METHOD_NAMES = ["registerDevice", "unregister", "send"] as const;

/** Imports the operator's module. The returned factory rejects with `StartupError` unless it yields a `PushGateway`. */
export async function loadPushGatewayFactory(modulePath: string): Promise<PushGatewayFactory> {
	const gatewayModule = (await import(pathToFileURL(modulePath).href).catch((error: unknown) => {
		throw new StartupError(`PUSH_GATEWAY_MODULE cannot be imported: ${getFirstLine(error)}`);
	})) as { default?: unknown };
	if (typeof gatewayModule.default !== "function") {
		throw new StartupError("PUSH_GATEWAY_MODULE must name a module whose default export is a function");
	}
	const createGateway = gatewayModule.default as PushGatewayFactory;

	return async (dependencies) => {
		let gateway: Partial<PushGateway> | undefined;
		try {
			gateway = await createGateway(dependencies);
		} catch (error) {
			throw new StartupError(`PUSH_GATEWAY_MODULE failed to create its gateway: ${getFirstLine(error)}`);
		}
		const missingNames = GATEWAY_METHOD_NAMES.filter((name) => typeof gateway?.[name] !== "function");
		if (missingNames.length > 0) {
			throw new StartupError(
				`PUSH_GATEWAY_MODULE returned a gateway without these methods: ${missingNames.join(", ")}`,
			);
		}
		return gateway as PushGateway;
	};
}

function getFirstLine(error: unknown): string | undefined {
	return String(error).split("\n")[0];
}
