import type { ApplicationProviderProps } from "@ui-kitten/components";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from "../model/metrics.model";

function declareParameters(type: "number" | "string", names: string[]) {
	return Object.fromEntries(names.map((name) => [name, { type }]));
}

function declareOptions(names: string[], defaultName: string) {
	return Object.fromEntries(names.map((name) => [name, { default: name === defaultName }]));
}

const TEXT_MAPPING = {
	meta: {
		scope: "all",
		parameters: {
			...declareParameters("number", ["fontSize", "lineHeight"]),
			...declareParameters("string", ["fontFamily"]),
		},
		appearances: declareOptions(["default"], "default"),
		variantGroups: { category: declareOptions(Object.keys(TYPOGRAPHY), "body") },
		states: {},
	},
	appearances: { default: { mapping: {}, variantGroups: { category: TYPOGRAPHY } } },
};

const BUTTON_MAPPING = {
	meta: {
		scope: "all",
		parameters: {
			...declareParameters("number", [
				"minHeight",
				"paddingHorizontal",
				"paddingVertical",
				"gap",
				"borderRadius",
				"borderWidth",
				"opacity",
			]),
			...declareParameters("string", ["backgroundColor", "borderColor"]),
		},
		appearances: declareOptions(["filled", "outline", "ghost", "danger"], "filled"),
		variantGroups: { size: declareOptions(["medium", "small"], "medium") },
		states: Object.fromEntries(
			["hover", "focused", "active", "disabled"].map((state, priority) => [
				state,
				{ default: false, priority, scope: "all" },
			]),
		),
	},
	// The other appearances inherit from `filled`.
	appearances: {
		filled: {
			mapping: {
				gap: 6,
				paddingVertical: SPACING.sm,
				borderRadius: RADIUS.pill,
				borderWidth: 1,
				borderColor: "transparent",
				backgroundColor: "primary",
				state: {
					active: { backgroundColor: "primaryPressed" },
					disabled: { backgroundColor: "surfaceAlt", borderColor: "transparent" },
				},
			},
			variantGroups: {
				size: {
					medium: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg },
					small: { minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.xs, paddingHorizontal: SPACING.md },
				},
			},
		},
		outline: {
			mapping: {
				backgroundColor: "transparent",
				borderColor: "primary",
				state: {
					active: { backgroundColor: "primarySoft" },
					disabled: { backgroundColor: "transparent", borderColor: "divider" },
				},
			},
		},
		ghost: {
			mapping: {
				backgroundColor: "transparent",
				state: { active: { backgroundColor: "primarySoft" }, disabled: { backgroundColor: "transparent" } },
			},
		},
		danger: { mapping: { backgroundColor: "danger", state: { active: { backgroundColor: "danger", opacity: 0.8 } } } },
	},
};

const DIVIDER_MAPPING = {
	meta: {
		scope: "all",
		parameters: { ...declareParameters("number", ["height"]), ...declareParameters("string", ["backgroundColor"]) },
		appearances: declareOptions(["default"], "default"),
		variantGroups: {},
		states: {},
	},
	appearances: { default: { mapping: { height: 1, backgroundColor: "divider" } } },
};

/** An Eva mapping of only the components in use. Processing the stock mapping would add hundreds of milliseconds to each launch. */
export const KIT_MAPPING = {
	version: 1,
	strict: {},
	components: { Divider: DIVIDER_MAPPING, Text: TEXT_MAPPING, Button: BUTTON_MAPPING },
} as unknown as Extract<ApplicationProviderProps, { mapping: unknown }>["mapping"];
