import { NativeModules } from "react-native";

interface AndroidDialog {
	moduleName: string;
	options: { value: number; timeZoneName: string };
	resolve: (result: { action: string; timestamp?: number }) => void;
	reject: (error: Error) => void;
}

/** The open dialogs. A test removes one and settles it. */
export const androidDialogs: AndroidDialog[] = [];

for (const moduleName of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
	NativeModules[moduleName] = {
		open: (options) => new Promise((resolve, reject) => androidDialogs.push({ moduleName, options, resolve, reject })),
		dismiss: async () => false,
	};
}
