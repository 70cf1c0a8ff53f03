import { MAX_ERROR_MESSAGE_LENGTH } from "@crewlark/domain/diagnostics/diagnostics.schema";
import { type ErrorInfo, type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { queryKeys } from "../../store/queries/query-keys";
import { useApi, useIsOffline, useServices, useSession } from "../../store/session/session.hooks";
import type { ButtonProps } from "../button.component";
import { createThemedStyles } from "../theme.hooks";
import { EmptyState } from "./empty-state.component";

interface CrashBoundaryProps {
	/** Leaves the crashed screen. Without it, the action renders `children` again. */
	onGoBack?: () => void;
	children: ReactNode;
}

/** Replaces a crashed screen with a recovery action, and reports the crash to the recent-errors list. */
export function CrashBoundary({ onGoBack, children }: CrashBoundaryProps) {
	const api = useApi();
	const { device } = useServices();

	function reportCrash(error: unknown, { componentStack }: ErrorInfo): void {
		const componentNames = componentStack?.match(/(?<=^\s*(?:at|in) )\w+/gm)?.slice(0, 5) ?? [];
		const message = `${String(error)} in ${componentNames.join(" < ")}, app ${device.appVersion}`;
		// A report that cannot be sent is dropped: it must not cause a second error.
		api.reportAppCrash({ body: { message: message.slice(0, MAX_ERROR_MESSAGE_LENGTH) } }).catch(() => undefined);
	}

	return (
		<ErrorBoundary
			onError={reportCrash}
			fallbackRender={({ resetErrorBoundary }) => (
				<CrashFallback
					action={
						onGoBack ? { label: "Go back", onPress: onGoBack } : { label: "Try again", onPress: resetErrorBoundary }
					}
				/>
			)}
		>
			{children}
		</ErrorBoundary>
	);
}

function CrashFallback({ action }: { action: ButtonProps }) {
	const styles = useStyles();
	const { queryClient, refreshQueries } = useSession();
	const isOffline = useIsOffline();
	// The first render precedes the unmount of the crashed screen, so this includes that screen's queries.
	const [queriesActiveAtCrash] = useState(() => new Set(queryClient.getQueryCache().findAll({ type: "active" })));

	// A response that the screen cached may have caused the crash, and would repeat it. Offline, it cannot be replaced.
	useEffect(() => {
		if (isOffline) return;
		queryClient.removeQueries({ type: "inactive", predicate: (query) => queriesActiveAtCrash.has(query) });
		refreshQueries([queryKeys.all]);
	}, [isOffline, queriesActiveAtCrash, queryClient, refreshQueries]);

	return (
		<View style={styles.fallback}>
			<EmptyState
				icon="construct-outline"
				title="This screen stopped working"
				description="Everything that you saved is safe."
				action={action}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({ fallback: { flex: 1, backgroundColor: colors.canvas } }));
