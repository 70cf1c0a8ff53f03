import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

/** Runs the Expo CLI in the dev/ or mobile/ project, in offline mode and without telemetry. */
export function spawnExpo(
	project: "dev" | "mobile",
	args: string[],
	environment: NodeJS.ProcessEnv = {},
): ChildProcess {
	return spawn(process.execPath, [createRequire(import.meta.url).resolve("expo/bin/cli"), ...args], {
		cwd: fileURLToPath(new URL(`../../${project}`, import.meta.url)),
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
		stdio: ["ignore", "inherit", "inherit"],
	});
}

/** Rejects unless the command exits with status 0. */
export async function runExpo(...parameters: Parameters<typeof spawnExpo>): Promise<void> {
	const expo = spawnExpo(...parameters);
	await once(expo, "exit");
	if (expo.exitCode !== 0) throw new Error(`expo ${parameters[1].join(" ")} exited with status ${expo.exitCode}`);
}
