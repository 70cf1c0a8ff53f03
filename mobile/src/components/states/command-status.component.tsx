import { UnconfirmedCommandError } from "../../services/api.service";
import { getErrorMessage } from "../../store/error-message";
import { useIsOffline } from "../../store/session/session.hooks";
import { Banner } from "../banner.component";

/** Placed beside a command's button: says why it is disabled offline, or why it failed. */
export function CommandStatus({ error }: { error?: Error | null }) {
	if (useIsOffline()) {
		const message =
			error instanceof UnconfirmedCommandError
				? `${error.message} Reconnect to find out.`
				: "You’re offline. Reconnect to make changes.";
		return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
	}
	return error && <Banner tone="error" message={getErrorMessage(error)} />;
}
