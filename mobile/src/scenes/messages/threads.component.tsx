import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { SearchField } from "../../components/fields/search-field.component";
import { ScreenHeader } from "../../components/screen/screen-header.component";
import { Screen } from "../../components/screen/screen.component";
import { SplitView, useDetailSelection } from "../../components/screen/split-view.component";
import { EmptyState } from "../../components/states/empty-state.component";
import { ThreadListLayout } from "../../layouts/messages/thread-list";
import { useDebouncedValue } from "../../store/debounced-value.hooks";
import { useThreadList } from "../../store/messages/thread.hooks";
import { InboxBell } from "../notifications/inbox-bell.component";
import { AdminThreadPane } from "./admin-thread-pane.component";

export function ThreadsScene() {
	const navigation = useNavigation();
	const [searchText, setSearchText] = useState("");
	const debouncedSearchText = useDebouncedValue(searchText.trim());
	const query = useThreadList(debouncedSearchText);
	const pushDetailScreen = useCallback((threadId: string) => navigation.navigate("Thread", { threadId }), [navigation]);
	const { selection, openDetail, closeDetail } = useDetailSelection(pushDetailScreen);

	return (
		<SplitView
			main={
				<Screen
					header={<ScreenHeader title="Messages" actions={<InboxBell />} />}
					toolbar={<SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />}
					background="surface"
				>
					<ThreadListLayout
						query={query}
						isSearching={debouncedSearchText !== ""}
						selectedThreadId={selection}
						onSelect={openDetail}
						onOpenUsers={() => navigation.navigate("Home", { screen: "Users" })}
					/>
				</Screen>
			}
			detail={
				selection === null ? null : (
					<AdminThreadPane key={selection} target={{ threadId: selection }} onClose={closeDetail} />
				)
			}
			placeholder={
				<EmptyState
					icon="chatbubble-ellipses-outline"
					title="Choose a conversation"
					description="Its messages appear here."
				/>
			}
			onCloseDetail={closeDetail}
		/>
	);
}
