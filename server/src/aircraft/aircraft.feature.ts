import type { Feature } from "../core/feature";
import { buildAircraftConflictQuery, buildAircraftListQuery } from "./aircraft.queries";
import { updateAircraft } from "./update-aircraft";

export const registerAircraft: Feature = ({ router, context: { clock, database } }) => {
	router.addRoute("listAircraft", ({ caller, query }) =>
		database.readJsonAsUser(caller.id, buildAircraftListQuery(query)),
	);

	router.addRoute("listAircraftConflicts", ({ caller, params, query }) =>
		database.readJsonAsUser(caller.id, buildAircraftConflictQuery(params.id, query)),
	);

	router.addRoute("updateAircraft", (request) =>
		database.runAsUser(request.caller.id, (transaction) => updateAircraft(transaction, request, clock.now())),
	);
};
