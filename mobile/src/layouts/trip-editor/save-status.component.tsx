import { Banner } from "../../components/banner.component";
import { CommandStatus } from "../../components/states/command-status.component";
import { hasErrorCode } from "../../model/error.model";

interface SaveStatusProps {
	error: Error | null;
	/** True while a `StaleTripNotice` is on the screen. */
	isStale: boolean;
}

/** Says why a trip was not saved. An overlap is left to `OverlapWarning`. */
export function SaveStatus({ error, isStale }: SaveStatusProps) {
	if (isStale && hasErrorCode(error, "stale_version")) {
		return <Banner tone="error" message="Not saved. Reload the trip first." />;
	}
	return <CommandStatus error={hasErrorCode(error, "overlap_warning") ? null : error} />;
}
