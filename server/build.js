import { rm } from "node:fs/promises";
import { build } from "esbuild";
import packageJson from "./package.json" with { type: "json" };

const outputDirectory = "dist";

await rm(outputDirectory, { recursive: true, force: true });
await build({
	entryPoints: ["src/main.ts", "src/migrate.ts", "src/create-admin.ts"],
	outdir: outputDirectory,
	bundle: true,
	platform: "node",
	format: "esm",
	target: "node20",
	sourcemap: true,
	external: Object.keys(packageJson.dependencies),
	logLevel: "info",
});
