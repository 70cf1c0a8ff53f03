import { QUIET_INSTANT, updatePrefs } from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createTestSession } from "@crewlark/test/support/test-user";
import { beforeEach, expect, test } from "vitest";

const server = setUpTestServer({ now: QUIET_INSTANT });
let pilot;

beforeEach(async () => {
	pilot = await server.createUser("contractor");
});

test("by default every event and mail are on, and quiet hours are off", async () => {
	expect(await pilot.api.getNotificationPrefs()).toEqual({
		userId: pilot.id,
		newAssignment: true,
		tripChanged: true,
		assignmentResponse: true,
		newMessage: true,
		quietHours: false,
		quietStart: "22:00",
		quietEnd: "07:00",
		timeZone: "UTC",
		timeZonePinned: false,
		pausedUntil: null,
		wakeForImminentTrips: false,
		emailMissed: true,
	});
});

test("concurrent changes of different fields are all kept", async () => {
	const changes = { newAssignment: false, newMessage: false, quietHours: true, quietEnd: "08:00" };
	await Promise.all(Object.entries(changes).map(([field, value]) => updatePrefs(pilot, { [field]: value })));
	expect(await pilot.api.getNotificationPrefs()).toMatchObject(changes);
});

test("a change is announced to the user's other device", async () => {
	const tabletSocket = await (await createTestSession(server, pilot.id)).openSocket();
	await updatePrefs(pilot, { quietHours: true });
	expect(await tabletSocket.takeFrame("preferences.updated")).toEqual({ userId: pilot.id });
});

test("times and zones are normalised", async () => {
	expect(await updatePrefs(pilot, { quietEnd: " 6:30", timeZone: "america/los angeles" })).toMatchObject({
		quietEnd: "06:30",
		timeZone: "America/Los_Angeles",
	});
});

test("the zone follows the phone and the wall times stay", async () => {
	await updatePrefs(pilot, { timeZone: "America/New_York" });
	expect(await updatePrefs(pilot, { deviceTimeZone: "Asia/Dubai" })).toMatchObject({
		timeZone: "Asia/Dubai",
		quietStart: "22:00",
		quietEnd: "07:00",
	});
});

test("a pinned zone ignores the phone", async () => {
	await updatePrefs(pilot, { timeZone: "America/New_York", timeZonePinned: true });
	expect((await updatePrefs(pilot, { deviceTimeZone: "Asia/Dubai" })).timeZone).toBe("America/New_York");
});

test.each([
	["quietEnd", "22:00"],
	["quietStart", "07:00"],
	["quietStart", "24:00"],
	["timeZone", "Mars/Olympus"],
	["pausedUntil", "2027-06-10T04:29:00Z"],
	["pausedUntil", "2027-06-17T04:31:00Z"],
	["newMessage", "no"],
])("%s %j is rejected on its field and nothing is saved", async (field, value) => {
	await expect(updatePrefs(pilot, { quietHours: true, [field]: value })).rejects.toMatchObject({
		status: 400,
		fields: { [field]: expect.any(String) },
	});
	expect((await pilot.api.getNotificationPrefs()).quietHours).toBe(false);
});
