import { Button } from "../../../../components/button.component";
import { Text } from "../../../../components/text.component";
import { WrappingRow } from "../../../../components/wrapping-row.component";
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
	const button = isLocked ? (
		<Button appearance="outline" size="small" label="Message admin" onPress={onMessageAdmin} />
	) : (
		<Button appearance="outline" size="small" label="Decline" disabled={isOffline} onPress={onDecline} />
	);

	return (
		<WrappingRow trailing={button}>
			<Text variant="tag" weight="regular" color="textMuted">
				{prompt.hint}
			</Text>
			{isOffline && !isLocked && (
				<Text variant="tag" weight="regular" color="textMuted">
					You’re offline. Reconnect to decline.
				</Text>
			)}
		</WrappingRow>
	);
}
