import type { ReactNode } from "react";
import { hasErrorCode } from "../../model/error.model";
import { NetworkError } from "../../services/api.service";
import { getErrorMessage } from "../../store/error-message";
import type { QueryState } from "../../store/queries/paged-query.hooks";
import { Banner } from "../banner.component";
import { EmptyState } from "./empty-state.component";
import { Skeleton } from "./skeleton.component";

interface QueryViewProps<Data> {
	query: QueryState<Data>;
	skeleton?: "cards" | "rows";
	/** Shown for a 404. */
	notFoundState?: ReactNode;
	children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state while it has none. */
export function QueryView<Data>({
	query: { data, error, refetch },
	skeleton = "cards",
	notFoundState,
	children,
}: QueryViewProps<Data>) {
	const retryAction = { label: "Retry", onPress: () => void refetch() };

	if (data !== undefined) {
		// The offline banner already reports a NetworkError.
		const hasRefetchFailed = error !== null && !(error instanceof NetworkError);
		return (
			<>
				{hasRefetchFailed && (
					<Banner
						flush
						tone="warning"
						message="This couldn’t be updated and may be out of date."
						action={retryAction}
					/>
				)}
				{children(data)}
			</>
		);
	}
	if (!error) {
		return <Skeleton appearance={skeleton} />;
	}
	if (hasErrorCode(error, "forbidden")) {
		return (
			<EmptyState
				icon="lock-closed-outline"
				title="You don’t have access to this"
				description="Ask an admin if you need it."
			/>
		);
	}
	if (hasErrorCode(error, "not_found")) {
		return notFoundState ?? <EmptyState icon="help-circle-outline" title="This is no longer available" />;
	}
	return (
		<EmptyState
			icon="cloud-offline-outline"
			title="Couldn’t load this"
			description={getErrorMessage(error)}
			action={retryAction}
		/>
	);
}
