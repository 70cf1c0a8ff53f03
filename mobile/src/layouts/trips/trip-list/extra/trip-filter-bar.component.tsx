import { formatDateRange } from "@crewlark/domain/time/time-format";
import { memo, useState } from "react";
import { Chip, ChipBar } from "../../../../components/chip.component";
import { IconButton } from "../../../../components/icon-button.component";
import { FilterBar } from "../../../../components/screen/filter-bar.component";
import { TRIP_CATEGORIES, TRIP_CATEGORY_LABELS, type TripFilters } from "../../../../model/trip-list.model";
import { useClock } from "../../../../store/clock.hooks";
import { DateRangeSheet } from "./date-range-sheet.component";

interface TripFilterBarProps {
	filters: TripFilters;
	attentionCount: number;
	onChange: (filters: TripFilters) => void;
}

/** Memoised, because its scene renders on every page and on every change to a listed trip. */
export const TripFilterBar = memo(function TripFilterBar({ filters, attentionCount, onChange }: TripFilterBarProps) {
	const { today } = useClock();
	const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
	const { dateRange } = filters;
	const dateLabel =
		dateRange && formatDateRange(dateRange.from, dateRange.to, { showWeekday: false, currentDate: today });

	return (
		<FilterBar
			search={{
				label: "Search code or registration",
				autoCapitalize: "characters",
				value: filters.searchText,
				onChangeText: (searchText) => onChange({ ...filters, searchText }),
			}}
			searchAction={
				<IconButton
					icon="calendar-clear-outline"
					label="Filter by dates"
					appearance={dateRange ? "filled" : "soft"}
					onPress={() => setIsDateSheetOpen(true)}
				/>
			}
		>
			{/* A new key scrolls the bar back to the date chip. */}
			<ChipBar key={dateLabel}>
				{dateLabel !== null && (
					<Chip
						selected
						role="checkbox"
						label={dateLabel}
						trailingIcon="close"
						onPress={() => onChange({ ...filters, dateRange: null })}
					/>
				)}
				{TRIP_CATEGORIES.map((category) => {
					const count = category === "attention" ? attentionCount : 0;
					return (
						<Chip
							key={category}
							label={TRIP_CATEGORY_LABELS[category]}
							tone={count > 0 ? "warning" : "neutral"}
							count={count}
							selected={category === filters.category}
							onPress={() => onChange({ ...filters, category })}
						/>
					);
				})}
			</ChipBar>
			{isDateSheetOpen && (
				<DateRangeSheet
					initialRange={dateRange}
					onClose={() => setIsDateSheetOpen(false)}
					onApply={(range) => {
						setIsDateSheetOpen(false);
						onChange({ ...filters, dateRange: range });
					}}
				/>
			)}
		</FilterBar>
	);
});
