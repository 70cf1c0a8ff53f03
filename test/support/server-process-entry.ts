import { runEntryPoint } from "@crewlark/server/core/run-entry-point";
import { startServer } from "@crewlark/server/start-server";
import { TEST_POOL_SIZES } from "./test-database";

runEntryPoint(() => startServer(process.env, { limits: { ...TEST_POOL_SIZES, ...JSON.parse(process.argv[2]) } }));
