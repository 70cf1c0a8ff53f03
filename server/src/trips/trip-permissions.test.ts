import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	acceptOffer,
	cancelTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	offerSeats,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: "2027-05-01T12:00:00Z" });
const INSUFFICIENT_PRIVILEGE = "42501";
const STAFF = ["admin", "developer"];
const CREW = ["accepted", "offered"];
const ASSIGNEES = [...CREW, "declined"];
const callerIds = { anonymous: null };
/** The values of the `:name` placeholders in each statement. */
let ids;

beforeAll(async () => {
	const users = { admin: await server.createUser("admin"), developer: await server.createUser("developer") };
	for (const name of [...ASSIGNEES, "withdrawn", "outsider"]) users[name] = await server.createUser("contractor");
	for (const [name, user] of Object.entries(users)) callerIds[name] = user.id;
	const { admin, accepted, offered, declined, withdrawn } = users;

	const trip = await delayTrip(
		admin,
		await createCrewedTrip(server, admin, [accepted], { seats: { pilot: 2, mechanic: 1 } }),
		1,
	);
	const offers = await offerSeats(admin, trip, [offered, declined, withdrawn]);
	await declineOffer(declined, offers[1]);
	await withdrawAssignment(admin, offers[2]);
	await delayTrip(admin, trip, 1);

	// The API never assigns a draft. This row shows that the policies would hide the draft even so.
	const draft = await createDraftTrip(server, admin, { aircraft: { registration: "N1DRAFT", type: "Falcon 8X" } });
	await server.database.query(
		"insert into assignments (trip_id, user_id, crew_type, created_at) values ($1, $2, 'pilot', now())",
		[draft.id, offered.id],
	);
	ids = { ...callerIds, trip: trip.id, draft: draft.id, aircraft: trip.aircraftId };
});

function runAs(callerName, statement) {
	const text = statement.replace(/(?<!:):(\w+)/g, (_placeholder, name) => `'${ids[name]}'::uuid`);
	return server.database.queryAsUser(callerIds[callerName], text);
}

/** Lists the callers for whom `statement` returns or changes a row. */
async function listAllowedCallers(statement) {
	const allowedNames = [];
	for (const callerName of Object.keys(callerIds)) {
		try {
			if ((await runAs(callerName, statement)).rowCount > 0) allowedNames.push(callerName);
		} catch (error) {
			if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
		}
	}
	return allowedNames;
}

const buildTripInsert = (status) => `
	insert into trips (code, aircraft_id, status, start_at, end_at, start_date, end_date, start_tz, end_tz, route, created_by, updated_by, updated_at)
	values ('NEW', :aircraft, '${status}', '2027-06-01', '2027-06-02', '2027-06-01', '2027-06-02', 'UTC', 'UTC', '{}', app.get_caller_id(), :admin, now())`;
const buildOfferInsert = (tripPlaceholder) =>
	`insert into assignments (trip_id, user_id, crew_type, created_at) values (${tripPlaceholder}, :outsider, 'pilot', now())`;
const buildStateUpdate = (holder, state) =>
	`update assignments set state = '${state}' where trip_id = :trip and user_id = :${holder}`;

test.each([
	["select from trips where id = :trip", [...STAFF, ...ASSIGNEES]],
	["select from trip_legs where trip_id = :trip", [...STAFF, ...ASSIGNEES]],
	["select from crew_requirements where trip_id = :trip", [...STAFF, ...ASSIGNEES]],
	["select from aircraft where id = :aircraft", [...STAFF, ...ASSIGNEES]],
	["select from trips where id = :draft", STAFF],
	["select from trip_legs where trip_id = :draft", STAFF],
	["select from crew_requirements where trip_id = :draft", STAFF],
	["select from aircraft where registration = 'N1DRAFT'", STAFF],
	["select from assignments where user_id = :declined", [...STAFF, "declined"]],
	["select from trip_revisions where version = 2", [...STAFF, "accepted"]],
	["select from trip_revisions where version = 3", [...STAFF, ...CREW]],
])("reading: %s returns rows to %j", async (statement, expectedCallers) => {
	expect(await listAllowedCallers(statement)).toEqual(expectedCallers);
});

test.each([
	["create a trip", ["admin"], buildTripInsert("draft")],
	["create a confirmed trip", [], buildTripInsert("confirmed")],
	["edit a trip", ["admin"], "update trips set notes = 'x'"],
	["change a trip's creator", [], "update trips set created_by = :developer"],
	["delete a trip", [], "delete from trips"],
	["create an aircraft", ["admin"], "insert into aircraft (registration, type) values ('N2', 'x')"],
	["edit an aircraft", ["admin"], "update aircraft set type = 'x'"],
	["rename an aircraft", [], "update aircraft set registration = 'N2' where id = :aircraft"],
	[
		"add a leg",
		["admin"],
		`insert into trip_legs (trip_id, seq, origin, destination, depart_at, arrive_at, origin_tz, destination_tz)
		values (:trip, 2, 'KPBI', 'KTEB', '2027-06-01', '2027-06-02', 'UTC', 'UTC')`,
	],
	["delete a leg", ["admin"], "delete from trip_legs"],
	[
		"add a requirement",
		["admin"],
		"insert into crew_requirements (trip_id, crew_type, count) values (:trip, 'manager', 1)",
	],
	["change a seat count", ["admin"], "update crew_requirements set count = 3"],
	["write the fill", [], "update crew_requirements set accepted_count = 1"],
	["delete an unfilled requirement", ["admin"], "delete from crew_requirements where crew_type = 'mechanic'"],
	["delete a requirement with an acceptance", [], "delete from crew_requirements where accepted_count > 0"],
	[
		"add a revision",
		["admin"],
		"insert into trip_revisions values (:trip, 9, '{}', '{}', true, app.get_caller_id(), now())",
	],
	["edit a revision", [], "update trip_revisions set before = '{}'"],
	["delete a revision", [], "delete from trip_revisions"],
	["offer a published trip", ["admin"], buildOfferInsert(":trip")],
	["offer a draft", [], buildOfferInsert(":draft")],
	[
		"insert an acceptance",
		[],
		"insert into assignments (trip_id, user_id, crew_type, state, created_at) values (:trip, :outsider, 'pilot', 'accepted', now())",
	],
	["accept an offer", ["offered"], buildStateUpdate("offered", "accepted")],
	["decline an offer", ["offered"], buildStateUpdate("offered", "declined")],
	["withdraw an offer", ["admin"], buildStateUpdate("offered", "withdrawn")],
	["turn an acceptance into an offer", [], buildStateUpdate("accepted", "offered")],
	["accept after declining", [], buildStateUpdate("declined", "accepted")],
	["accept after a withdrawal", [], buildStateUpdate("withdrawn", "accepted")],
	["move an assignment to another trip", [], "update assignments set trip_id = :draft where user_id = :accepted"],
	["delete an assignment", [], "delete from assignments"],
])("writing: the callers who can %s are %j", async (_name, expectedCallers, statement) => {
	expect(await listAllowedCallers(statement)).toEqual(expectedCallers);
});

test.each([
	["select where app.is_assigned_to_trip(:trip)", ASSIGNEES],
	["select where app.is_assigned_to_trip(:draft)", []],
	["select where app.is_assigned_to_aircraft(:aircraft)", ASSIGNEES],
	["select from app.list_co_crew(:trip)", CREW],
	["select where app.get_trip_editor_name(:trip, :admin) is not null", ASSIGNEES],
	["select where app.get_trip_editor_name(:trip, :outsider) is not null", []],
	["select app.list_trip_audience(:trip)", ["admin", ...ASSIGNEES]],
	["select from app.search_trips('CL')", STAFF],
])("definer functions: %s returns rows to %j", async (statement, expectedCallers) => {
	expect(await listAllowedCallers(statement)).toEqual(expectedCallers);
});

test("app.lock_trip locks rows only for an admin or an assignee", async () => {
	// A row lock is the first thing that gives the transaction an id.
	const statement = `
		select from (select app.lock_trip(:trip, '{}'), pg_current_xact_id_if_assigned() as transaction_id offset 0) as result
		where transaction_id is not null`;
	expect(await listAllowedCallers(statement)).toEqual(["admin", ...ASSIGNEES]);
});

describe("app.record_trip_status", () => {
	test.each(["anonymous", "developer", "withdrawn", "outsider"])("rejects the caller %s", async (callerName) => {
		await expect(runAs(callerName, "select app.record_trip_status(:trip, 'confirmed', now())")).rejects.toMatchObject({
			code: INSUFFICIENT_PRIVILEGE,
		});
	});

	test.each(["draft", "confirmed", "in_progress", "completed", "cancelled"])(
		"does not let an assignee make an unfilled trip %s",
		async (status) => {
			await expect(
				runAs("accepted", `select app.record_trip_status(:trip, '${status}', '2099-01-01')`),
			).rejects.toThrow("cannot change");
		},
	);
});

test("the database rejects an acceptance beyond the seat count", async () => {
	const admin = await server.createUser("admin");
	const pilots = [await server.createUser("contractor"), await server.createUser("contractor")];
	const [offer] = await offerSeats(admin, await createPublishedTrip(server, admin), pilots);
	await acceptOffer(pilots[0], offer);
	await expect(server.database.queryAsUser(pilots[1].id, "update assignments set state = 'accepted'")).rejects.toThrow(
		"crew_requirements_fill_check",
	);
});

test("an admin cannot update a cancelled trip", async () => {
	const admin = await server.createUser("admin");
	const { id } = await cancelTrip(admin, await createPublishedTrip(server, admin));
	expect(
		await server.database.queryAsUser(admin.id, "update trips set status = 'published' where id = $1", [id]),
	).toMatchObject({ rowCount: 0 });
});
