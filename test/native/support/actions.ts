import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, Platform } from "react-native";

/** Each round renders the previous round's responses, which can start further requests. */
const IDLE_ROUND_COUNT = 5;
const IDLE_ROUND_MS = 100;

const measuredViews = new WeakSet();

/** Advances the fake timers past pending requests, debounces and animations. */
export async function waitForIdle(): Promise<void> {
	for (let round = 0; round < IDLE_ROUND_COUNT; round++) {
		await act(async () => {
			emitLayoutEvents();
			await jest.advanceTimersByTimeAsync(IDLE_ROUND_MS);
		});
	}
}

/** Jest has no layout engine, so each new view reports the window's width and half its height. */
function emitLayoutEvents(): void {
	const { width, height } = Dimensions.get("window");
	const event = { nativeEvent: { layout: { x: 0, y: 0, width, height: height / 2 } }, persist: () => undefined };
	for (const view of screen.UNSAFE_root.findAll(({ type, props }) => typeof type === "string" && props.onLayout)) {
		if (!measuredViews.has(view)) view.props.onLayout(event);
		measuredViews.add(view);
	}
}

/** Presses the last match, which belongs to the detail pane when two panes are visible. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
	fireEvent.press(screen.getAllByRole(role, { name, disabled: false }).at(-1));
	await waitForIdle();
}

export async function enterText(label: string, text: string): Promise<void> {
	fireEvent.changeText(screen.getByLabelText(label), text);
	await waitForIdle();
}

export function expectText(text: string | RegExp): void {
	expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

/** The topmost sheet, or undefined. */
export function findOpenSheet() {
	return screen.UNSAFE_root.findAll(({ type, props }) => typeof type === "string" && props.role === "dialog").at(-1);
}

export async function pressAndroidBack(): Promise<void> {
	act(() => DeviceEventEmitter.emit("hardwareBackPress"));
	await waitForIdle();
}

/** Uses Android's back button, or VoiceOver's escape gesture. */
export async function dismissSheet(): Promise<void> {
	if (Platform.OS === "android") return pressAndroidBack();
	fireEvent(findOpenSheet(), "accessibilityEscape");
	await waitForIdle();
}
