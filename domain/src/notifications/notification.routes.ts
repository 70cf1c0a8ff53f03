import type { RouteDefinition } from "../api/route-definition";

export const notificationRoutes = {} as const satisfies Record<string, RouteDefinition>;
