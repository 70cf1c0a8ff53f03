import { useIsOffline } from "../store/session/session.hooks";
import { Button, type ButtonProps } from "./button.component";
import { CommandStatus } from "./states/command-status.component";

interface CommandButtonProps extends Omit<ButtonProps, "loading"> {
	/** The state of the server command that `onPress` sends. */
	command: { isPending: boolean; error: Error | null };
}

/** A button that is disabled offline, below its `CommandStatus`. The parent sets the gap between them. */
export function CommandButton({ command, disabled, ...buttonProps }: CommandButtonProps) {
	const isOffline = useIsOffline();
	return (
		<>
			<CommandStatus error={command.error} />
			<Button loading={command.isPending} disabled={isOffline || disabled} {...buttonProps} />
		</>
	);
}
