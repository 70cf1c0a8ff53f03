import type { RouteDefinition } from "../api/route-definition";

export const messageRoutes = {} as const satisfies Record<string, RouteDefinition>;
