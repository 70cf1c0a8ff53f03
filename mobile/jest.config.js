// eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest loads this file as CommonJS.
const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Packages that publish untranspiled source, in addition to those that jest-expo lists. */
const TRANSFORMED_PACKAGES = ["@gorhom", "@shopify/flash-list", "@ui-kitten", "react-error-boundary"];

function createProject(platform) {
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		rootDir: __dirname,
		roots: ["<rootDir>/src", "<rootDir>/../test/native"],
		// Files named *.test.ts run under Vitest.
		testMatch: ["**/*.test.tsx"],
		resolver: "react-native-worklets/jest/resolver.js",
		transform: {
			"\\.[jt]sx?$": [
				"babel-jest",
				{ presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
			],
		},
		transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
			pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES.join("|")}|`),
		),
		setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
		setupFilesAfterEnv: ["<rootDir>/../test/native/support/set-up-jest.ts"],
	};
}

module.exports = { projects: ["ios", "android"].map(createProject), maxWorkers: 2, testTimeout: 180_000 };
