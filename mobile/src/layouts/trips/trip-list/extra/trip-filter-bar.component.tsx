import { formatDateRange } from "@crewlark/domain/time/time-format";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipBar } from "../../../../components/chip.component";
import { SearchField } from "../../../../components/fields/search-field.component";
import { IconButton } from "../../../../components/icon-button.component";
import { useWindowLayout } from "../../../../components/theme.hooks";
import { SPACING } from "../../../../model/metrics.model";
import { TRIP_CATEGORIES, TRIP_CATEGORY_LABELS, type TripFilters } from "../../../../model/trip-list.model";
import { useClock } from "../../../../store/clock.hooks";
import { DateRangeSheet } from "./date-range-sheet.component";

interface TripFilterBarProps {
	filters: TripFilters;
	attentionCount: number;
	onChange: (filters: TripFilters) => void;
}

export function TripFilterBar({ filters, attentionCount, onChange }: TripFilterBarProps) {
	const { isShort } = useWindowLayout();
	const { today } = useClock();
	const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
	const { dateRange } = filters;
	const dateLabel =
		dateRange && formatDateRange(dateRange.from, dateRange.to, { showWeekday: false, currentDate: today });

	return (
		<View style={isShort ? styles.singleRow : styles.twoRows}>
			<View style={[styles.searchRow, isShort && styles.fixedSearchRow]}>
				<SearchField
					label="Search code or registration"
					autoCapitalize="characters"
					value={filters.searchText}
					onChangeText={(searchText) => onChange({ ...filters, searchText })}
					style={styles.searchField}
				/>
				<IconButton
					icon="calendar-clear-outline"
					label="Filter by dates"
					appearance={dateRange ? "filled" : "soft"}
					onPress={() => setIsDateSheetOpen(true)}
				/>
			</View>
			<View style={isShort && styles.inlineChips}>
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
			</View>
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
		</View>
	);
}

const styles = StyleSheet.create({
	twoRows: { gap: SPACING.sm },
	singleRow: { flexDirection: "row", alignItems: "center" },
	searchRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	fixedSearchRow: { width: 330 },
	searchField: { flex: 1 },
	inlineChips: { flex: 1, paddingHorizontal: SPACING.lg, marginRight: -SPACING.lg },
});
