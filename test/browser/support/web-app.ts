import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import { runExpo } from "../../../dev/server/expo-process";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../../dev/dist", import.meta.url));

/** Exports a production build of the app for the browser and serves it. `SKIP_EXPORT=1` reuses the previous build. */
export async function startWebApp() {
	if (!process.env.SKIP_EXPORT) {
		await runExpo("dev", ["export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY]);
	}
	const app = Fastify({ forceCloseConnections: true });
	await app.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
	return { url: await app.listen({ host: "127.0.0.1", port: 0 }), close: () => app.close() };
}
