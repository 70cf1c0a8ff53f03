import { listDaySegments, MINUTES_PER_DAY, type QuietWindow } from "@crewlark/domain/notifications/quiet-hours";
import { useState } from "react";
import { View } from "react-native";
import { useFontScale } from "../../../../components/font-scale.hooks";
import { Icon } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { computeDayBarTicks } from "../../../../model/day-bar.model";
import { SPACING, TYPOGRAPHY } from "../../../../model/metrics.model";

const MAX_LABEL_SCALE = 1.4;
const TICK_WIDTH = 38;
const MIN_WIDTH_FOR_ICON = 20;
const SEGMENT_APPEARANCES = {
	quiet: { label: "Held", icon: "moon", color: "onPrimary", minWidthForLabel: 60 },
	delivered: { label: "Delivered", icon: "sunny", color: "textMuted", minWidthForLabel: 90 },
} as const;

/** The 24 hours of a day, split into the periods in which alerts are held and delivered. */
export function DayBar({ quietWindow }: { quietWindow: QuietWindow }) {
	const styles = useStyles();
	const [barWidth, setBarWidth] = useState(0);
	const labelScale = Math.min(useFontScale(), MAX_LABEL_SCALE);
	const tickWidth = TICK_WIDTH * labelScale;
	const ticks = barWidth > 0 ? computeDayBarTicks(quietWindow, barWidth, tickWidth) : [];

	return (
		<View
			accessible
			role="img"
			aria-label={`Alerts are held from ${quietWindow.quietStart} to ${quietWindow.quietEnd}`}
			onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
			style={styles.container}
		>
			<View style={styles.bar}>
				{listDaySegments(quietWindow).map(({ startMinute, endMinute, isQuiet }) => {
					const { label, icon, color, minWidthForLabel } = SEGMENT_APPEARANCES[isQuiet ? "quiet" : "delivered"];
					const fraction = (endMinute - startMinute) / MINUTES_PER_DAY;
					const segmentWidth = fraction * barWidth;
					return (
						<View key={startMinute} style={[styles.segment, isQuiet && styles.quiet, { width: `${fraction * 100}%` }]}>
							{segmentWidth >= MIN_WIDTH_FOR_ICON && <Icon name={icon} size={13} color={color} />}
							{segmentWidth >= minWidthForLabel * labelScale && (
								<Text variant="tag" weight="semibold" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
									{label}
								</Text>
							)}
						</View>
					);
				})}
			</View>
			<View style={{ height: TYPOGRAPHY.tag.lineHeight * labelScale }}>
				{ticks.map(({ time, left, isBoundary }) => (
					<Text
						key={time}
						variant="tag"
						weight={isBoundary ? "bold" : "regular"}
						color={isBoundary ? "primary" : "textMuted"}
						align="center"
						maxFontSizeMultiplier={MAX_LABEL_SCALE}
						style={[styles.tick, { left, width: tickWidth }]}
					>
						{time}
					</Text>
				))}
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: { gap: SPACING.xs },
	bar: { minHeight: 24, flexDirection: "row", borderRadius: 6, overflow: "hidden", backgroundColor: colors.surfaceAlt },
	segment: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.xs },
	quiet: { backgroundColor: colors.primary },
	tick: { position: "absolute" },
}));
