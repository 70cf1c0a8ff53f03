import { Divider } from "@ui-kitten/components";
import { type ReactElement, useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { FlatList, StyleSheet, type TextInput } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { SearchField, type SearchFieldProps } from "../fields/search-field.component";
import { ListRow, type ListRowProps } from "../list-row.component";
import { HasSheetOpenedContext } from "./bottom-sheet-frame.component";
import type { SheetHeaderProps } from "./sheet-header.component";
import { Sheet } from "./sheet.component";

export interface SearchOption extends ListRowProps {
	id: string;
	onPress: () => void;
}

interface SearchSheetProps extends SheetHeaderProps {
	searchLabel: string;
	searchText: string;
	onSearchTextChange: (text: string) => void;
	autoCapitalize?: "none" | "characters";
	options: SearchOption[];
	/** True while `options` belong to an earlier `searchText`. */
	isSearching?: boolean;
	listHeader?: ReactElement;
	emptyState: ReactElement;
}

/** A search field above a list of options. The keyboard's search key chooses the first option. */
export function SearchSheet({
	searchLabel,
	searchText,
	onSearchTextChange,
	autoCapitalize = "none",
	options,
	isSearching = false,
	listHeader,
	emptyState,
	...header
}: SearchSheetProps) {
	const [isSubmitted, setIsSubmitted] = useState(false);
	const chooseFirstOption = useEffectEvent(() => {
		if (!options[0]?.disabled) options[0]?.onPress();
	});
	useEffect(() => {
		if (isSubmitted && !isSearching) chooseFirstOption();
	}, [isSubmitted, isSearching]);

	return (
		<Sheet tall {...header}>
			<FocusedSearchField
				autoCapitalize={autoCapitalize}
				label={searchLabel}
				value={searchText}
				onChangeText={(text) => {
					setIsSubmitted(false);
					onSearchTextChange(text);
				}}
				onSubmitEditing={() => setIsSubmitted(searchText.trim() !== "")}
				style={styles.searchField}
			/>
			<FlatList
				data={options}
				keyExtractor={({ id }) => id}
				renderItem={({ item: { id, ...rowProps } }) => <ListRow trailing={null} {...rowProps} />}
				ItemSeparatorComponent={Separator}
				ListHeaderComponent={listHeader}
				ListEmptyComponent={emptyState}
				windowSize={5}
				keyboardShouldPersistTaps="handled"
				tabIndex={0}
			/>
		</Sheet>
	);
}

function FocusedSearchField(props: SearchFieldProps) {
	const inputRef = useRef<TextInput>(null);
	const hasSheetOpened = useContext(HasSheetOpenedContext);
	useEffect(() => {
		if (hasSheetOpened) inputRef.current?.focus();
	}, [hasSheetOpened]);
	return <SearchField ref={inputRef} {...props} />;
}

function Separator() {
	return <Divider style={styles.separator} />;
}

const styles = StyleSheet.create({
	searchField: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
	separator: { marginHorizontal: SPACING.lg },
});
