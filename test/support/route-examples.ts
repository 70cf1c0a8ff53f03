import { randomUUID } from "node:crypto";
import type { RouteName } from "@crewlark/domain/api/api";
import { HOUR_MS } from "@crewlark/domain/time/duration";
import { sendTestMessage } from "./test-messages";
import type { TestServer } from "./test-server";
import { createTestSession, type TestUser } from "./test-user";
import { buildTripInput, createCrewedTrip, createDraftTrip, createPublishedTrip, offerSeat } from "./trip-fixtures";

export interface Scenario {
	server: TestServer;
	admin: TestUser;
	pilot: TestUser;
	/** The user who will send the request: `admin`, `pilot` or a developer. */
	caller: TestUser;
}

export interface RouteExample {
	params?: Record<string, string>;
	query?: Record<string, unknown>;
	body?: unknown;
}

const buildPageQuery = (filters = {}) => ({ query: { limit: 5, cursor: "", ...filters } });
const buildIdParams = ({ id }: { id: string }) => ({ params: { id } });
const createEmail = () => `${randomUUID()}@example.com`;

async function createOffer({ server, admin, pilot }: Scenario) {
	const trip = await createPublishedTrip(server, admin);
	return { trip, offer: await offerSeat(admin, trip, pilot) };
}

const prepareNothing = () => ({});
const preparePage = () => buildPageQuery();
const prepareUser = async ({ server }: Scenario) => buildIdParams(await server.createUser("contractor"));
const prepareTrip = async (scenario: Scenario) => buildIdParams((await createOffer(scenario)).trip);
const prepareTripCommand = async (scenario: Scenario) => ({ ...(await prepareTrip(scenario)), body: { version: 1 } });
const prepareAssignment = async (scenario: Scenario) => buildIdParams((await createOffer(scenario)).offer);
const prepareAircraft = async ({ server, admin }: Scenario) =>
	buildIdParams((await createDraftTrip(server, admin)).aircraft);
const prepareThread = async ({ pilot }: Scenario) => buildIdParams(await pilot.api.findOrCreateThread({ body: {} }));

async function prepareNotice({ caller }: Scenario) {
	await caller.api.sendTestPush();
	return buildIdParams((await caller.api.listNotices({ query: {} })).items[0]);
}

async function prepareOfferBody({ server }: Scenario) {
	return { body: { userIds: [(await server.createUser("contractor")).id], overrideOverlap: false } };
}

function buildUserBody() {
	return {
		body: { email: createEmail(), name: "Ana Reyes", phone: "+12015550142", role: "contractor", crewType: "pilot" },
	};
}

function buildTripBody({ server }: Scenario) {
	const input = buildTripInput(server, { code: randomUUID().slice(0, 13), notes: "Catering for six" });
	const zones = { originTz: "America/New_York", destinationTz: "America/New_York" };
	return { ...input, legs: input.legs.map((leg) => ({ ...leg, ...zones, id: randomUUID() })), publish: true };
}

/** For each route, creates the rows that it needs and returns a request that succeeds, with its optional fields. */
export const ROUTE_EXAMPLES: Record<RouteName, (scenario: Scenario) => RouteExample | Promise<RouteExample>> = {
	requestCode: () => ({ body: { email: createEmail() } }),
	async verifyCode({ server }) {
		const { email } = await server.createUser("contractor");
		await server.publicApi.requestCode({ body: { email } });
		return { body: { email, code: await server.mailbox.takeSignInCode(email) } };
	},
	async refreshSession({ server, caller }) {
		const { refreshToken } = await (await createTestSession(server, caller.id)).getTokens();
		return { body: { refreshToken } };
	},
	signOut: (scenario) => ROUTE_EXAMPLES.refreshSession(scenario),

	getProfile: prepareNothing,
	updateProfile: () => ({ body: { name: "Ana Reyes", phone: "+12015550142" } }),
	requestDeletion: prepareNothing,
	cancelDeletionRequest: prepareNothing,
	listUsers: () =>
		buildPageQuery({ q: "ana", role: "contractor", crewType: "pilot", active: true, deletionRequested: false }),
	countDeletionRequests: prepareNothing,
	getUser: prepareUser,
	inviteUser: buildUserBody,
	updateUser: async (scenario) => ({ ...(await prepareUser(scenario)), ...buildUserBody() }),
	resendInvitation: prepareUser,
	deactivateUser: async (scenario) => ({ ...(await prepareUser(scenario)), body: { withdrawAccepted: true } }),
	reactivateUser: prepareUser,
	async completeDeletion({ server }) {
		const user = await server.createUser("contractor");
		await user.api.requestDeletion();
		return buildIdParams(user);
	},

	searchAirports: () => buildPageQuery({ q: "teb" }),
	listAircraft: () => buildPageQuery({ q: "N6", active: true }),
	updateAircraft: async (scenario) => ({
		...(await prepareAircraft(scenario)),
		body: { type: "G650ER", active: true },
	}),
	listAircraftConflicts: async (scenario) => ({
		...(await prepareAircraft(scenario)),
		...buildPageQuery({ startAt: "2027-05-10T09:00:00Z", endAt: "2027-05-11T09:00:00Z", excludeTripId: randomUUID() }),
	}),

	listTrips: ({ pilot }) =>
		buildPageQuery({
			status: "published",
			from: "2027-05-01",
			to: "2027-05-31",
			q: "CL",
			attention: false,
			period: "current",
			userId: pilot.id,
		}),
	listUpcomingTrips: preparePage,
	listMyTrips: () => buildPageQuery({ period: "current" }),
	countAttentionTrips: prepareNothing,
	reserveTripCode: prepareNothing,
	getTrip: prepareTrip,
	listTripHistory: async (scenario) => ({ ...(await prepareTrip(scenario)), ...buildPageQuery() }),
	createTrip: (scenario) => ({ body: buildTripBody(scenario) }),
	updateTrip: async (scenario) => ({
		...(await prepareTrip(scenario)),
		body: { ...buildTripBody(scenario), version: 1, overrideOverlap: false },
	}),
	publishTrip: async ({ server, admin }) => ({
		...buildIdParams(await createDraftTrip(server, admin)),
		body: { version: 1 },
	}),
	cancelTrip: prepareTripCommand,
	async completeTrip({ server, admin }) {
		const trip = await createCrewedTrip(server, admin, [await server.createUser("contractor")], { startInHours: -1 });
		return { ...buildIdParams(trip), body: { version: 1 } };
	},
	acknowledgeTripChange: prepareTripCommand,

	listCandidates: async (scenario) => ({
		...(await prepareTrip(scenario)),
		...buildPageQuery({ crewType: "pilot", q: "a" }),
	}),
	createOffers: async (scenario) => ({ ...(await prepareTrip(scenario)), ...(await prepareOfferBody(scenario)) }),
	replaceAssignment: async (scenario) => ({
		...(await prepareAssignment(scenario)),
		...(await prepareOfferBody(scenario)),
	}),
	respondToAssignment: async (scenario) => ({
		...(await prepareAssignment(scenario)),
		body: { response: "decline", tripVersion: 1, reason: "Away" },
	}),
	withdrawAssignment: prepareAssignment,
	releaseOffers: prepareTrip,

	listThreads: () => buildPageQuery({ q: "ana" }),
	findOrCreateThread: ({ pilot }) => ({ body: { contractorId: pilot.id } }),
	countUnreadMessages: prepareNothing,
	getThread: prepareThread,
	listMessages: async (scenario) => ({ ...(await prepareThread(scenario)), ...buildPageQuery() }),
	async markThreadRead(scenario) {
		const { params } = await prepareThread(scenario);
		const socket = await scenario.pilot.openSocket();
		const message = await sendTestMessage(socket, params.id);
		socket.close();
		return { params, body: { messageId: message.id } };
	},

	getNotificationPrefs: prepareNothing,
	updateNotificationPrefs: ({ server }) => ({
		body: {
			newMessage: true,
			quietHours: true,
			quietStart: "22:00",
			quietEnd: "07:00",
			timeZone: "America/New_York",
			timeZonePinned: false,
			deviceTimeZone: "Asia/Dubai",
			pausedUntil: new Date(server.clock.now().getTime() + HOUR_MS).toISOString(),
		},
	}),
	registerDeviceToken: () => ({ body: { token: randomUUID(), platform: "ios" } }),
	deleteDeviceToken: prepareNothing,
	getPushRoute: prepareNothing,
	sendTestPush: prepareNothing,
	listNotices: () => buildPageQuery({ tripId: randomUUID() }),
	countUnreadNotices: prepareNothing,
	listNoticeCards: preparePage,
	getNotice: prepareNotice,
	openNotice: prepareNotice,
	openNotices: () => ({ body: { tripId: randomUUID() } }),
	dismissNotice: prepareNotice,
	listTripDeliveries: prepareTrip,
	remindAssignment: prepareAssignment,

	listAuditEntries: ({ admin }) => buildPageQuery({ entity: "trip", actorId: admin.id }),
	checkHealth: prepareNothing,
	getServerInfo: prepareNothing,
	listErrors: preparePage,
	reportAppCrash: () => ({ body: { message: "TypeError: trip is undefined" } }),
};
