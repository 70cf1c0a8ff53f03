import type { z } from "zod";
import type { Role } from "../users/user.schema";

/** One HTTP route. The server, the OpenAPI document and the API client all derive from it. */
export interface RouteDefinition {
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	path: string;
	summary: string;
	/** The roles that may call the route, or `"public"` when it requires no session. */
	access: readonly Role[] | "public";
	params?: z.ZodType;
	query?: z.ZodType;
	body?: z.ZodType;
	/** Omitted when the route responds with 204. */
	response?: z.ZodType;
	/** Defaults to 200 when `response` is set, otherwise to 204. */
	successStatus?: 201;
	/** The route responds with 201 when it creates its result and with 200 when it finds it. */
	createsIfMissing?: true;
}

type RequestPart = "params" | "query" | "body";

/** The request as a client passes it, before parsing. */
export type RouteInput<Route extends RouteDefinition> = {
	[Part in RequestPart & keyof Route]: z.input<Route[Part]>;
};

/** The request as a handler receives it, after parsing. */
export type ParsedRouteInput<Route extends RouteDefinition> = {
	[Part in RequestPart & keyof Route]: z.output<Route[Part]>;
};

export type RouteOutput<Route extends RouteDefinition> = Route extends { response: z.ZodType }
	? z.output<Route["response"]>
	: void;

export function getSuccessStatus(route: RouteDefinition): number {
	return route.successStatus ?? (route.response ? 200 : 204);
}

/** Substitutes `params` for the `:name` segments of `route.path`. */
export function buildRoutePath(route: RouteDefinition, params: Record<string, string> = {}): string {
	return route.path.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(params[name] ?? ""));
}
