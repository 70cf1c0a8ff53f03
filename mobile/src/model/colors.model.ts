const LIGHT_COLORS = {
	canvas: "#F7F9FC",
	surface: "#FFFFFF",
	surfaceAlt: "#EDF1F7",
	divider: "#E4E9F2",
	outline: "#77849F",
	text: "#222B45",
	textMuted: "#5A6785",
	primary: "#142169",
	primaryPressed: "#1C2C7B",
	onPrimary: "#FFFFFF",
	primarySoft: "#E6EBFB",
	brandPanel: "#142169",
	onBrand: "#FFFFFF",
	onBrandMuted: "#D2DBF8",
	accent: "#D69200",
	onAccent: "#101426",
	danger: "#B12048",
	onDanger: "#FFFFFF",
	dangerSoft: "#FDE8ED",
	errorText: "#8B0000",
	success: "#176D19",
	successSoft: "#E3F5E4",
	warning: "#835400",
	warningSoft: "#FFF1C2",
	trip: {
		draft: { text: "#4A5673", tint: "#EDF1F7", solid: "#5A6785", onSolid: "#FFFFFF" },
		published: { text: "#835400", tint: "#FFF1C2", solid: "#B87D00", onSolid: "#101426" },
		confirmed: { text: "#176D19", tint: "#E3F5E4", solid: "#197519", onSolid: "#FFFFFF" },
		in_progress: { text: "#0057C2", tint: "#E0EFFF", solid: "#0057C2", onSolid: "#FFFFFF" },
		completed: { text: "#6B2F70", tint: "#F3E7F4", solid: "#6B2F70", onSolid: "#FFFFFF" },
		cancelled: { text: "#B12048", tint: "#FDE8ED", solid: "#B12048", onSolid: "#FFFFFF" },
	},
	assignment: {
		offered: { text: "#835400", tint: "#FFF1C2", solid: "#B87D00", onSolid: "#101426" },
		accepted: { text: "#176D19", tint: "#E3F5E4", solid: "#197519", onSolid: "#FFFFFF" },
		declined: { text: "#B12048", tint: "#FDE8ED", solid: "#B12048", onSolid: "#FFFFFF" },
		withdrawn: { text: "#4A5673", tint: "#EDF1F7", solid: "#5A6785", onSolid: "#FFFFFF" },
	},
	scrim: "rgba(16, 20, 38, 0.55)",
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
	canvas: "#151A30",
	surface: "#222B45",
	surfaceAlt: "#2E3A59",
	divider: "#38456A",
	outline: "#8F9BB3",
	text: "#F7F9FC",
	textMuted: "#B4BFD6",
	primary: "#A7B7F1",
	primaryPressed: "#D2DBF8",
	onPrimary: "#081047",
	primarySoft: "#2A3670",
	brandPanel: "#1C2C7B",
	onBrand: "#FFFFFF",
	onBrandMuted: "#D2DBF8",
	accent: "#F2B93B",
	onAccent: "#101426",
	danger: "#FFA8B4",
	onDanger: "#3D0718",
	dangerSoft: "#4A2036",
	errorText: "#FFA8B4",
	success: "#7FDB94",
	successSoft: "#1A3D30",
	warning: "#FFC94D",
	warningSoft: "#44371A",
	trip: {
		draft: { text: "#C5CEE0", tint: "#2E3A59", solid: "#B4BFD6", onSolid: "#101426" },
		published: { text: "#FFC94D", tint: "#44371A", solid: "#F2B93B", onSolid: "#101426" },
		confirmed: { text: "#7FDB94", tint: "#1A3D30", solid: "#7FDB94", onSolid: "#101426" },
		in_progress: { text: "#94CBFF", tint: "#173A63", solid: "#94CBFF", onSolid: "#101426" },
		completed: { text: "#DDB5E3", tint: "#412F52", solid: "#DDB5E3", onSolid: "#101426" },
		cancelled: { text: "#FFA8B4", tint: "#4A2036", solid: "#FFA8B4", onSolid: "#101426" },
	},
	assignment: {
		offered: { text: "#FFC94D", tint: "#44371A", solid: "#F2B93B", onSolid: "#101426" },
		accepted: { text: "#7FDB94", tint: "#1A3D30", solid: "#7FDB94", onSolid: "#101426" },
		declined: { text: "#FFA8B4", tint: "#4A2036", solid: "#FFA8B4", onSolid: "#101426" },
		withdrawn: { text: "#C5CEE0", tint: "#2E3A59", solid: "#B4BFD6", onSolid: "#101426" },
	},
	scrim: "rgba(4, 6, 16, 0.7)",
};

/** Every text and background pair has a contrast ratio of at least 4.5:1. */
export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorScheme = keyof typeof COLORS_BY_SCHEME;
export type ColorName = Exclude<keyof Colors, "trip" | "assignment">;
export type StatusColors = Colors["trip"]["draft"];
