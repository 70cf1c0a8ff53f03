import { cancelTrip, createPublishedTrip, delayTrip, editTrip, offerSeat, readTrip } from "../support/trip-fixtures";
import { getButton, getVisibleText, pressButton } from "./support/actions";
import {
	buildShuttleLegs,
	chooseTime,
	getItinerary,
	getLegField,
	getTextField,
	openTripAction,
	setSeatCount,
} from "./support/editor-actions";
import { expect, test } from "./support/fixtures";

let otherAdmin, trip, page;
test.beforeEach(async ({ server, openApp }) => {
	const admin = await server.createUser("admin", { name: "Dana Whitlock" });
	otherAdmin = await server.createUser("admin", { name: "Marcus Bell" });
	trip = await createPublishedTrip(server, admin, { legs: buildShuttleLegs(1) });
	({ page } = await openTripAction(openApp, admin, trip.code, "Edit trip"));
	await getTextField(page, "Notes").waitFor();
});

test("acceptance check 10, stale edit: the second admin to save gets the reload notice", async ({ openApp }) => {
	const { page: otherPage } = await openTripAction(openApp, otherAdmin, trip.code, "Edit trip");
	await getTextField(page, "Notes").fill("Second");
	await getTextField(otherPage, "Notes").fill("First");
	await pressButton(otherPage, "Save changes");
	await getItinerary(otherPage).waitFor();

	await pressButton(page, "Save changes");
	await expect(getVisibleText(page, "Not saved. Reload the trip first.")).toBeVisible();
	await expect(getVisibleText(page, "This trip changed; reload")).toBeVisible();
	await expect(getTextField(page, "Notes")).toHaveValue("Second");
	expect((await readTrip(otherAdmin, trip)).notes).toBe("First");
});

test("another admin's save is reported at once and changes the form only on reload", async () => {
	await delayTrip(otherAdmin, trip, 2);
	await expect(getVisibleText(page, "Saved by Marcus Bell. Leg 1 leaves 2 h later.")).toBeVisible();
	await expect(getLegField(page, 1, "Departs")).toContainText("1 Jun 09:00");
	await pressButton(page, "Reload");
	await expect(getLegField(page, 1, "Departs")).toContainText("1 Jun 11:00");
});

test("edits that are kept on reload are saved together with the other admin's", async () => {
	await getTextField(page, "Notes").fill("Vegetarian catering");
	await delayTrip(otherAdmin, trip, 2);
	await pressButton(page, "Reload");
	await pressButton(page, "Keep my edits");
	await pressButton(page, "Save changes");
	await expect(getItinerary(page)).toContainText("11:00 EDT");
	expect((await readTrip(otherAdmin, trip)).notes).toBe("Vegetarian catering");
});

test("edits that are kept on reload still count as unsaved", async () => {
	await setSeatCount(page, "Pilot", 2);
	await editTrip(otherAdmin, trip, { notes: "Theirs" });
	await pressButton(page, "Reload");
	await pressButton(page, "Keep my edits");
	await pressButton(page, "Close editor");
	await expect(page.getByRole("dialog", { name: "Discard your changes?" })).toBeVisible();
});

test("a reload names what both admins changed, and can discard the local edits", async () => {
	await chooseTime(page, 1, "Departs", "2027-06-01T09:30");
	await delayTrip(otherAdmin, trip, 2);
	await pressButton(page, "Reload");
	await expect(page.getByRole("dialog")).toContainText("You both changed leg 1.");
	await pressButton(page, "Discard mine");
	await expect(getLegField(page, 1, "Departs")).toContainText("1 Jun 11:00");
});

test("an offer does not make the editor stale", async ({ server }) => {
	await offerSeat(otherAdmin, trip, await server.createUser("contractor", { name: "Ana Ruiz" }));
	await setSeatCount(page, "Pilot", 0);
	await setSeatCount(page, "Mechanic", 1);
	await expect(getVisibleText(page, "Saving withdraws 1 offer: Ana Ruiz.")).toBeVisible();
	await pressButton(page, "Save changes");
	await expect(getItinerary(page)).toBeVisible();
});

test("a trip that is cancelled meanwhile can no longer be saved", async () => {
	await cancelTrip(otherAdmin, trip);
	await expect(getVisibleText(page, "This trip is cancelled and can’t be changed.")).toBeVisible();
	await expect(getButton(page, "Save changes")).toBeDisabled();
});
