import { randomUUID } from "node:crypto";
import { FakeServer } from "../../fake/fake-server";
import {
	cancelTrip,
	createCrewedTrip,
	createDraftTrip,
	createPublishedTrip,
	declineOffer,
	delayTrip,
	offerSeat,
} from "../../support/trip-fixtures";

export const SAMPLE_MESSAGE = "Which hotel are we at? 🙂";
const PAST_TRIP_COUNT = 4;

/** A fake server with one trip in each state that the screens distinguish. Each trip's code names its state. */
export async function createSampleFirm() {
	const server = new FakeServer();
	const admin = server.createUser("admin", { name: "Alex Morgan" });
	const pilot = server.createUser("contractor", { name: "Carlos Reyes", phone: "+12015550142" });
	const secondPilot = server.createUser("contractor", { name: "Dana Whitfield" });
	const developer = server.createUser("developer", { name: "Emeka Obi" });

	for (let index = 1; index <= PAST_TRIP_COUNT; index++) {
		const trip = await createPublishedTrip(server, admin, { code: `DECLINED-${index}`, startInHours: 1000 * index });
		await declineOffer(pilot, await offerSeat(admin, trip, pilot), "Recurrent training");
	}
	const offeredTrip = await createPublishedTrip(server, admin, {
		code: "OFFERED",
		startInHours: 72,
		seats: { pilot: 2 },
	});
	await offerSeat(admin, offeredTrip, pilot);
	const crewedTrip = await createCrewedTrip(server, admin, [pilot, secondPilot], {
		code: "DELAYED",
		startInHours: 96,
		notes: "Catering for six",
	});
	await delayTrip(admin, crewedTrip, 2);
	await cancelTrip(admin, await createCrewedTrip(server, admin, [pilot], { code: "CANCELLED", startInHours: 120 }));
	const draftTrip = await createDraftTrip(server, admin, { code: "DRAFT", startInHours: 144 });

	const thread = await pilot.api.findOrCreateThread({ body: {} });
	const socket = server.openSocket(pilot.getAccessToken(), { onFrame: () => undefined, onClose: () => undefined });
	socket.send({ type: "message.send", data: { id: randomUUID(), threadId: thread.id, body: SAMPLE_MESSAGE } });
	await secondPilot.api.requestDeletion();
	await pilot.api.reportAppCrash({ body: { message: "TypeError: trip is undefined" } });

	return { server, admin, pilot, secondPilot, developer, offeredTrip, draftTrip };
}
