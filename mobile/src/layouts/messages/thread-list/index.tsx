import type { Thread } from "@crewlark/domain/messages/thread.schema";
import { PagedList } from "../../../components/screen/paged-list.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";
import { ThreadRow } from "./extra/thread-row.component";

interface ThreadListLayoutProps {
	query: PagedQuery<Thread>;
	isSearching: boolean;
	selectedThreadId: string | null;
	onSelect: (threadId: string) => void;
	onOpenUsers: () => void;
}

export function ThreadListLayout({
	query,
	isSearching,
	selectedThreadId,
	onSelect,
	onOpenUsers,
}: ThreadListLayoutProps) {
	return (
		<PagedList
			query={query}
			appearance="rows"
			renderItem={(thread) => (
				<ThreadRow thread={thread} isSelected={thread.id === selectedThreadId} onSelect={onSelect} />
			)}
			emptyState={
				<EmptyState
					icon={isSearching ? "search-outline" : "chatbubbles-outline"}
					title={isSearching ? "No conversations match" : "No messages"}
					description="To start a conversation, choose a contractor in Users or on a trip."
					action={{ label: "Open Users", onPress: onOpenUsers }}
				/>
			}
		/>
	);
}
