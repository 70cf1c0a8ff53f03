import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const PRODUCT_FILES = ["{domain,server,mobile}/**/*.{ts,tsx}"];

/** A directory of mobile/src imports only from the directories after it. */
const MOBILE_LAYERS = ["app", "navigation", "scenes", "layouts", "components", "store", "services", "model", "assets"];

const layerZones = MOBILE_LAYERS.slice(1).map((layer, index) => ({
	target: `./mobile/src/${layer}`,
	from: MOBILE_LAYERS.slice(0, index + 1).map((upperLayer) => `./mobile/src/${upperLayer}`),
}));

const workspaceZones = [
	{ target: "./domain", from: ["./server", "./mobile", "./dev", "./test"] },
	{ target: "./server", from: ["./mobile", "./dev", "./test"] },
	{ target: "./mobile", from: ["./server", "./dev", "./test"] },
];

export default defineConfig(
	globalIgnores(["**/dist", "**/.expo", "**/.cache", "**/test-results", "mobile/{android,ios}"]),
	js.configs.recommended,
	tseslint.configs.recommended,
	{
		files: ["**/*.{ts,tsx}"],
		ignores: TEST_FILES,
		extends: [tseslint.configs.recommendedTypeChecked],
		languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
		rules: {
			"@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
		},
	},
	{
		languageOptions: { globals: globals.node },
		rules: {
			eqeqeq: "error",
			"no-nested-ternary": "error",
			"@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
		},
	},
	{
		files: PRODUCT_FILES,
		ignores: TEST_FILES,
		plugins: { "import-x": importX },
		settings: {
			"import-x/extensions": [".ts", ".tsx"],
			"import-x/resolver-next": [createTypeScriptImportResolver()],
		},
		rules: {
			"import-x/no-cycle": ["error", { ignoreExternal: true }],
			"import-x/no-restricted-paths": [
				"error",
				{ basePath: import.meta.dirname, zones: [...workspaceZones, ...layerZones] },
			],
			"no-restricted-globals": ["error", { name: "__DEV__", message: "Pass dependencies in from an entry point." }],
			"no-restricted-properties": [
				"error",
				{ object: "Intl", property: "DateTimeFormat", message: "Use @crewlark/domain/time." },
			],
		},
	},
	{
		files: ["{mobile,dev}/**/*.{ts,tsx}"],
		ignores: [...TEST_FILES, "dev/server/**"],
		extends: [reactHooks.configs.flat.recommended],
	},
	{
		files: TEST_FILES,
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
);
