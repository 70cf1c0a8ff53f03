import type { TripHistoryEntry } from "@crewlark/domain/trips/trip.routes";
import { PagedList } from "../../../components/screen/paged-list.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";
import { HistoryRow } from "./extra/history-row.component";

export function TripHistoryLayout({ query }: { query: PagedQuery<TripHistoryEntry> }) {
	return (
		<PagedList
			query={query}
			appearance="rows"
			getItemType={({ change }) => (change ? "edit" : "event")}
			renderItem={(entry) => <HistoryRow entry={entry} />}
			emptyState={
				<EmptyState icon="time-outline" title="No history yet" description="Edits, offers and replies show here." />
			}
		/>
	);
}
