import { useState } from "react";
import { formatPickerValue } from "../../model/picker-value.model";
import { type DateTimePickerProps, usePlatformComponents } from "../platform-components";
import { SelectField, type SelectFieldProps } from "./select-field.component";

interface DateTimeFieldProps extends Omit<SelectFieldProps, "text" | "onPress" | "icon"> {
	mode: DateTimePickerProps["mode"];
	/** A wall time in the format of `mode`, or an empty string. */
	value: string;
	/** What the picker opens on while `value` is empty. */
	initialPickerValue?: string;
	onChange: (value: string) => void;
}

export function DateTimeField({
	mode,
	value,
	initialPickerValue = value,
	onChange,
	...fieldProps
}: DateTimeFieldProps) {
	const { DateTimePicker } = usePlatformComponents();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	return (
		<>
			<SelectField
				text={value && formatPickerValue(mode, value)}
				icon={mode === "date" ? "calendar-clear-outline" : "time-outline"}
				onPress={() => setIsPickerOpen(true)}
				{...fieldProps}
			/>
			{isPickerOpen && (
				<DateTimePicker
					mode={mode}
					title={fieldProps.accessibleLabel ?? fieldProps.label}
					value={value || initialPickerValue}
					onCancel={() => setIsPickerOpen(false)}
					onConfirm={(pickedValue) => {
						setIsPickerOpen(false);
						onChange(pickedValue);
					}}
				/>
			)}
		</>
	);
}
