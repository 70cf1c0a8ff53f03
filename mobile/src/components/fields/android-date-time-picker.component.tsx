import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { decodePickerDate, encodePickerDate, PICKER_TIME_ZONE } from "../../model/picker-value.model";
import type { DateTimePickerProps } from "../platform-components";

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
	const [dialog, setDialog] = useState<{ mode: "date" | "time"; value: Date }>(() => ({
		mode: mode === "time" ? "time" : "date",
		value: encodePickerDate(mode, value),
	}));

	const handleDismiss = useEffectEvent(onCancel);
	const handlePick = useEffectEvent((date: Date) => {
		if (mode === "datetime" && dialog.mode === "date") {
			setDialog({ mode: "time", value: date });
		} else {
			onConfirm(decodePickerDate(mode, date));
		}
	});

	useEffect(() => {
		DateTimePickerAndroid.open({
			...dialog,
			is24Hour: true,
			timeZoneName: PICKER_TIME_ZONE,
			onValueChange: (_event, date) => handlePick(date),
			onDismiss: () => handleDismiss(),
			// Opening and dismissing both fail while the app has no Activity.
			onError: () => handleDismiss(),
		});
		return () => void DateTimePickerAndroid.dismiss(dialog.mode).catch(() => undefined);
	}, [dialog]);

	return null;
}
