import type { AuditEntry } from "@crewlark/domain/audit/audit.schema";
import { PagedList } from "../../../components/screen/paged-list.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";
import { AuditRow } from "./extra/audit-row.component";

interface AuditLogLayoutProps {
	query: PagedQuery<AuditEntry>;
	onOpenTrip: (tripId: string) => void;
	/** Undefined while no filter is set. */
	onClearFilters?: () => void;
}

export function AuditLogLayout({ query, onOpenTrip, onClearFilters }: AuditLogLayoutProps) {
	return (
		<PagedList
			query={query}
			appearance="rows"
			renderItem={(entry, index) => (
				<AuditRow entry={entry} previousEntry={query.data?.[index - 1]} onOpenTrip={onOpenTrip} />
			)}
			emptyState={
				<EmptyState
					icon="document-text-outline"
					title={onClearFilters ? "No entries match" : "No entries yet"}
					action={onClearFilters && { label: "Clear filters", appearance: "outline", onPress: onClearFilters }}
				/>
			}
		/>
	);
}
