import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { decodePickerDate, encodePickerDate, PICKER_TIME_ZONE } from "../../model/picker-value.model";
import { Button } from "../button.component";
import type { DateTimePickerProps } from "../platform-components";
import { createSheet } from "../sheets/sheet-host.component";
import { Sheet } from "../sheets/sheet.component";
import { useColors, useThemeScheme } from "../theme.hooks";

export const IosDateTimePicker = createSheet(function IosDateTimePicker({
	mode,
	title,
	value,
	onConfirm,
	onCancel,
}: DateTimePickerProps) {
	const [date, setDate] = useState(() => encodePickerDate(mode, value));
	return (
		<Sheet
			title={title}
			onClose={onCancel}
			footer={<Button label="Done" onPress={() => onConfirm(decodePickerDate(mode, date))} />}
		>
			<NativeDateTimePicker
				mode={mode}
				display={mode === "date" ? "inline" : "spinner"}
				// iOS has no 24-hour option; a spinner takes its hour cycle from the locale.
				locale={mode === "date" ? undefined : "en-GB"}
				timeZoneName={PICKER_TIME_ZONE}
				themeVariant={useThemeScheme()}
				accentColor={useColors().primary}
				value={date}
				onValueChange={(_event, pickedDate) => setDate(pickedDate)}
				style={styles.picker}
			/>
		</Sheet>
	);
});

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
