import { useState } from "react";
import { RefreshControl } from "react-native";
import { useColors } from "../theme.hooks";

/** Returns the `refreshControl` of a scroll view. Its spinner shows for a pull, not for a live update. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined) {
	const colors = useColors();
	const [isRefreshing, setIsRefreshing] = useState(false);
	if (!refetch) return undefined;
	return (
		<RefreshControl
			refreshing={isRefreshing}
			tintColor={colors.primary}
			colors={[colors.primary]}
			progressBackgroundColor={colors.surface}
			onRefresh={() => {
				setIsRefreshing(true);
				void refetch().finally(() => setIsRefreshing(false));
			}}
		/>
	);
}
