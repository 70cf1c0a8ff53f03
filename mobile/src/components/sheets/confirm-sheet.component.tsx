import type { ReactNode } from "react";
import { useIsOffline } from "../../store/session/session.hooks";
import { ButtonRow } from "../button-row.component";
import { Button } from "../button.component";
import { CommandStatus } from "../states/command-status.component";
import { Text } from "../text.component";
import { createSheet } from "./sheet-host.component";
import { Sheet } from "./sheet.component";

interface ConfirmSheetProps {
	title: string;
	/** States the consequence. */
	message: string;
	/** Both labels are verbs, such as "Cancel trip" and "Keep trip". */
	confirmLabel: string;
	cancelLabel: string;
	destructive?: boolean;
	/** The state of the server command that `onConfirm` sends. When set, confirming is disabled offline. */
	command?: { isPending: boolean; error: Error | null };
	children?: ReactNode;
	onConfirm: () => void;
	onClose: () => void;
}

export const ConfirmSheet = createSheet(function ConfirmSheet({
	title,
	message,
	confirmLabel,
	cancelLabel,
	destructive,
	command,
	children,
	onConfirm,
	onClose,
}: ConfirmSheetProps) {
	const isOffline = useIsOffline();
	return (
		<Sheet
			title={title}
			onClose={onClose}
			footer={
				<>
					{command && <CommandStatus error={command.error} />}
					<ButtonRow>
						<Button appearance="outline" label={cancelLabel} onPress={onClose} />
						<Button
							appearance={destructive ? "danger" : "filled"}
							label={confirmLabel}
							loading={command?.isPending}
							disabled={command && isOffline}
							onPress={onConfirm}
						/>
					</ButtonRow>
				</>
			}
		>
			<Text>{message}</Text>
			{children}
		</Sheet>
	);
});
