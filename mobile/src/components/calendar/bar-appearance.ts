import type { ViewStyle } from "react-native";
import type { Colors } from "../../model/colors.model";
import type { DisplayStatus } from "../../model/display-status.model";
import { DISPLAY_STATUS_ICONS, getDisplayStatusColors } from "../trips/display-status-badge.component";

/** Drafts and offers are tentative, so they are tinted within a dashed border. Every other bar is solid. */
export function getBarAppearance(colors: Colors, status: DisplayStatus) {
	const { text, tint, solid, onSolid } = getDisplayStatusColors(colors, status);
	const isTentative = status === "draft" || status === "offered";
	const frameStyle: ViewStyle = isTentative
		? { backgroundColor: tint, borderColor: text, borderWidth: 1, borderStyle: "dashed" }
		: { backgroundColor: solid };
	return { icon: DISPLAY_STATUS_ICONS[status], color: isTentative ? text : onSolid, frameStyle };
}
