import { createPhoneDependencies } from "@crewlark/mobile/src/app/phone-dependencies";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.168.1.20:8081" } }));
jest.mock("@crewlark/mobile/src/app/app.component", () => ({}));
jest.mock("@crewlark/mobile/src/app/phone-dependencies", () => ({ createPhoneDependencies: jest.fn() }));

test("the production entry refuses to start without a server address", () => {
	delete process.env.EXPO_PUBLIC_SERVER_URL;
	expect(() => require("@crewlark/mobile")).toThrow("EXPO_PUBLIC_SERVER_URL");
});

test("on a phone the development entry uses the production adapters and the bundler's host", () => {
	process.env.EXPO_PUBLIC_SERVER_PORT = "3000";
	require("@crewlark/dev");
	expect(createPhoneDependencies).toHaveBeenLastCalledWith("http://192.168.1.20:3000");
});
