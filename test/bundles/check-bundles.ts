import assert from "node:assert/strict";
import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { runExpo } from "../../dev/server/expo-process";

const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom|maildev)\//;

/** Asserts from the source maps under `outputDirectory` that no bundle contains development or test code. */
async function checkBundles(outputDirectory: string, expectedBundleCount: number, expectedSourcePrefix: string) {
	const directory = path.join(ROOT_DIRECTORY, outputDirectory);
	const mapPaths = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith(".map"));
	assert.equal(mapPaths.length, expectedBundleCount, `number of source maps in ${outputDirectory}`);

	for (const mapPath of mapPaths) {
		const { sources } = JSON.parse(await readFile(path.join(directory, mapPath), "utf8"));
		// Metro's paths start at the workspace root; esbuild's are relative to the output directory.
		const sourcePaths: string[] = sources.map((source) =>
			source.startsWith("/") ? source.slice(1) : path.posix.join(outputDirectory, source),
		);
		assert.ok(
			sourcePaths.some((source) => source.startsWith(expectedSourcePrefix)),
			`${mapPath} lists no source under ${expectedSourcePrefix}`,
		);
		assert.deepEqual(
			sourcePaths.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
			[],
		);

		const bundlePath = mapPath.replace(/\.map$/, "");
		const { size } = await stat(path.join(directory, bundlePath));
		console.log(
			`${outputDirectory}/${bundlePath}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`,
		);
	}
}

// The Hermes compiler does not run on every CPU architecture, so the bundles stay JavaScript.
await runExpo("mobile", ["export", "--platform", "ios", "--platform", "android", "--no-bytecode", "--source-maps"], {
	EXPO_PUBLIC_SERVER_URL: "https://crewlark.example.com",
});
await checkBundles("mobile/dist", 2, "mobile/src/");
await checkBundles("server/dist", 3, "server/src/");
