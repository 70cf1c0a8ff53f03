import { inviteUser } from "./support/account-actions";
import { getTripCard, openTab, pressButton, signInWithCode } from "./support/actions";
import { fillTrip, getItinerary } from "./support/editor-actions";
import { expect, test } from "./support/fixtures";
import { getAssignmentRow, getCandidate, getTripSummary } from "./support/trip-actions";

test.use({ serverOptions: { now: "2027-03-20T15:00:00Z" } });

test("an admin invites a pilot, builds a trip and offers it, and sees it confirmed when the pilot accepts", async ({
	server,
	openApp,
}) => {
	const admin = await server.createUser("admin");
	const { page: adminPage } = await openApp(null);
	await signInWithCode(adminPage, server.mailbox, admin.email);
	await inviteUser(adminPage, { name: "Ana Ruiz", email: "ana@example.com", position: "Pilot" });

	await openTab(adminPage, "Trips");
	await pressButton(adminPage, "New trip");
	await fillTrip(adminPage, {
		code: "TR-1042",
		registration: "N650CL",
		type: "Gulfstream G650",
		legs: [
			{ origin: "KTEB", destination: "EGLF", departLocal: "2027-03-27T19:00", arriveLocal: "2027-03-28T06:45" },
			{ destination: "OMDW", departLocal: "2027-03-29T10:00", arriveLocal: "2027-03-29T19:45" },
		],
		seats: { Pilot: 1 },
	});
	await pressButton(adminPage, "Publish");
	await expect(getTripSummary(adminPage)).toContainText("Published");
	await expect(getItinerary(adminPage).getByRole("listitem")).toHaveText([
		/^KTEB.*19:00 EDT.*6 h 45 min.*23:00Z – 05:45Z/,
		/^EGLF.*06:45 BST \+1.*10:00 BST.*09:00Z – 15:45Z/,
		/^OMDW.*19:45 UTC\+4/,
	]);

	await pressButton(adminPage, "Assign pilot seat");
	await getCandidate(adminPage, "Ana Ruiz").click();
	await pressButton(adminPage, "Send offer");
	await expect(getAssignmentRow(adminPage, "Ana Ruiz")).toContainText("Offered");

	const { page: pilotPage } = await openApp(null, { timezoneId: "Asia/Dubai" });
	await signInWithCode(pilotPage, server.mailbox, "ana@example.com");
	await pressButton(getTripCard(pilotPage, "TR-1042"), "Accept");

	await expect(getTripSummary(adminPage)).toContainText("Confirmed");
});
