/** The CSS property of the root element through which browser tests set the system text size. */
export const FONT_SCALE_PROPERTY = "--font-scale";
