import type { Aircraft } from "@crewlark/domain/aircraft/aircraft.schema";
import { ListRow } from "../../../components/list-row.component";
import { PagedList } from "../../../components/screen/paged-list.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";

export function AircraftListLayout({
	query,
	onSelect,
}: {
	query: PagedQuery<Aircraft>;
	onSelect: (aircraft: Aircraft) => void;
}) {
	return (
		<PagedList
			query={query}
			appearance="rows"
			renderItem={(aircraft) => (
				<ListRow
					icon={aircraft.active ? "airplane-outline" : "archive-outline"}
					title={aircraft.registration}
					description={aircraft.active ? aircraft.type : `${aircraft.type} · Retired`}
					onPress={() => onSelect(aircraft)}
				/>
			)}
			emptyState={
				<EmptyState
					icon="airplane-outline"
					title="No aircraft yet"
					description="An aircraft is added when you enter its registration on a trip."
				/>
			}
		/>
	);
}
