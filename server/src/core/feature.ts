import type { FastifyInstance } from "fastify";
import type { Router } from "../http/router";
import type { ServerContext } from "./server-context";

/** Registers one feature's routes, frame handlers, NOTIFY subscriptions and jobs. */
export type Feature = (server: {
	app: FastifyInstance;
	router: Router;
	context: ServerContext;
}) => Promise<void> | void;
