import { runEntryPoint } from "./core/run-entry-point";
import { startServer } from "./start-server";

runEntryPoint(() => startServer(process.env));
