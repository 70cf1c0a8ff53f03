import { type ApiRoutes, apiRoutes, type RouteName } from "@crewlark/domain/api/api";
import { ApiError, createForbiddenError, errorResponseSchema } from "@crewlark/domain/api/api-error";
import { parseInput } from "@crewlark/domain/api/parse-input";
import {
	getSuccessStatus,
	type ParsedRouteInput,
	type RouteDefinition,
	type RouteOutput,
} from "@crewlark/domain/api/route-definition";
import { MINUTE_MS } from "@crewlark/domain/time/duration";
import type { Role } from "@crewlark/domain/users/user.schema";
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, RouteShorthandOptions } from "fastify";
import { z } from "zod";
import { createAuthenticator } from "../auth/authenticate";
import type { Caller } from "../auth/caller";
import type { ServerContext } from "../core/server-context";
import { JsonText } from "../database/database";
import { createRateLimitError } from "./error-handler";

declare module "fastify" {
	interface FastifyRequest {
		/** Set on routes that require a session. */
		caller: Caller;
	}
}

export type RouteRequest<Name extends RouteName> = ParsedRouteInput<ApiRoutes[Name]> &
	(ApiRoutes[Name]["access"] extends "public" ? Pick<FastifyRequest, "headers"> : { caller: Caller });

type Output<Name extends RouteName> = RouteOutput<ApiRoutes[Name]>;

/** Makes a route that has `createsIfMissing` respond with 201. */
export class CreatedResult<Value> {
	constructor(readonly json: JsonText<Value>) {}
}

/** Null responds with 404. */
type HandlerResult<Name extends RouteName> = Output<Name> | JsonText<Output<Name>> | CreatedResult<Output<Name>> | null;

type RouteHandler<Name extends RouteName> = (
	request: RouteRequest<Name>,
) => Promise<HandlerResult<Name>> | HandlerResult<Name>;

export interface Router {
	/** Serves the route `name` of `apiRoutes`, which supplies its path, roles and schemas. */
	addRoute<Name extends RouteName>(
		name: Name,
		handleRequest: RouteHandler<Name>,
		options?: Pick<RouteShorthandOptions, "config">,
	): void;
	/** Creates an `onRequest` hook that checks the session, the caller's rate limit and `allowedRoles`. */
	createAccessHook(allowedRoles: readonly Role[]): (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
}

export function createRouter(app: FastifyInstance, context: ServerContext): Router {
	app.decorateRequest("caller");
	app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
		try {
			return { value: parseInput(schema, input ?? {}) };
		} catch (error) {
			return { error: error as ApiError };
		}
	});
	// Responses are checked against their schemas in tests, not on every request.
	app.setSerializerCompiler(() => (body: unknown) => (body instanceof JsonText ? body.text : JSON.stringify(body)));

	// Clients that always set Content-Type also set it on commands that have no body.
	const parseJson = app.getDefaultJsonParser("error", "error");
	app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
		void parseJson(request, body || "{}", done);
	});

	const authenticateRequest = createAuthenticator(context);
	const checkUserRateLimit = app.createRateLimit({
		max: context.limits.requestsPerUserPerMinute,
		timeWindow: MINUTE_MS,
		keyGenerator: (request) => request.caller.id,
	});

	const createAccessHook: Router["createAccessHook"] = (allowedRoles) => async (request, reply) => {
		request.caller = await authenticateRequest(request.headers.authorization);
		const rateLimit = await checkUserRateLimit(request);
		if (!rateLimit.isAllowed && rateLimit.isExceeded) {
			void reply.header("retry-after", rateLimit.ttlInSeconds);
			throw createRateLimitError();
		}
		if (!allowedRoles.includes(request.caller.role)) throw createForbiddenError();
	};

	return {
		createAccessHook,
		addRoute(name, handleRequest, options) {
			const route: RouteDefinition = apiRoutes[name];
			app.route({
				...options,
				method: route.method,
				url: route.path,
				schema: buildRouteSchema(name, route),
				onRequest: route.access === "public" ? [] : [createAccessHook(route.access)],
				handler: async (request, reply) => {
					const result = await handleRequest(request as unknown as RouteRequest<typeof name>);
					if (result === null) throw new ApiError("not_found", "This doesn’t exist or is not available to you.");
					// A phone's HTTP cache would otherwise keep one user's data on disk after they sign out.
					void reply.header("cache-control", "no-store");
					if (result instanceof CreatedResult) return reply.code(201).send(result.json);
					return reply.code(getSuccessStatus(route)).send(route.response ? result : undefined);
				},
			});
		},
	};
}

function buildRouteSchema(name: RouteName, route: RouteDefinition): FastifySchema {
	return {
		operationId: name,
		summary: route.summary,
		...(route.access !== "public" && { description: `Roles: ${route.access.join(", ")}`, security: [{ bearer: [] }] }),
		...(route.params && { params: route.params }),
		...(route.query && { querystring: route.query }),
		...(route.body && { body: route.body }),
		response: {
			[getSuccessStatus(route)]: route.response ?? z.null(),
			...(route.createsIfMissing && { 201: route.response }),
			default: errorResponseSchema,
		},
	};
}
