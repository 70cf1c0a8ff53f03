import { execFile } from "node:child_process";
import { cpSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const CHECKOUT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const RELEASE_PATHS = ["package.json", "package-lock.json", "server/package.json", "server/dist", "server/migrations"];

const runProgram = promisify(execFile);

/** Builds the server and copies it, with only its production dependencies, to a directory outside the checkout. */
export async function createRelease() {
	const directory = await mkdtemp(path.join(tmpdir(), "crewlark-release-"));
	await runProgram("npm", ["run", "build"], { cwd: CHECKOUT_DIRECTORY });
	for (const relativePath of [...RELEASE_PATHS, ...(await listProductionPackagePaths())]) {
		cpSync(path.join(CHECKOUT_DIRECTORY, relativePath), path.join(directory, relativePath), {
			recursive: true,
			// A nested production package is listed by itself.
			filter: (source) => path.basename(source) !== "node_modules",
		});
	}

	return {
		directory,
		/** Runs an npm script of the release. Resolves for every exit code. */
		async runScript(name: string, environment: Record<string, string>, ...options: string[]) {
			const {
				code = 0,
				stdout,
				stderr,
			} = await runProgram("npm", ["run", "--silent", name, "--", ...options], {
				cwd: directory,
				env: { ...process.env, NODE_PATH: "", PORT: "0", ...environment },
			}).catch((error) => error);
			return { exitCode: code, output: `${stdout}${stderr}`.trim() };
		},
		remove: () => rm(directory, { recursive: true }),
	};
}

async function listProductionPackagePaths(): Promise<string[]> {
	const { stdout } = await runProgram("npm", ["ls", "--omit=dev", "--workspace=server", "--all", "--parseable"], {
		cwd: CHECKOUT_DIRECTORY,
	});
	return stdout
		.trim()
		.split("\n")
		.map((packagePath) => path.relative(CHECKOUT_DIRECTORY, packagePath))
		.filter((packagePath) => packagePath.includes("node_modules") && !packagePath.includes("@crewlark"));
}
