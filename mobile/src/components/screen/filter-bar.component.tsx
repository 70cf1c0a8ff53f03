import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { SearchField, type SearchFieldProps } from "../fields/search-field.component";
import { useWindowLayout } from "../theme.hooks";

interface FilterBarProps {
	search: Omit<SearchFieldProps, "style">;
	/** An `IconButton` beside the search field. */
	searchAction?: ReactNode;
	/** A `ChipBar`. */
	children: ReactNode;
}

/** A `Screen` toolbar: a search field above its chips, or beside them in a short window. */
export function FilterBar({ search, searchAction, children }: FilterBarProps) {
	const { isShort } = useWindowLayout();
	return (
		<View style={isShort ? styles.singleRow : styles.twoRows}>
			<View style={[styles.searchRow, isShort && styles.fixedSearchRow]}>
				<SearchField style={styles.searchField} {...search} />
				{searchAction}
			</View>
			<View style={isShort && styles.inlineChips}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	twoRows: { gap: SPACING.sm },
	singleRow: { flexDirection: "row", alignItems: "center" },
	searchRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	fixedSearchRow: { width: 330 },
	searchField: { flex: 1 },
	inlineChips: { flex: 1, paddingLeft: SPACING.lg },
});
