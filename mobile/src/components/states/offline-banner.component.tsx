import { toLocalDate } from "@crewlark/domain/time/local-time";
import { formatDate, formatTime } from "@crewlark/domain/time/time-format";
import { View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "../../model/metrics.model";
import { useClock } from "../../store/clock.hooks";
import { useIsOffline, useIsConnectionDelayed, useSession } from "../../store/session/session.hooks";
import { Icon } from "../icon.component";
import { Text } from "../text.component";
import { createThemedStyles } from "../theme.hooks";

export function OfflineBanner() {
	const styles = useStyles();
	const isOffline = useIsOffline();
	const isConnectionDelayed = useIsConnectionDelayed();
	if (!isOffline && !isConnectionDelayed) return null;
	return (
		<View role="status" aria-live="polite" style={styles.banner}>
			<Icon name="cloud-offline-outline" size={18} color="warning" />
			<Text variant="secondary" weight="semibold" color="warning" align="center">
				{isOffline ? "Offline — showing saved data" : "Connecting — showing saved data"}
			</Text>
			<SavedTime />
		</View>
	);
}

function SavedTime() {
	const { timeZone, today } = useClock();
	const syncedAtMs = useStore(useSession().connectivity, (state) => state.syncedAtMs);
	if (syncedAtMs === null) return null;
	const date = toLocalDate(syncedAtMs, timeZone);
	const time = formatTime(syncedAtMs, timeZone);
	return (
		<Text variant="secondary" color="warning">
			{date === today ? `from ${time}` : `from ${formatDate(date)} ${time}`}
		</Text>
	);
}

const useStyles = createThemedStyles((colors) => ({
	banner: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		columnGap: 6,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
		backgroundColor: colors.warningSoft,
	},
}));
