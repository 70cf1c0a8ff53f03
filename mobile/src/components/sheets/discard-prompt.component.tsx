import { Banner } from "../banner.component";
import { ButtonRow } from "../button-row.component";
import { Button } from "../button.component";

export function DiscardPrompt({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
	return (
		<>
			<Banner tone="warning" message="Closing discards what you entered here." />
			<ButtonRow>
				<Button appearance="outline" label="Keep editing" onPress={onKeep} />
				<Button appearance="danger" label="Discard" onPress={onDiscard} />
			</ButtonRow>
		</>
	);
}
