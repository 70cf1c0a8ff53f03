import { diffTrips } from "@crewlark/domain/trips/trip-change";
import { summarizeChanges } from "@crewlark/domain/trips/trip-change-wording";
import { STALE_VERSION_MESSAGE, type Trip } from "@crewlark/domain/trips/trip.schema";
import { useEffect } from "react";
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from "react-native";
import { Button } from "../../components/button.component";
import { MaxFontScaleContext } from "../../components/font-scale.hooks";
import { Text } from "../../components/text.component";
import { createThemedStyles, useWindowLayout } from "../../components/theme.hooks";
import { MAX_BAR_FONT_SCALE, SPACING } from "../../model/metrics.model";

interface StaleTripNoticeProps {
	baseTrip: Trip;
	latestTrip: Trip;
	onReload: () => void;
	style?: StyleProp<ViewStyle>;
}

/** Says who saved `latestTrip`, and how it differs from the version that is being edited. */
export function StaleTripNotice({ baseTrip, latestTrip, onReload, style }: StaleTripNoticeProps) {
	const styles = useStyles();
	const { gutter } = useWindowLayout();
	const wasPublished = baseTrip.status === "draft" && latestTrip.status !== "draft";
	const description = [
		`${wasPublished ? "Published" : "Saved"} by ${latestTrip.updatedByName}`,
		summarizeChanges(diffTrips(baseTrip, latestTrip)),
	]
		.filter(Boolean)
		.join(". ");
	useEffect(
		() => AccessibilityInfo.announceForAccessibility(`${STALE_VERSION_MESSAGE}. ${description}`),
		[description],
	);

	return (
		<View role="alert" style={[styles.notice, { paddingHorizontal: gutter }, style]}>
			<MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
				<View style={styles.text}>
					<Text weight="bold" color="warning">
						{STALE_VERSION_MESSAGE}
					</Text>
					<Text variant="secondary" color="warning" numberOfLines={4}>
						{`${description}.`}
					</Text>
				</View>
				<Button appearance="outline" size="small" label="Reload" onPress={onReload} />
			</MaxFontScaleContext>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	notice: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.md,
		backgroundColor: colors.warningSoft,
	},
	text: { flex: 1 },
}));
