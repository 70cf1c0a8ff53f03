import { parseArgs, type ParseArgsConfig } from "node:util";
import { StartupError } from "./settings";

/** Parses `process.argv`. Throws a `StartupError` that shows `usage` for an unknown or incomplete option. */
export function parseOptions<const Options extends ParseArgsConfig["options"]>(options: Options, usage: string) {
	try {
		return parseArgs({ options }).values;
	} catch (error) {
		throw new StartupError(`Usage: ${usage}`, { cause: error });
	}
}
