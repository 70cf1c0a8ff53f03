import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { dismissSheet, pressControl, waitForIdle } from "./actions";
import { androidDialogs } from "./android-dialogs-mock";

/** The instant and the time zone that the open native picker displays. */
export function readPicker(): { instant: string; timeZoneName: string } {
	const { value, date, timeZoneName } = Platform.OS === "ios" ? getIosPicker().props : androidDialogs[0].options;
	return { instant: new Date(value ?? date).toISOString(), timeZoneName };
}

/** Confirms `date` (`YYYY-MM-DD`) and `time` (`HH:mm`) in the open native picker, which displays UTC. */
export async function confirmPicker({ date = readPicker().instant.split("T")[0], time }): Promise<void> {
	if (Platform.OS === "ios") {
		fireEvent(getIosPicker(), "change", { nativeEvent: { timestamp: Date.parse(`${date}T${time}Z`) } });
		return pressControl("Done");
	}
	// Each Android dialog replaces only its own part of the value.
	if (androidDialogs[0].moduleName === "RNCDatePicker") {
		await closeAndroidDialog("dateSetAction", Date.parse(readPicker().instant.replace(/^.*T/, `${date}T`)));
	}
	await closeAndroidDialog("timeSetAction", Date.parse(readPicker().instant.replace(/T.*$/, `T${time}Z`)));
}

export function cancelPicker(): Promise<void> {
	return Platform.OS === "ios" ? dismissSheet() : closeAndroidDialog("dismissedAction");
}

async function closeAndroidDialog(action: string, timestamp?: number): Promise<void> {
	await act(async () => androidDialogs.pop().resolve({ action, timestamp }));
	await waitForIdle();
}

function getIosPicker() {
	return screen.UNSAFE_getByType("RNDateTimePicker");
}
