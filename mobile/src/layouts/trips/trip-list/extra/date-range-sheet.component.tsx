import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ButtonRow } from "../../../../components/button-row.component";
import { Button } from "../../../../components/button.component";
import { Chip, ChipBar } from "../../../../components/chip.component";
import { DateTimeField } from "../../../../components/fields/date-time-field.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../../components/sheets/sheet.component";
import { type DateRange, listDateRangePresets, setRangeEnd } from "../../../../model/date-range.model";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";

interface DateRangeSheetProps {
	initialRange: DateRange | null;
	onApply: (range: DateRange | null) => void;
	onClose: () => void;
}

export const DateRangeSheet = createSheet(function DateRangeSheet({
	initialRange,
	onApply,
	onClose,
}: DateRangeSheetProps) {
	const { today } = useClock();
	const [range, setRange] = useState(initialRange ?? { from: today, to: today });
	return (
		<Sheet
			title="Filter by dates"
			subtitle="Trips that cover any of these days"
			onClose={onClose}
			footer={
				<ButtonRow>
					<Button appearance="outline" label="Any date" onPress={() => onApply(null)} />
					<Button label="Show trips" onPress={() => onApply(range)} />
				</ButtonRow>
			}
		>
			<ChipBar>
				{listDateRangePresets(today).map((preset) => (
					<Chip
						key={preset.label}
						label={preset.label}
						selected={preset.range.from === range.from && preset.range.to === range.to}
						onPress={() => setRange(preset.range)}
					/>
				))}
			</ChipBar>
			<View style={styles.fields}>
				<DateTimeField
					mode="date"
					label="From"
					value={range.from}
					onChange={(date) => setRange(setRangeEnd(range, "from", date))}
				/>
				<DateTimeField
					mode="date"
					label="To"
					value={range.to}
					onChange={(date) => setRange(setRangeEnd(range, "to", date))}
				/>
			</View>
		</Sheet>
	);
});

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
