import { randomUUID } from "node:crypto";
import { ROLES } from "@crewlark/domain/users/user.schema";
import { publishEvents } from "@crewlark/server/realtime/publish-events";
import type { TestServer } from "./test-server";
import { waitUntil } from "./wait-until";

/** Sets the clock and waits until the job has processed every trip that is then due. */
export async function moveClock(server: TestServer, instant: string | number | Date): Promise<void> {
	server.clock.setTime(instant);
	await waitUntil(async () => {
		const dueTrips = await server.database.query("select from trips where next_check_at <= $1", [server.clock.now()]);
		return dueTrips.length === 0;
	}, "the timed trip changes");
}

/**
 * Empties each of `sockets` and resolves to the frames of `frameTypes` that each had received. Events arrive
 * in commit order, so a marker event proves that none of the earlier ones is still in transit.
 */
export async function drainTripFrames(
	server: TestServer,
	sockets,
	frameTypes = ["trip.updated", "assignment.updated"],
) {
	const markerId = randomUUID();
	await publishEvents(server.getContext().database.system, [
		{ event: { type: "aircraft.updated", data: { aircraftId: markerId } }, audience: { roles: ROLES } },
	]);
	await Promise.all(
		sockets.map((socket) => socket.takeFrame("aircraft.updated", ({ aircraftId }) => aircraftId === markerId)),
	);
	return sockets.map(({ frames }) => frames.splice(0).filter(({ type }) => frameTypes.includes(type)));
}
