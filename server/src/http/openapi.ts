import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import packageJson from "../../package.json" with { type: "json" };
import type { Settings } from "../core/settings";

export async function registerOpenApi(app: FastifyInstance, settings: Settings): Promise<void> {
	await app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Crewlark", version: packageJson.version },
			servers: settings.PUBLIC_URL ? [{ url: settings.PUBLIC_URL }] : [],
			components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
		},
		transform: jsonSchemaTransform,
	});
	app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
