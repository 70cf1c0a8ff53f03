import { StyleSheet, View } from "react-native";
import { Button } from "../../../../components/button.component";
import { Text } from "../../../../components/text.component";
import { SPACING } from "../../../../model/metrics.model";
import type { ResponsePrompt } from "../../../../model/my-trips.model";
import { useIsOffline } from "../../../../store/session/session.hooks";

interface AcceptedResponsesProps {
	prompt: ResponsePrompt;
	onDecline: () => void;
	onMessageAdmin: () => void;
}

export function AcceptedResponses({ prompt, onDecline, onMessageAdmin }: AcceptedResponsesProps) {
	const isOffline = useIsOffline();
	const isLocked = prompt.kind === "locked";

	return (
		<View style={styles.row}>
			<View style={styles.hints}>
				<Text variant="tag" weight="regular" color="textMuted">
					{prompt.hint}
				</Text>
				{isOffline && !isLocked && (
					<Text variant="tag" weight="regular" color="textMuted">
						You’re offline. Reconnect to decline.
					</Text>
				)}
			</View>
			{isLocked ? (
				<Button appearance="outline" size="small" label="Message admin" onPress={onMessageAdmin} />
			) : (
				<Button appearance="outline" size="small" label="Decline" disabled={isOffline} onPress={onDecline} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
	hints: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
