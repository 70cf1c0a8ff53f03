import { Text, View } from "react-native";
import type { BarSegment } from "../../model/calendar-lanes.model";
import { computeBarFrame, type GridMetrics, MAX_GRID_FONT_SCALE } from "../../model/calendar-metrics.model";
import { chooseBarLabel } from "../../model/calendar-trips.model";
import type { DisplayStatus } from "../../model/display-status.model";
import { FONT_FAMILY, RADIUS, TYPOGRAPHY } from "../../model/metrics.model";
import { Icon } from "../icon.component";
import { createThemedStyles, useColors } from "../theme.hooks";
import { getBarAppearance } from "./bar-appearance";

const RING_OFFSET = 3;

interface TripBarProps {
	segment: BarSegment;
	status: DisplayStatus;
	metrics: GridMetrics;
	selected?: boolean;
}

/** A bar with its status icon and label. The parent positions it with `computeBarFrame` and handles presses. */
export function TripBar({ segment, status, metrics, selected }: TripBarProps) {
	const styles = useStyles();
	const { icon, color, frameStyle } = getBarAppearance(useColors(), status);
	const { barHeight, barPadding, fontSize } = metrics;
	const label = chooseBarLabel(segment.trip, computeBarFrame(segment, metrics).maxLabelLength);
	// A month has hundreds of labels, so they use the native Text, without the kit's wrapper components.
	const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };
	const textStyle = [styles.label, { color, fontSize }];

	return (
		<View
			style={[
				styles.bar,
				frameStyle,
				{ height: barHeight, paddingLeft: barPadding, gap: barPadding },
				segment.continuesBefore && styles.openStart,
				segment.continuesAfter && styles.openEnd,
			]}
		>
			<Icon name={icon} size={fontSize} style={{ color }} />
			<Text {...textProps} style={[textStyle, status === "cancelled" && styles.cancelled]}>
				{label.code}
			</Text>
			{label.route !== null && (
				<Text {...textProps} style={[textStyle, styles.route]}>
					{label.route}
				</Text>
			)}
			{selected && <View style={styles.ring} />}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	bar: { flexDirection: "row", alignItems: "center", paddingRight: 1, borderRadius: RADIUS.tag },
	openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
	openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
	label: { ...TYPOGRAPHY.tag, flexShrink: 1 },
	route: { flex: 1, fontFamily: FONT_FAMILY.semibold },
	cancelled: { textDecorationLine: "line-through" },
	ring: {
		position: "absolute",
		top: -RING_OFFSET,
		right: -RING_OFFSET,
		bottom: -RING_OFFSET,
		left: -RING_OFFSET,
		borderWidth: 2,
		borderColor: colors.primary,
		borderRadius: RADIUS.tag + RING_OFFSET,
		pointerEvents: "none",
	},
}));
