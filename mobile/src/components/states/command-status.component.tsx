import { getErrorMessage } from "../../store/error-message";
import { useIsOffline } from "../../store/session/session.hooks";
import { Banner } from "../banner.component";

/** Placed beside a command's button: says why it is disabled offline, or why it failed. */
export function CommandStatus({ error }: { error?: Error | null }) {
	if (useIsOffline()) {
		return <Banner tone="warning" icon="cloud-offline-outline" message="You’re offline. Reconnect to make changes." />;
	}
	return error && <Banner tone="error" message={getErrorMessage(error)} />;
}
