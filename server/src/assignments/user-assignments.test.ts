import { waitUntil } from "@crewlark/test/support/wait-until";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createPublishedTrip, delayTrip, readTrip } from "@crewlark/test/support/trip-fixtures";
import { expect, test } from "vitest";
import { withOwnerConnection } from "../database/owner-connection";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });

function waitForBlockedRequests(requestCount) {
	return waitUntil(async () => {
		const backends = await server.database.query(
			"select from pg_stat_activity where datname = current_database() and application_name = 'crewlark_app' and wait_event_type = 'Lock'",
		);
		return backends.length === requestCount;
	}, `${requestCount} blocked requests`);
}

test("an offer that commits while a deactivation waits for the user is withdrawn without a deadlock", async () => {
	const admin = await server.createUser("admin");
	const pilot = await server.createUser("contractor");
	const trip = await createPublishedTrip(server, admin);

	await withOwnerConnection(server.database.url, async (client) => {
		await client.query("begin; set local role crewlark_app");
		await client.query("select app.set_caller($1)", [admin.id]);
		await client.query("select app.lock_trip($1, $2)", [trip.id, [pilot.id]]);
		await client.query(
			"insert into assignments (trip_id, user_id, crew_type, created_at) values ($1, $2, 'pilot', $3)",
			[trip.id, pilot.id, server.clock.now()],
		);

		// After the commit, the deactivation holds the user and needs the trip, and the edit holds the trip and needs the user.
		const deactivation = admin.api.deactivateUser({ params: { id: pilot.id }, body: {} });
		await waitForBlockedRequests(1);
		const edit = delayTrip(admin, trip, 1);
		await waitForBlockedRequests(2);
		await Promise.all([client.query("commit"), deactivation, edit]);
	});
	expect(await readTrip(admin, trip)).toMatchObject({ version: 2, assignments: [{ state: "withdrawn" }] });
});
