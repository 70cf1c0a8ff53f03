import { isOpenAssignment } from "@crewlark/domain/assignments/assignment-state";
import { HOUR_MS } from "@crewlark/domain/time/duration";
import { isClosedStatus } from "@crewlark/domain/trips/trip-status";
import fc from "fast-check";
import { moveClock } from "../support/trip-events";
import * as fixtures from "../support/trip-fixtures";

const SEAT_CHOICES = [{ pilot: 1 }, { pilot: 1 }, { pilot: 2 }, { pilot: 1, flight_attendant: 1 }];

/** Each action's relative frequency, and a function that performs it. `pick` chooses one element of an array. */
const ACTIONS = {
	create: [
		3,
		({ server, admin, codePrefix, trips, pick }) =>
			pick([fixtures.createDraftTrip, ...Array(4).fill(fixtures.createPublishedTrip)])(server, admin, {
				code: `${codePrefix}-${trips.length}`,
				startInHours: pick([-1, 12, 24, 48, 60, 72]),
				durationHours: pick([6, 12, 36]),
				seats: pick(SEAT_CHOICES),
			}),
	],
	offer: [
		9,
		({ admin, trip, contractors, pick }) =>
			fixtures.offerSeats(admin, trip, [pick(contractors), pick(contractors)], {
				overrideOverlap: pick([true, true, false]),
			}),
	],
	accept: [
		9,
		({ assignee, assignment, trip, pick }) =>
			fixtures.acceptOffer(assignee, assignment, pick([trip.version, trip.version, 1])),
	],
	decline: [2, ({ assignee, assignment }) => fixtures.declineOffer(assignee, assignment, "Unavailable")],
	acknowledge: [
		2,
		({ assignee, trip, pick }) =>
			fixtures.acknowledgeChange(assignee, { ...trip, version: Math.max(1, trip.version - pick([0, 0, 1])) }),
	],
	withdraw: [1, ({ admin, assignment }) => fixtures.withdrawAssignment(admin, assignment)],
	replace: [
		2,
		({ admin, assignment, contractors, pick }) =>
			admin.api.replaceAssignment({
				params: { id: assignment.id },
				body: { userIds: [pick(contractors).id], overrideOverlap: true },
			}),
	],
	release: [1, ({ admin, trip }) => admin.api.releaseOffers({ params: { id: trip.id } })],
	delay: [
		4,
		({ admin, trip, pick }) =>
			fixtures.delayTrip(admin, trip, pick([-24, -12, 12, 24]), { overrideOverlap: pick([true, true, false]) }),
	],
	edit: [
		2,
		({ server, admin, trip, pick }) =>
			fixtures.editTrip(admin, trip, {
				code: pick([trip.code, `${trip.code}X`]),
				requirements: fixtures.buildTripInput(server, { seats: pick(SEAT_CHOICES) }).requirements,
				publish: true,
			}),
	],
	close: [1, ({ admin, trip, pick }) => pick([fixtures.cancelTrip, fixtures.completeTrip])(admin, trip)],
	deactivate: [
		1,
		({ admin, contractors, pick }) =>
			admin.api.deactivateUser({ params: { id: contractors[0].id }, body: { withdrawAccepted: pick([true, false]) } }),
	],
	reactivate: [3, ({ admin, contractors }) => admin.api.reactivateUser({ params: { id: contractors[0].id } })],
	advanceClock: [
		4,
		({ server, pick }) => moveClock(server, server.clock.now().getTime() + pick([1, 6, 12, 24]) * HOUR_MS),
	],
};

export const actionArbitrary = fc.record({
	name: fc.oneof(...Object.entries(ACTIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }))),
	choices: fc.array(fc.nat(1000), { minLength: 6, maxLength: 6 }),
});

/** Performs `action`, or the earlier step that it depends on. A rule may reject it; any other failure is rethrown. */
export async function performAction(firm, trips, { name, choices }) {
	const remainingChoices = [...choices];
	const pick = (values) => values[remainingChoices.pop() % values.length];

	// Most actions go to open trips and assignments, so that a run reaches the later statuses.
	const trip = pick([...trips.slice(-1), ...trips.filter(({ status }) => !isClosedStatus(status)).slice(-3)]);
	const assignments = trip?.assignments ?? [];
	const assignment = pick([...assignments.slice(0, 1), ...assignments.filter(isOpenAssignment)]);
	const assignee = firm.contractors.find(({ id }) => id === assignment?.userId);

	let actionName = trip ? name : "create";
	if (!assignment && ["accept", "decline", "acknowledge", "withdraw", "replace"].includes(actionName))
		actionName = "offer";
	const [, perform] = ACTIONS[actionName];
	try {
		await perform({ ...firm, trips, trip, assignment, assignee, pick });
	} catch (error) {
		if (![401, 404, 409].includes(error.status)) throw error;
	}
}
