import { EmptyState } from "../../../../components/states/empty-state.component";
import type { TripFilters } from "../../../../model/trip-list.model";

interface TripListEmptyStateProps {
	filters: TripFilters;
	isReadOnly: boolean;
	onCreateTrip: () => void;
	onClearFilters: () => void;
}

export function TripListEmptyState({ filters, isReadOnly, onCreateTrip, onClearFilters }: TripListEmptyStateProps) {
	const { category, dateRange, searchText } = filters;
	const hasOnlyCategory = searchText === "" && dateRange === null;
	const clearAction = { label: "Show all trips", appearance: "outline", onPress: onClearFilters } as const;

	if (hasOnlyCategory && category === "all") {
		return isReadOnly ? (
			<EmptyState icon="airplane-outline" title="No trips yet" description="Trips show here once an admin adds them." />
		) : (
			<EmptyState
				icon="airplane-outline"
				title="No trips yet — create your first trip"
				description="Enter the aircraft and the legs, then offer the seats to your crew."
				action={{ label: "Create a trip", appearance: "outline", onPress: onCreateTrip }}
			/>
		);
	}
	if (hasOnlyCategory && category === "attention") {
		return (
			<EmptyState
				icon="checkmark-done"
				title="Nothing needs attention"
				description="Open seats, late replies and unseen changes show here as they happen."
				action={clearAction}
			/>
		);
	}
	return (
		<EmptyState
			icon="search-outline"
			title="No matching trips"
			description={searchText ? "Check the trip code or the registration." : "Try another status or other dates."}
			action={clearAction}
		/>
	);
}
