import { Button } from "@crewlark/mobile/src/components/button.component";
import { FIELD_PADDING, FieldFrame } from "@crewlark/mobile/src/components/fields/field-frame.component";
import type { DateTimePickerProps } from "@crewlark/mobile/src/components/platform-components";
import { createSheet } from "@crewlark/mobile/src/components/sheets/sheet-host.component";
import { Sheet } from "@crewlark/mobile/src/components/sheets/sheet.component";
import { useColors, useThemeScheme } from "@crewlark/mobile/src/components/theme.hooks";
import { TYPOGRAPHY } from "@crewlark/mobile/src/model/metrics.model";
import { useState } from "react";

const INPUTS = {
	date: { type: "date", label: "Date" },
	time: { type: "time", label: "Time" },
	datetime: { type: "datetime-local", label: "Date and time" },
};

export const BrowserDateTimePicker = createSheet(function BrowserDateTimePicker({
	mode,
	title,
	value,
	onConfirm,
	onCancel,
}: DateTimePickerProps) {
	const [pickedValue, setPickedValue] = useState(value);
	const { type, label } = INPUTS[mode];
	const { fontFamily, fontSize } = TYPOGRAPHY.input;
	const inputStyle = {
		flex: 1,
		padding: FIELD_PADDING,
		border: 0,
		outline: 0,
		background: "none",
		fontFamily,
		fontSize,
		color: useColors().text,
		colorScheme: useThemeScheme(),
	};
	return (
		<Sheet
			title={title}
			onClose={onCancel}
			footer={
				<Button label="Done" disabled={pickedValue.length !== value.length} onPress={() => onConfirm(pickedValue)} />
			}
		>
			<FieldFrame label={label} isFocused>
				<input
					type={type}
					aria-label={label}
					value={pickedValue}
					onChange={(event) => setPickedValue(event.target.value)}
					style={inputStyle}
				/>
			</FieldFrame>
		</Sheet>
	);
});
