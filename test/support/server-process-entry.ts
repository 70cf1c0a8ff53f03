import { runEntryPoint } from "@crewlark/server/core/run-entry-point";
import { startServer } from "@crewlark/server/start-server";

runEntryPoint(() => startServer(process.env, { limits: JSON.parse(process.argv[2]) }));
