import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import type { Limits } from "@crewlark/server/core/limits";
import rootPackage from "../../package.json" with { type: "json" };
import { waitUntil } from "./wait-until";

const SOURCE_ENTRY_PATH = fileURLToPath(new URL("server-process-entry.ts", import.meta.url));
/** A release runs with the Node options of `npm start`, so that it is tested and measured as it is deployed. */
const RELEASE_ARGUMENTS = rootPackage.scripts.start.replace("exec node ", "").split(" ");
const START_TIMEOUT_MS = 60_000;

export interface ServerProcessOptions {
	/** The server's settings, as from `buildServerEnvironment`. `PORT` defaults to a free port. */
	environment: Record<string, string>;
	/** Applies only to a server that runs from source. */
	limits?: Partial<Limits>;
	/** The root of a release whose built server runs instead of the source. */
	releaseDirectory?: string;
	/** Runs the release with `npm start`. `pid` and `stop` then refer to npm. */
	useNpm?: boolean;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Starts the server in its own process on loopback, and resolves when it is listening. */
export async function startServerProcess({ environment, limits = {}, releaseDirectory, useNpm }: ServerProcessOptions) {
	const nodeArguments = releaseDirectory
		? RELEASE_ARGUMENTS
		: ["--import", "tsx", SOURCE_ENTRY_PATH, JSON.stringify(limits)];
	const child = spawn(useNpm ? "npm" : process.execPath, useNpm ? ["start"] : nodeArguments, {
		cwd: releaseDirectory,
		env: { ...process.env, NODE_PATH: "", HOST: "127.0.0.1", PORT: "0", ...environment },
		stdio: ["ignore", "pipe", "pipe"],
	});
	const exitCode: Promise<number | null> = once(child, "close").then(([code]) => code);

	let url: string | undefined;
	/** Standard error, and the log lines of level `error` or `fatal`. */
	const errorLines: string[] = [];
	createInterface(child.stderr).on("line", (line) => errorLines.push(line));
	createInterface(child.stdout).on("line", (line) => {
		url ??= /listening at (http:[^"]+)/.exec(line)?.[1];
		if (/^\{"level":[56]0/.test(line)) errorLines.push(line);
	});

	const isRunning = () => child.exitCode === null && child.signalCode === null;

	/** Sends `signal` and resolves to the exit code, which is null when the signal ended the process. */
	function stop(signal: NodeJS.Signals = "SIGTERM") {
		child.kill(signal);
		return exitCode;
	}

	try {
		await waitUntil(() => url ?? !isRunning(), "the server to listen", START_TIMEOUT_MS);
	} finally {
		if (!url) await stop("SIGKILL");
	}
	if (!url) throw new Error(`The server exited with code ${await exitCode}: ${errorLines.join("\n")}`);
	return { url, pid: child.pid, errorLines, isRunning, stop };
}
