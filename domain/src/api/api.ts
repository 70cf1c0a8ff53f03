import { aircraftRoutes } from "../aircraft/aircraft.routes";
import { airportRoutes } from "../airports/airport.routes";
import { assignmentRoutes } from "../assignments/assignment.routes";
import { auditRoutes } from "../audit/audit.routes";
import { authRoutes } from "../auth/auth.routes";
import { diagnosticsRoutes } from "../diagnostics/diagnostics.routes";
import { messageRoutes } from "../messages/message.routes";
import { notificationRoutes } from "../notifications/notification.routes";
import { tripRoutes } from "../trips/trip.routes";
import { userRoutes } from "../users/user.routes";
import type { RouteDefinition, RouteInput, RouteOutput } from "./route-definition";

export const apiRoutes = {
	...authRoutes,
	...userRoutes,
	...airportRoutes,
	...aircraftRoutes,
	...tripRoutes,
	...assignmentRoutes,
	...messageRoutes,
	...notificationRoutes,
	...auditRoutes,
	...diagnosticsRoutes,
};

export type ApiRoutes = typeof apiRoutes;
export type RouteName = keyof ApiRoutes;

type ApiMethod<Route extends RouteDefinition> = keyof RouteInput<Route> extends never
	? () => Promise<RouteOutput<Route>>
	: (input: RouteInput<Route>) => Promise<RouteOutput<Route>>;

/** One method per route. A method rejects with `ApiError` when the server responds with an error. */
export type Api = { [Name in RouteName]: ApiMethod<ApiRoutes[Name]> };

export interface ApiRequest {
	name: RouteName;
	route: RouteDefinition;
	params?: Record<string, string>;
	query?: Record<string, string | number | boolean | undefined>;
	body?: unknown;
}

/** Builds an `Api` whose methods all delegate to `sendRequest`. */
export function createApi(sendRequest: (request: ApiRequest) => Promise<unknown>): Api {
	const methods = (Object.keys(apiRoutes) as RouteName[]).map((name) => [
		name,
		(input?: Pick<ApiRequest, "params" | "query" | "body">) => sendRequest({ ...input, name, route: apiRoutes[name] }),
	]);
	return Object.fromEntries(methods) as Api;
}
