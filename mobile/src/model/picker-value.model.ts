import { toZonedMoment } from "@crewlark/domain/time/local-time";

/**
 * Native pickers take a `Date`. A wall time is encoded as the same wall time in UTC, which has no clock
 * changes, so neither the device's time zone nor its zone data can shift the value.
 */
export const PICKER_TIME_ZONE = "UTC";

const FORMATS = {
	date: { value: "YYYY-MM-DD", display: "ddd D MMM YYYY" },
	time: { value: "HH:mm", display: "HH:mm" },
	datetime: { value: "YYYY-MM-DDTHH:mm", display: "D MMM HH:mm" },
};
export type PickerMode = keyof typeof FORMATS;

export function encodePickerDate(mode: PickerMode, value: string): Date {
	const dateTime = { date: `${value}T12:00`, time: `2000-01-01T${value}`, datetime: value }[mode];
	return new Date(`${dateTime}:00Z`);
}

export function decodePickerDate(mode: PickerMode, date: Date): string {
	return toZonedMoment(date, PICKER_TIME_ZONE).format(FORMATS[mode].value);
}

export function formatPickerValue(mode: PickerMode, value: string): string {
	return toZonedMoment(encodePickerDate(mode, value), PICKER_TIME_ZONE).format(FORMATS[mode].display);
}
