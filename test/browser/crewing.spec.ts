import {
	acceptOffer,
	acknowledgeChange,
	createCrewedTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	offerSeat,
	readTrip,
} from "../support/trip-fixtures";
import { getButton, getTripCard, getVisibleText, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
	chooseAssignmentAction,
	chooseTripAction,
	getAssignmentRow,
	getCandidate,
	getTripSummary,
	openTrip,
} from "./support/trip-actions";

let admin, ana, leo, page, setOffline;
test.beforeEach(async ({ server, openApp }) => {
	admin = await server.createUser("admin", { name: "Dana Whitlock" });
	ana = await server.createUser("contractor", { name: "Ana Ruiz", phone: "+12015550142" });
	leo = await server.createUser("contractor", { name: "Leo Marsh" });
	({ page, setOffline } = await openApp(admin));
});

async function listAssignmentStates(trip): Promise<string[]> {
	return (await readTrip(admin, trip)).assignments.map(({ state }) => state);
}

test("acceptance check 4, accept confirms trip: the admin's open detail turns Confirmed", async ({
	server,
	openApp,
}) => {
	const trip = await createPublishedTrip(server, admin);
	await offerSeat(admin, trip, ana);
	await openTrip(page, trip.code);
	await expect(getTripSummary(page)).toContainText("Published");

	const { page: pilotPage } = await openApp(ana);
	await pressButton(getTripCard(pilotPage, trip.code), "Accept");

	await expect(getAssignmentRow(page, "Ana Ruiz")).toContainText("Accepted");
	await expect(getTripSummary(page)).toContainText("Confirmed");
});

test("a sick pilot on a confirmed trip is replaced in one step", async ({ server }) => {
	const trip = await createCrewedTrip(server, admin, [ana], { startInHours: 20 });
	await openTrip(page, trip.code);
	await chooseAssignmentAction(page, "Ana Ruiz", "Replace");
	await getCandidate(page, "Leo Marsh").click();
	await pressButton(page, "Send offer");

	await expect(getAssignmentRow(page, "Leo Marsh")).toContainText("Offered");
	await expect(getAssignmentRow(page, "Ana Ruiz")).toContainText("Withdrawn");
	await expect(getTripSummary(page)).toContainText("Published");
});

test("one seat is offered to four, the first acceptance wins and one tap releases the others", async ({ server }) => {
	const pilots = [ana, leo, await server.createUser("contractor"), await server.createUser("contractor")];
	const trip = await createPublishedTrip(server, admin);
	await pressButton(page, "Pilot seat is open");
	for (const { name } of pilots) await getCandidate(page, name).click();
	await pressButton(page, "Send 4 offers");
	await expect(getAssignmentRow(page, "Leo Marsh")).toContainText("Offered");

	await acceptOffer(leo, (await readTrip(leo, trip)).assignments[0]);
	await expect(getAssignmentRow(page, "Ana Ruiz")).toContainText("Seat filled");
	await pressButton(page, "Release 3 other offers");

	await expect(getAssignmentRow(page, "Ana Ruiz")).toContainText("Withdrawn");
	expect(await listAssignmentStates(trip)).toEqual(["withdrawn", "accepted", "withdrawn", "withdrawn"]);
});

test("an offer to a booked pilot needs an override, which History records", async ({ server }) => {
	const acceptedTrip = await createCrewedTrip(server, admin, [ana]);
	const trip = await createPublishedTrip(server, admin);
	await pressButton(getTripCard(page, trip.code), "Pilot seat is open");
	await expect(page.getByRole("group", { name: "Already booked" })).toContainText(`Overlaps trip ${acceptedTrip.code}`);

	await getCandidate(page, "Ana Ruiz").click();
	await pressButton(page, "Send offer");
	await expect(getVisibleText(page, /they can’t accept it while the trips overlap/)).toBeVisible();
	expect(await listAssignmentStates(trip)).toEqual([]);
	await pressButton(page, "Offer anyway");

	await chooseTripAction(page, "History");
	await expect(getVisibleText(page, /^Dana Whitlock overrode an overlap warning for Ana Ruiz/)).toBeVisible();
});

test("a decline shows its reason on the trip and is marked in the picker", async ({ server }) => {
	const trip = await createPublishedTrip(server, admin);
	await declineOffer(leo, await offerSeat(admin, trip, leo), "Recurrent training");
	await openTrip(page, trip.code);
	await expect(getAssignmentRow(page, "Leo Marsh")).toContainText("Recurrent training");
	await pressButton(page, "Assign pilot seat");
	await expect(getCandidate(page.getByRole("group", { name: "Declined this trip" }), "Leo Marsh")).toBeVisible();
});

test("a selected pilot stays in view during a search for another", async ({ server }) => {
	await createPublishedTrip(server, admin);
	await pressButton(page, "Pilot seat is open");
	await getCandidate(page, "Ana Ruiz").click();
	await page.getByRole("searchbox", { name: "Search pilots" }).fill(" LE");
	await expect(getCandidate(page.getByRole("group", { name: "Selected earlier" }), "Ana Ruiz")).toBeChecked();
	await expect(getCandidate(page, "Leo Marsh")).toBeVisible();
});

test("an open picker says so when the seat is filled meanwhile", async ({ server }) => {
	const trip = await createPublishedTrip(server, admin);
	await pressButton(page, "Pilot seat is open");
	await getCandidate(page, "Ana Ruiz").click();
	await acceptOffer(leo, await offerSeat(admin, trip, leo));
	await expect(page.getByRole("dialog")).toContainText("Every seat is filled");
	await expect(getButton(page, "Send offer")).toBeDisabled();
});

test("an offer whose response is lost is reported as sent", async ({ server }) => {
	const trip = await createPublishedTrip(server, admin);
	await page.route("**/trips/*/assignments", async (route) => {
		await route.fetch();
		await route.abort();
	});
	await pressButton(page, "Pilot seat is open");
	await getCandidate(page, "Ana Ruiz").click();
	await pressButton(page, "Send offer");
	await expect(page.getByRole("dialog")).toBeHidden();
	expect(await listAssignmentStates(trip)).toEqual(["offered"]);
});

test("offline, an open seat cannot be assigned and says why", async ({ server }) => {
	await openTrip(page, (await createPublishedTrip(server, admin)).code);
	await expect(getButton(page, "Assign pilot seat")).toBeEnabled();
	await setOffline(true);
	await expect(getButton(page, "Assign pilot seat")).toBeDisabled();
	await expect(getButton(page, "Assign pilot seat")).toContainText("reconnect to fill it");
});

test("the admin sees live who has acknowledged a change", async ({ server }) => {
	const trip = await delayTrip(admin, await createCrewedTrip(server, admin, [ana, leo]), 6);
	await openTrip(page, trip.code);
	await expect(getAssignmentRow(page, "Ana Ruiz")).toContainText("Hasn’t seen latest change");
	await acknowledgeChange(ana, trip);
	await expect(getAssignmentRow(page, "Ana Ruiz")).toContainText("Seen latest change");
	await expect(getAssignmentRow(page, "Leo Marsh")).toContainText("Hasn’t seen latest change");
});

test("Message opens the assignee's thread with the trip code", async ({ server }) => {
	const trip = await createCrewedTrip(server, admin, [ana]);
	await openTrip(page, trip.code);
	await chooseAssignmentAction(page, "Ana Ruiz", "Message");
	await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(`${trip.code}: `);
});

test("Call dials the assignee's number", async ({ server }) => {
	const dialogMessages = [];
	page.on("dialog", (dialog) => {
		dialogMessages.push(dialog.message());
		return dialog.dismiss();
	});
	await openTrip(page, (await createCrewedTrip(server, admin, [ana])).code);
	await chooseAssignmentAction(page, "Ana Ruiz", /^Call/);
	await expect.poll(() => dialogMessages).toEqual([expect.stringContaining("+12015550142")]);
});
