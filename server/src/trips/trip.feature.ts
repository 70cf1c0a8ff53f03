import { acknowledgeChange } from "../assignments/acknowledge-change";
import type { Caller } from "../auth/caller";
import type { Feature } from "../core/feature";
import { registerSweepJob } from "../core/sweep-job";
import { advanceDueTrip } from "./advance-due-trip";
import { buildAttentionCountQuery } from "./attention.queries";
import { createTrip } from "./create-trip";
import { buildTripQuery } from "./load-trip";
import { buildMyTripsQuery } from "./my-trips.queries";
import { allocateTripCode } from "./trip-code";
import { runTripCommand, type TripCommand } from "./trip-command";
import { buildTripHistoryQuery } from "./trip-history.queries";
import { buildTripListQuery, buildUpcomingTripsQuery } from "./trip-list.queries";
import { cancelTrip, completeTrip, publishTrip } from "./trip-status-commands";
import { updateTrip } from "./update-trip";

export const registerTrips: Feature = ({ app, router, context }) => {
	const { database, clock } = context;

	function runCommand(caller: Caller, tripId: string, applyChange: (command: TripCommand) => Promise<void>) {
		return database.runAsUser(caller.id, (transaction) =>
			runTripCommand({ transaction, actor: caller, clock }, { tripId }, applyChange),
		);
	}

	router.addRoute("listTrips", ({ caller, query }) =>
		database.readJsonAsUser(caller.id, buildTripListQuery(caller.role, query, clock.now())),
	);
	router.addRoute("listUpcomingTrips", ({ caller, query }) =>
		database.readJsonAsUser(caller.id, buildUpcomingTripsQuery(caller.role, query, clock.now())),
	);
	router.addRoute("listMyTrips", ({ caller, query }) =>
		database.readJsonAsUser(caller.id, buildMyTripsQuery(query, clock.now())),
	);
	router.addRoute("countAttentionTrips", ({ caller }) =>
		database.readJsonAsUser(caller.id, buildAttentionCountQuery(clock.now())),
	);
	router.addRoute("getTrip", ({ caller, params }) =>
		database.readJsonAsUser(caller.id, buildTripQuery(params.id, caller.role)),
	);
	router.addRoute("listTripHistory", ({ caller, params, query }) =>
		database.readJsonAsUser(caller.id, buildTripHistoryQuery(params.id, query)),
	);

	router.addRoute("reserveTripCode", async ({ caller }) => ({
		code: await database.runAsUser(caller.id, allocateTripCode),
	}));
	router.addRoute("createTrip", ({ caller, body }) =>
		database.runAsUser(caller.id, (transaction) => createTrip({ transaction, actor: caller, clock }, body)),
	);
	router.addRoute("updateTrip", ({ caller, params, body }) =>
		runCommand(caller, params.id, (command) => updateTrip(command, body)),
	);
	router.addRoute("publishTrip", ({ caller, params, body }) =>
		runCommand(caller, params.id, (command) => publishTrip(command, body.version)),
	);
	router.addRoute("cancelTrip", ({ caller, params, body }) =>
		runCommand(caller, params.id, (command) => cancelTrip(command, body.version)),
	);
	router.addRoute("completeTrip", ({ caller, params, body }) =>
		runCommand(caller, params.id, (command) => completeTrip(command, body.version)),
	);
	router.addRoute("acknowledgeTripChange", ({ caller, params, body }) =>
		runCommand(caller, params.id, (command) => acknowledgeChange(command, body.version)),
	);

	registerSweepJob(app, context, { processBatch: () => advanceDueTrip(context) });
};
