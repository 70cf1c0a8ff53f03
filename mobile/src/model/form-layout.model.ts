import { SPACING } from "./metrics.model";

/** At normal text size, this fits a form's header, two fields and its footer. */
const MIN_FULL_LAYOUT_HEIGHT = 300;

/** Room for the hint or error below a field. */
const FIELD_BOTTOM_MARGIN = SPACING.xxl;
/** Room for the label above a field. */
const FIELD_TOP_MARGIN = SPACING.lg;

/** True when a pinned header and footer would leave too little of a form visible. */
export function isHeightCompact(display: { windowHeight: number; keyboardHeight: number; fontScale: number }): boolean {
	return display.windowHeight - display.keyboardHeight < MIN_FULL_LAYOUT_HEIGHT * display.fontScale;
}

/** The smallest scroll offset that shows `field`, or its top when it is taller than the viewport. */
export function computeFieldScrollOffset(field: { top: number; height: number }, viewportHeight: number): number {
	const bottomAlignedOffset = field.top + field.height + FIELD_BOTTOM_MARGIN - viewportHeight;
	return Math.max(Math.min(bottomAlignedOffset, field.top - FIELD_TOP_MARGIN), 0);
}
