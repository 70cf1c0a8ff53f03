import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { SPACING } from "../../model/metrics.model";
import { Icon } from "../icon.component";
import { useColors } from "../theme.hooks";

const ICON_SIZE = 22;
const ENDPOINT_RADIUS = 4;

/** A dotted flight path with an aircraft at its apex, for a `brandPanel` background. */
export const RouteArc = memo(function RouteArc({ width, height }: { width: number; height: number }) {
	const colors = useColors();
	const endpointY = height - ENDPOINT_RADIUS;
	// A quadratic curve's apex is midway between its endpoints and its control point.
	const controlY = ICON_SIZE - endpointY;
	return (
		<View aria-hidden style={styles.container}>
			<Svg width={width} height={height}>
				<Path
					d={`M${ENDPOINT_RADIUS} ${endpointY} Q${width / 2} ${controlY} ${width - ENDPOINT_RADIUS} ${endpointY}`}
					fill="none"
					stroke={colors.accent}
					strokeWidth={2}
					strokeLinecap="round"
					strokeDasharray="0.1 7"
				/>
				<Circle cx={ENDPOINT_RADIUS} cy={endpointY} r={ENDPOINT_RADIUS} fill={colors.accent} />
				<Circle cx={width - ENDPOINT_RADIUS} cy={endpointY} r={ENDPOINT_RADIUS} fill={colors.accent} />
			</Svg>
			<Icon
				name="airplane"
				size={ICON_SIZE}
				color="onBrand"
				style={[styles.aircraft, { backgroundColor: colors.brandPanel }]}
			/>
		</View>
	);
});

const styles = StyleSheet.create({
	container: { alignItems: "center" },
	aircraft: { position: "absolute", top: 0, lineHeight: ICON_SIZE, paddingHorizontal: SPACING.xs },
});
