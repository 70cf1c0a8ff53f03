import { screen } from "@testing-library/react-native";
import { dismissSheet, expectText, findOpenSheet, pressControl } from "./support/actions";
import { launchAndSignIn, WINDOW_SIZES } from "./support/launch-app";
import { createSampleFirm, SAMPLE_MESSAGE } from "./support/sample-firm";

const declaredRouteNames = new Set<string>();
const visitedRouteNames = new Set<string>();

function recordRoutes(): void {
	for (const { props } of screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation)) {
		visitedRouteNames.add(props.route.name);
		props.navigation.getState().routeNames.forEach((name) => declaredRouteNames.add(name));
	}
}

async function openScreen(controlName: string | RegExp, expectedText: string | RegExp, role?: string): Promise<void> {
	await pressControl(controlName, role);
	expectText(expectedText);
	recordRoutes();
}

const openTab = (name: string, expectedText: string | RegExp) =>
	openScreen(new RegExp(`^${name}`), expectedText, "tab");
const closeScreen = () => pressControl(/^(Back|Close)$/);

async function visitSheet(controlName: string | RegExp, expectedTitle: string, role?: string): Promise<void> {
	await pressControl(controlName, role);
	expect(findOpenSheet()).toHaveAccessibleName(expectedTitle);
	await dismissSheet();
	expect(findOpenSheet()).toBeUndefined();
}

async function visitCalendar(): Promise<void> {
	await openTab("Calendar", /^May/);
	await openScreen(/Thursday,? 6 May/, "OFFERED");
	await openScreen("Week", /N650CL/, "radio");
}

async function visitNotificationSettings({ hasQuietHours }): Promise<void> {
	await openScreen("Notifications", "E-mail me what I miss");
	if (hasQuietHours) {
		await pressControl("Quiet hours", "switch");
		await pressControl(/^Time zone/);
		await visitSheet("Pin a time zone", "Pin a time zone");
	}
	await pressControl("Send me a test");
	await openScreen("Test notification", "Requested");
	await closeScreen();
	await closeScreen();
}

async function visitAdminTrips(): Promise<void> {
	await visitSheet("Filter by dates", "Filter by dates");
	await openScreen("OFFERED", "Open seat");
	await visitSheet("Assign pilot seat", "Assign crew");
	await visitSheet("Carlos Reyes", "Carlos Reyes");
	const titlesByAction = { Delay: "Delay OFFERED", Duplicate: "Duplicate OFFERED", "Cancel trip": "Cancel OFFERED?" };
	for (const [action, title] of Object.entries(titlesByAction)) {
		await pressControl("Trip actions");
		await visitSheet(action, title);
	}
	await openScreen("History", /offered .* Carlos Reyes/);
	await closeScreen();
	await closeScreen();

	await openScreen("New trip", "Crew needed");
	await visitSheet(/^Registration/, "Aircraft");
	await visitSheet(/^Leg 1 From/, "Where from?");
	await visitSheet("Leg 1 options", "Leg 1");
	await pressControl("Close editor");
}

const TOURS_BY_USER = {
	async admin() {
		await visitAdminTrips();
		await openScreen(/^Inbox/, "Carlos Reyes accepted CANCELLED");
		await closeScreen();
		await visitCalendar();

		await openTab("Messages", /Which hotel/);
		await openScreen(/^Carlos Reyes/, SAMPLE_MESSAGE);
		await closeScreen();

		await openTab("Users", "Emeka Obi");
		await visitSheet("Invite", "Invite user");
		await openScreen("Dana Whitfield", "DELAYED");
		await visitSheet("Edit user", "Edit user");
		await visitSheet("Deactivate account", "Deactivate Dana Whitfield?");
		await visitSheet("Complete deletion", "Delete Dana Whitfield’s account?");
		await closeScreen();

		await openTab("Settings", "Sign out");
		await visitNotificationSettings({ hasQuietHours: true });
		await openScreen("Aircraft", "Gulfstream G650");
		await visitSheet("N650CL", "N650CL");
	},

	async pilot() {
		await visitSheet("Decline", "Decline DELAYED?");
		await openScreen("DELAYED", "What changed");
		await openScreen("Ask about this trip", SAMPLE_MESSAGE);
		await closeScreen();
		await closeScreen();
		await openScreen("CANCELLED", "CANCELLED is cancelled");
		await closeScreen();
		await openScreen("See all", "DECLINED-1");
		await closeScreen();
		await openScreen(/^Inbox/, "DELAYED changed");
		await closeScreen();
		await visitCalendar();
		await openTab("Messages", SAMPLE_MESSAGE);

		await openTab("Settings", "Sign out");
		await visitSheet("Phone", "Edit profile");
		await visitSheet("Request account deletion", "Request account deletion?");
		await visitSheet("Sign out", "Sign out?");
		await visitNotificationSettings({ hasQuietHours: true });
	},

	async developer() {
		expectText("Connected");
		await openScreen("Errors", "TypeError: trip is undefined", "radio");
		await openScreen("Audit log", /DRAFT/, "radio");
		await visitSheet("Done by", "Done by", "checkbox");

		await openTab("Trips", "OFFERED");
		await openScreen("DELAYED", "Catering for six");
		await openScreen("History", /2 h later/);
		await closeScreen();
		await closeScreen();

		await openTab("Settings", "Sign out");
		await visitNotificationSettings({ hasQuietHours: false });
	},
};

describe.each(Object.entries(TOURS_BY_USER))("the %s's screens and sheets", (userKey, visitScreens) => {
	async function runTour(windowSize): Promise<void> {
		const firm = await createSampleFirm();
		await launchAndSignIn(firm.server, firm[userKey], windowSize);
		await visitScreens();
	}

	test("all render on a phone", async () => {
		declaredRouteNames.clear();
		visitedRouteNames.clear();
		await runTour(WINDOW_SIZES.phone);
		expect(visitedRouteNames).toEqual(declaredRouteNames);
	});

	test("all render on a tablet", () => runTour(WINDOW_SIZES.tablet));
});
