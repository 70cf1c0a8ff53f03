import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { Divider } from "@ui-kitten/components";
import { type ReactElement, useRef } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "../../model/metrics.model";
import type { PagedQuery } from "../../store/queries/paged-query.hooks";
import { Button } from "../button.component";
import { QueryView } from "../states/query-view.component";
import { useColors, useWindowLayout } from "../theme.hooks";
import { usePullToRefresh } from "./pull-to-refresh.hooks";

interface PagedListProps<Item> {
	query: PagedQuery<Item>;
	/** `cards` are spaced within gutters. `rows` span the width between dividers. */
	appearance: "cards" | "rows";
	/** Item components are recycled, so they must not hold state that belongs to one item. */
	renderItem: (item: Item, index: number) => ReactElement;
	/** Distinguishes items of different layouts, such as section headers. */
	getItemType?: (item: Item) => string;
	emptyState: ReactElement;
	header?: ReactElement;
}

/** A virtualised list with its loading, error and empty states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
	query,
	appearance,
	renderItem,
	getItemType,
	emptyState,
	header,
}: PagedListProps<Item>) {
	const { gutter } = useWindowLayout();
	const { bottom } = useSafeAreaInsets();
	const refreshControl = usePullToRefresh(query.refetch);
	const hasCards = appearance === "cards";
	const cellStyle = [styles.cell, hasCards && { paddingHorizontal: gutter, paddingTop: SPACING.md }];
	const listRef = useRef<FlashListRef<Item>>(null);

	function loadNextPageIfVisible(): void {
		// A hidden list measures every row as 0 high, so it would reach its end again after each page.
		if (listRef.current?.getWindowSize().height !== 0) query.loadNextPage();
	}

	return (
		<QueryView query={query} skeleton={appearance}>
			{(items) => (
				<FlashList
					ref={listRef}
					data={items}
					keyExtractor={(item) => item.id}
					getItemType={getItemType}
					renderItem={({ item, index }) => (
						<View style={cellStyle}>
							{renderItem(item, index)}
							{!hasCards && <Divider />}
						</View>
					)}
					ListHeaderComponent={header && <View style={cellStyle}>{header}</View>}
					ListEmptyComponent={emptyState}
					ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
					onEndReached={loadNextPageIfVisible}
					onEndReachedThreshold={1}
					// A live insertion above the viewport keeps the scroll position, except at the very top, where it must show.
					maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
					refreshControl={refreshControl}
					keyboardShouldPersistTaps="handled"
					keyboardDismissMode="on-drag"
					tabIndex={0}
					contentContainerStyle={{ paddingBottom: SPACING.lg + bottom }}
				/>
			)}
		</QueryView>
	);
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
	const colors = useColors();
	return (
		<View style={styles.footer}>
			{query.error ? (
				<Button appearance="ghost" label="Load more" onPress={query.loadNextPage} />
			) : (
				<ActivityIndicator aria-label="Loading more" color={colors.primary} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	cell: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
	footer: { padding: SPACING.lg },
});
