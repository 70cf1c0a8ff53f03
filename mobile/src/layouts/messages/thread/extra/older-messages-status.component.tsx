import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "../../../../components/button.component";
import { Text } from "../../../../components/text.component";
import { useColors } from "../../../../components/theme.hooks";
import { SPACING, TOUCH_TARGET_SIZE } from "../../../../model/metrics.model";
import type { OlderMessagesLoader } from "../../../../store/messages/message-history.hooks";
import { useIsOffline } from "../../../../store/session/session.hooks";

/** Shown above the oldest loaded message while the thread has earlier ones. */
export function OlderMessagesStatus({ status, loadPage }: OlderMessagesLoader) {
	const colors = useColors();
	const isOffline = useIsOffline();
	if (status === "complete") return null;
	return (
		<View style={styles.container}>
			{isOffline && (
				<Text variant="secondary" color="textMuted" align="center">
					Earlier messages load when you’re back online.
				</Text>
			)}
			{!isOffline && status === "loading" && (
				<ActivityIndicator aria-label="Loading earlier messages" color={colors.primary} />
			)}
			{!isOffline && status !== "loading" && (
				<Button appearance="ghost" label="Load earlier messages" onPress={loadPage} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		minHeight: TOUCH_TARGET_SIZE + SPACING.sm,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACING.lg,
	},
});
