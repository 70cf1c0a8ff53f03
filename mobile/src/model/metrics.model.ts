export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tag: 4, field: 8, card: 10, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_SHEET_WIDTH = 520;

export const MAX_FONT_SCALE = 2;
/** Headers and other pinned bars scale less than content, which they would otherwise crowd out. */
export const MAX_BAR_FONT_SCALE = 1.4;
/** Above this text scale, a phone stacks what it otherwise shows side by side. */
export const LARGE_FONT_SCALE = 1.25;

export const FONT_FAMILY = {
	regular: "OpenSans_400Regular",
	semibold: "OpenSans_600SemiBold",
	bold: "OpenSans_700Bold",
} as const;
export type FontWeight = keyof typeof FONT_FAMILY;

export const TYPOGRAPHY = {
	display: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILY.bold },
	title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILY.bold },
	heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILY.semibold },
	input: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILY.regular },
	body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILY.regular },
	secondary: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILY.regular },
	tag: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILY.bold },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

const TWO_PANE_MIN_WIDTH = 720;
const TWO_PANE_MIN_HEIGHT = 500;
const RAIL_MIN_WIDTH = 1000;

export interface WindowLayout {
	hasTwoPanes: boolean;
	hasRail: boolean;
	/** True for a phone in landscape. */
	isShort: boolean;
	gutter: number;
}

export function computeWindowLayout(width: number, height: number): WindowLayout {
	const isShort = height < TWO_PANE_MIN_HEIGHT;
	const hasTwoPanes = width >= TWO_PANE_MIN_WIDTH && !isShort;
	return {
		hasTwoPanes,
		hasRail: hasTwoPanes && width >= RAIL_MIN_WIDTH,
		isShort,
		gutter: hasTwoPanes ? SPACING.xl : SPACING.lg,
	};
}
