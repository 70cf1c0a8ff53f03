import { act, screen } from "@testing-library/react-native";
import { DEFAULT_ACTION_IDENTIFIER, getLastNotificationResponse, getPermissionsAsync } from "expo-notifications";
import { AccessibilityInfo, Platform } from "react-native";
import { delayTrip, readTrip } from "../support/trip-fixtures";
import {
	dismissSheet,
	enterText,
	expectText,
	findOpenSheet,
	pressAndroidBack,
	pressControl,
	waitForIdle,
} from "./support/actions";
import { cancelPicker, confirmPicker, readPicker } from "./support/date-time-picker";
import { androidDialogs } from "./support/android-dialogs-mock";
import { passwordsByService } from "./support/keychain-mock";
import { launchAndSignIn, launchApp } from "./support/launch-app";
import { createSampleFirm } from "./support/sample-firm";

/** The draft leaves KTEB on 9 May at 08:00 EDT. */
const DRAFT_DEPARTURE = { instant: "2027-05-09T08:00:00.000Z", timeZoneName: "UTC" };

let firm: Awaited<ReturnType<typeof createSampleFirm>>;

beforeEach(async () => {
	firm = await createSampleFirm();
});

async function openDraftInEditor(): Promise<void> {
	await launchAndSignIn(firm.server, firm.admin);
	await pressControl("DRAFT");
	await pressControl("Edit");
}

describe("session", () => {
	test("a relaunch restores the session from the keychain", async () => {
		await launchAndSignIn(firm.server, firm.developer);
		screen.unmount();
		await launchApp(firm.server);
		expectText("Connected");
	});

	test("signing out empties the keychain", async () => {
		await launchAndSignIn(firm.server, firm.developer);
		await pressControl("Settings", "tab");
		await pressControl("Sign out");
		await pressControl("Sign out");
		expect(passwordsByService.size).toBe(0);
	});
});

describe("push", () => {
	test("granting the permission after sign-in registers the device", async () => {
		getPermissionsAsync.mockResolvedValue({ status: "undetermined", canAskAgain: true });
		await launchAndSignIn(firm.server, firm.pilot);
		getPermissionsAsync.mockResolvedValue({ status: "granted" });
		await pressControl("Continue");
		expect((await firm.pilot.api.getPushRoute()).deviceCount).toBe(1);
	});

	test("a launch from a tapped cancellation opens its notice", async () => {
		await launchAndSignIn(firm.server, firm.pilot);
		screen.unmount();
		const [{ id, kind, trip }] = (await firm.pilot.api.listNoticeCards({ query: {} })).items;
		getLastNotificationResponse.mockReturnValue({
			actionIdentifier: DEFAULT_ACTION_IDENTIFIER,
			notification: {
				request: { content: { data: { recipientId: firm.pilot.id, noticeId: id, kind, tripId: trip.id } } },
			},
		});
		await launchApp(firm.server);
		expectText("CANCELLED is cancelled");
	});
});

describe("crewing", () => {
	test("an admin sends an offer from the Assign crew sheet", async () => {
		await launchAndSignIn(firm.server, firm.admin);
		await pressControl("Pilot seat is open");
		await pressControl("Dana Whitfield", "checkbox");
		await pressControl("Send offer");
		expect(screen.getByRole("button", { name: "Remind Dana Whitfield" })).toBeOnTheScreen();
	});

	test("a pilot accepts an offer", async () => {
		await launchAndSignIn(firm.server, firm.pilot);
		await pressControl("Accept");
		expectText("You accepted OFFERED");
		expect(screen.queryByText("Pending response")).toBeNull();
	});

	test("a delay appears on the pilot's open trip", async () => {
		await launchAndSignIn(firm.server, firm.pilot);
		await pressControl("OFFERED");
		await act(() => delayTrip(firm.admin, firm.offeredTrip, 3));
		await waitForIdle();
		expectText("What changed");
	});
});

test("a message with an emoji is sent", async () => {
	await launchAndSignIn(firm.server, firm.pilot);
	await pressControl("Messages", "tab");
	await enterText("Message", "Landed 🛬");
	await pressControl("Send");
	expect((await firm.admin.api.listThreads({ query: {} })).items[0].lastMessage.body).toBe("Landed 🛬");
});

test("a bottom sheet unmounts after its closing animation", async () => {
	await launchAndSignIn(firm.server, firm.pilot);
	await pressControl("Decline");
	await pressControl("Close");
	expect(findOpenSheet()).toBeUndefined();
});

test("dismissing a nested sheet keeps the sheet below it", async () => {
	await delayTrip(firm.admin, firm.offeredTrip, 25);
	await launchAndSignIn(firm.server, firm.admin);
	await pressControl("OFFERED");
	await pressControl("Assign pilot seat");
	await pressControl("Dana Whitfield", "checkbox");
	await pressControl("Send offer");
	expect(findOpenSheet()).toHaveAccessibleName("Offer despite the overlap?");
	await dismissSheet();
	expect(findOpenSheet()).toHaveAccessibleName("Assign crew");
});

describe("date-time picker", () => {
	test("a picked time is saved as airport-local time", async () => {
		await openDraftInEditor();
		await pressControl(/^Leg 1 Departs/);
		await confirmPicker({ date: "2027-05-08", time: "23:30" });
		await pressControl("Save as Draft");
		expect((await readTrip(firm.admin, firm.draftTrip)).startAt).toBe("2027-05-09T03:30:00.000Z");
	});

	test("an arrival before the departure is not saved", async () => {
		await openDraftInEditor();
		await pressControl(/^Leg 1 Arrives/);
		await confirmPicker({ time: "07:00" });
		await pressControl("Save as Draft");
		expectText("Arrival must be after departure.");
		expect((await readTrip(firm.admin, firm.draftTrip)).version).toBe(firm.draftTrip.version);
	});

	test("after a dismissal it reopens on the same wall time", async () => {
		await openDraftInEditor();
		await pressControl(/^Leg 1 Departs/);
		await cancelPicker();
		await pressControl(/^Leg 1 Departs/);
		expect(readPicker()).toEqual(DRAFT_DEPARTURE);
	});

	test("a picked time of day is saved as the start of quiet hours", async () => {
		await launchAndSignIn(firm.server, firm.pilot);
		await pressControl("Settings", "tab");
		await pressControl("Notifications");
		await pressControl("Quiet hours", "switch");
		await pressControl(/^Quiet from/);
		await confirmPicker({ time: "23:15" });
		expect((await firm.pilot.api.getNotificationPrefs()).quietStart).toBe("23:15");
	});
});

if (Platform.OS === "ios") {
	test("VoiceOver announces a field's error", async () => {
		await launchApp(firm.server);
		await pressControl("Send code");
		expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0]).toMatch(/^Enter an e-mail address/);
	});
}

if (Platform.OS === "android") {
	test("the back button asks before discarding an edited trip", async () => {
		await openDraftInEditor();
		await enterText("Notes", "Six guests");
		await pressAndroidBack();
		expect(findOpenSheet()).toHaveAccessibleName("Discard your changes?");
	});

	test("the back button returns from the code step to the e-mail step", async () => {
		await launchApp(firm.server);
		await enterText("E-mail", firm.pilot.email);
		await pressControl("Send code");
		await pressAndroidBack();
		expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(firm.pilot.email);
	});

	test("a field opens its dialog again after the dialog failed to open", async () => {
		await openDraftInEditor();
		await pressControl(/^Leg 1 Departs/);
		await act(async () => androidDialogs.pop().reject(new Error("E_NO_ACTIVITY")));
		await pressControl(/^Leg 1 Departs/);
		expect(readPicker()).toEqual(DRAFT_DEPARTURE);
	});
}
