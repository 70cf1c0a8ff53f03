import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import { canContractorReadTrip, listCoCrew } from "@crewlark/domain/assignments/crew-visibility";
import { getMyTripsSection } from "@crewlark/domain/assignments/my-trips-sections";
import { DAY_MS } from "@crewlark/domain/time/duration";
import { listAttentionReasons } from "@crewlark/domain/trips/trip-attention";
import { hasCrewChange } from "@crewlark/domain/trips/trip-change";
import { doTripsOverlap } from "@crewlark/domain/trips/trip-overlap";
import { isCurrentTrip } from "@crewlark/domain/trips/trip-status";
import { TRIP_STATUSES } from "@crewlark/domain/trips/trip.schema";
import fc from "fast-check";
import { expect, test } from "vitest";
import { setUpTestServer } from "../support/set-up-test-server";
import { createTestSession } from "../support/test-user";
import { drainTripFrames } from "../support/trip-events";
import { readTrip } from "../support/trip-fixtures";
import { actionArbitrary, performAction } from "./crewing-actions";

/** Runs cross the clock change in New York on 14 March. */
const START_TIME = "2027-03-11T12:00:00Z";
const ACTION_COUNT = 60;
const FRAME_TYPES = ["trip.updated", "assignment.updated", "user.updated", "profile.updated"];
const server = setUpTestServer({ limits: { sweepIntervalMs: 25, requestsPerUserPerMinute: 1_000_000 } });

async function createFirm(codePrefix) {
	server.clock.setTime(START_TIME);
	const admin = await server.createUser("admin");
	const contractors = [];
	for (const crewType of ["pilot", "pilot", "pilot", "flight_attendant"]) {
		contractors.push(await server.createUser("contractor", { crewType }));
	}
	for (const user of [admin, ...contractors]) Object.assign(user, { socket: await user.openSocket(), trips: [] });
	return { server, codePrefix, admin, contractors };
}

/** Reads both periods of a list and tags each trip with its period. */
async function listBothPeriods(listTrips) {
	const pages = await Promise.all(
		["current", "past"].map(async (period) => (await listTrips(period)).items.map((trip) => ({ ...trip, period }))),
	);
	return pages.flat();
}

async function readAdminTrips({ admin, codePrefix }) {
	const summaries = await listBothPeriods((period) => admin.api.listTrips({ query: { period, q: codePrefix } }));
	// Codes are numbered in order of creation.
	summaries.sort((first, second) => first.code.localeCompare(second.code, "en", { numeric: true }));
	return Promise.all(summaries.map(async (summary) => ({ ...summary, ...(await readTrip(admin, summary)) })));
}

function readOwnTrips(contractor) {
	return listBothPeriods((period) => contractor.api.listMyTrips({ query: { period } }));
}

/** Signs a reactivated contractor in again. Resolves to the active contractors. */
async function listActiveContractors({ contractors }) {
	const inactiveUsers = await server.database.query("select id from users where not active");
	for (const contractor of contractors) {
		if (inactiveUsers.some(({ id }) => id === contractor.id)) {
			contractor.socket = null;
		} else if (!contractor.socket) {
			Object.assign(contractor, await createTestSession(server, contractor.id));
			Object.assign(contractor, { socket: await contractor.openSocket(), trips: await readOwnTrips(contractor) });
		}
	}
	return contractors.filter(({ socket }) => socket);
}

function expectStatusToMatchFill(trip, now) {
	for (const { crewType, count, acceptedCount } of trip.requirements) {
		const acceptances = trip.assignments.filter((other) => other.state === "accepted" && other.crewType === crewType);
		expect(acceptances).toHaveLength(acceptedCount);
		expect(acceptedCount).toBeLessThanOrEqual(count);
	}
	const isFilled = trip.requirements.every(({ count, acceptedCount }) => acceptedCount === count);
	const isValidByStatus = {
		draft: trip.assignments.length === 0,
		published: !isFilled,
		confirmed: isFilled && now < Date.parse(trip.startAt),
		in_progress: now < Date.parse(trip.endAt) + DAY_MS,
		completed: true,
		cancelled: !trip.assignments.some(isOpenAssignment),
	};
	expect(isValidByStatus[trip.status], `${trip.code} is ${trip.status}`).toBe(true);
}

/** Rules that exist in SQL as well as in the domain package give the same result. */
function expectQueriesToMatchRules(trip, allTrips, now) {
	expect(trip.attention).toEqual(listAttentionReasons(trip, now));
	expect(trip.period === "current").toBe(isCurrentTrip(trip, now));
	for (const assignment of trip.assignments.filter(isOpenAssignment)) {
		const expectedTrips = allTrips.filter(
			(other) =>
				other !== trip &&
				doTripsOverlap(trip, other) &&
				other.assignments.some(({ userId, state }) => userId === assignment.userId && state === "accepted"),
		);
		expect(listCodes(assignment.overlappingTrips)).toEqual(listCodes(expectedTrips));
	}
}

function expectOnlyOwnData(contractor, ownTrips, allTrips, now) {
	expect(listCodes(ownTrips)).toEqual(listCodes(allTrips.filter((trip) => canContractorReadTrip(trip, contractor.id))));
	for (const ownTrip of ownTrips) {
		const trip = allTrips.find(({ id }) => id === ownTrip.id);
		expect(ownTrip.assignments).toEqual(
			trip.assignments.filter(({ userId, state }) => userId === contractor.id && state !== "withdrawn"),
		);
		expect(ownTrip.coCrew).toEqual(listCoCrew(trip, contractor.id));
		expect(ownTrip.period === "past").toBe(getMyTripsSection(ownTrip, now) === "past");
		expect(hasCrewChange(ownTrip.pendingChange?.before ?? ownTrip, ownTrip)).toBe(
			ownTrip.assignments.at(-1).acknowledgement === "pending",
		);
	}
}

/** Every trip that changed for the user was announced, and a contractor heard of no trip that was hidden from them. */
function expectEventsToMatchChanges({ role, trips: previousTrips }, frames, currentTrips) {
	const readableIds = [...previousTrips, ...currentTrips].map(({ id }) => id);
	const isUnannounced = (trip) => !frames.some((frame) => doesFrameAnnounceTrip(frame, trip));
	expect(currentTrips.filter(isUnannounced)).toEqual(previousTrips.filter(isUnannounced));
	if (role === "contractor")
		expect(frames.filter(({ data }) => data.tripId && !readableIds.includes(data.tripId))).toEqual([]);
}

/** A change to a person has no `trip.updated` for each of their past trips; these two frames cover those. */
function doesFrameAnnounceTrip({ type, data }, trip) {
	if (type === "user.updated" || type === "profile.updated")
		return trip.period === "past" && trip.assignments.some(({ userId }) => userId === data.userId);
	return type === "trip.updated" && data.tripId === trip.id;
}

function listCodes(trips) {
	return trips.map(({ code }) => code).sort();
}

async function verifyFirm(firm) {
	const now = server.clock.now().getTime();
	const contractors = await listActiveContractors(firm);
	const users = [firm.admin, ...contractors];
	const framesByUser = await drainTripFrames(
		server,
		users.map(({ socket }) => socket),
		FRAME_TYPES,
	);
	const tripsByUser = await Promise.all([readAdminTrips(firm), ...contractors.map(readOwnTrips)]);
	const [allTrips] = tripsByUser;

	for (const trip of allTrips) {
		expectStatusToMatchFill(trip, now);
		expectQueriesToMatchRules(trip, allTrips, now);
	}
	for (const [index, user] of users.entries()) {
		if (user !== firm.admin) expectOnlyOwnData(user, tripsByUser[index], allTrips, now);
		expectEventsToMatchChanges(user, framesByUser[index], tripsByUser[index]);
		user.trips = tripsByUser[index];
	}
}

test(
	"random actions and clock moves keep status, fill, visibility and events consistent",
	{ timeout: 240_000 },
	async () => {
		const reachedStatuses = new Set();
		let runCount = 0;
		const property = fc.asyncProperty(
			fc.array(actionArbitrary, { minLength: ACTION_COUNT, maxLength: ACTION_COUNT }),
			async (actions) => {
				const firm = await createFirm(`RUN${runCount++}T`);
				for (const action of actions) {
					await performAction(firm, firm.admin.trips, action);
					await verifyFirm(firm);
					for (const { status } of firm.admin.trips) reachedStatuses.add(status);
				}
			},
		);
		await fc.assert(property, { seed: 20270314, numRuns: 4, unbiased: true, endOnFailure: true });
		expect(reachedStatuses).toEqual(new Set(TRIP_STATUSES));
	},
);
