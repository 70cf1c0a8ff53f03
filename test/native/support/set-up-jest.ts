import { format } from "node:util";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { setUpTests as setUpReanimated } from "react-native-reanimated";
import { androidDialogs } from "./android-dialogs-mock";
import { passwordsByService } from "./keychain-mock";
import { resetNotifications } from "./notifications-mock";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-keychain", () => require("./keychain-mock"));
jest.mock("expo-device", () => ({ isDevice: true }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-notifications", () => require("./notifications-mock"));
// The entry that Metro bundles. The worklets of the CommonJS build would capture the whole react-native module.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));
// FlashList's jestSetup mocks its measurements, but also replaces the component with an export that does not exist.
jest.unmock("@shopify/flash-list");

setUpReanimated();
AppState.currentState = "active";

let consoleMessages: string[];

beforeEach(async () => {
	await AsyncStorage.clear();
	passwordsByService.clear();
	androidDialogs.length = 0;
	resetNotifications();
	jest.useFakeTimers({ now: Date.parse("2027-05-03T12:00:00Z") });
	consoleMessages = [];
	for (const method of ["error", "warn"]) {
		jest.spyOn(console, method).mockImplementation((...args) => consoleMessages.push(format(...args)));
	}
});

afterEach(() => {
	expect([...new Set(consoleMessages)]).toEqual([]);
});
