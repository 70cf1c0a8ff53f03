import { systemClock } from "./core/clock";
import { runEntryPoint } from "./core/run-entry-point";
import { parseSettings, StartupError } from "./core/settings";
import { createServer } from "./create-server";
import { loadPushGatewayFactory } from "./notifications/load-push-gateway";

runEntryPoint(async () => {
	const settings = parseSettings(process.env);
	const createPushGateway = settings.PUSH_GATEWAY_MODULE
		? await loadPushGatewayFactory(settings.PUSH_GATEWAY_MODULE)
		: undefined;
	const { app } = await createServer({ settings, clock: systemClock, createPushGateway });

	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.once(signal, () => void app.close().then(() => process.exit(0)));
	}
	await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: unknown) => {
		throw new StartupError(`Cannot listen on HOST=${settings.HOST} PORT=${settings.PORT}: ${String(error)}`);
	});
});
