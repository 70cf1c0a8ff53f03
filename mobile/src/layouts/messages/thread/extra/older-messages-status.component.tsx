import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "../../../../components/button.component";
import { Text } from "../../../../components/text.component";
import { useColors } from "../../../../components/theme.hooks";
import { SPACING } from "../../../../model/metrics.model";
import type { OlderMessagesLoader } from "../../../../store/messages/message-history.hooks";
import { useIsOffline } from "../../../../store/session/session.hooks";

/** Shown above the oldest loaded message while the thread has earlier ones. */
export function OlderMessagesStatus({ status, loadPage }: OlderMessagesLoader) {
	const colors = useColors();
	const isOffline = useIsOffline();
	if (status === "complete") return null;
	if (isOffline) {
		return (
			<Text variant="secondary" color="textMuted" align="center" style={styles.status}>
				Earlier messages load when you’re back online.
			</Text>
		);
	}
	return (
		<View style={styles.status}>
			{status === "failed" ? (
				<Button appearance="ghost" label="Load earlier messages" onPress={loadPage} />
			) : (
				<ActivityIndicator aria-label="Loading earlier messages" color={colors.primary} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({ status: { padding: SPACING.lg } });
