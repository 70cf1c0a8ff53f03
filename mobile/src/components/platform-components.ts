import type { ComponentType, RefAttributes } from "react";
import type { TextInput, TextInputProps } from "react-native";
import type { PickerMode } from "../model/picker-value.model";
import { createRequiredContext } from "../store/required-context";

export interface DateTimePickerProps {
	/** The format of `value`: `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`. Values are wall times without a zone. */
	mode: PickerMode;
	title: string;
	value: string;
	onConfirm: (value: string) => void;
	onCancel: () => void;
}

/** Components that need native modules. An entry point passes them to the root component. */
export interface PlatformComponents {
	/** A dialog that is open while it is mounted. */
	DateTimePicker: ComponentType<DateTimePickerProps>;
	/** A text input that keeps a bottom sheet above the keyboard. */
	SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}

export const [PlatformComponentsContext, usePlatformComponents] =
	createRequiredContext<PlatformComponents>("PlatformComponentsContext");
