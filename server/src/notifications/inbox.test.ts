import {
	createUserWithDevice,
	listInbox,
	offerNewTrip,
	QUIET_INSTANT,
	waitForDeliveries,
} from "@crewlark/test/support/notice-fixtures";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import {
	acceptOffer,
	acknowledgeChange,
	cancelTrip,
	createCrewedTrip,
	delayTrip,
	offerSeat,
	withdrawAssignment,
} from "@crewlark/test/support/trip-fixtures";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

const server = setUpTestServer({ now: QUIET_INSTANT });
let admin;
let pilot;

beforeAll(async () => {
	admin = await createUserWithDevice(server, "admin");
});
beforeEach(async () => {
	pilot = await createUserWithDevice(server, "contractor");
});

const countUnread = async () => (await pilot.api.countUnreadNotices()).count;
const listCards = async () => (await pilot.api.listNoticeCards({ query: {} })).items;

test("pages list each notice once, newest first", async () => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	await cancelTrip(admin, await delayTrip(admin, trip, 1));
	const firstPage = await pilot.api.listNotices({ query: { limit: 2 } });
	const lastPage = await pilot.api.listNotices({ query: { limit: 2, cursor: firstPage.nextCursor } });
	expect(firstPage.items.map(({ kind }) => kind)).toEqual(["cancellation", "change"]);
	expect(lastPage).toMatchObject({ items: [{ kind: "offer" }], nextCursor: null });
});

test("tripId limits the list to one trip", async () => {
	const { trip } = await offerNewTrip(server, admin, pilot);
	await offerNewTrip(server, admin, pilot);
	expect((await pilot.api.listNotices({ query: { tripId: trip.id } })).items).toMatchObject([
		{ trip: { id: trip.id } },
	]);
});

test.each(["getNotice", "openNotice", "dismissNotice"])(
	"%s responds with 404 for another user's notice",
	async (name) => {
		await offerNewTrip(server, admin, pilot);
		const [{ id }] = await listInbox(pilot);
		const otherPilot = await server.createUser("contractor");
		await expect(otherPilot.api[name]({ params: { id } })).rejects.toMatchObject({ status: 404 });
		expect(await countUnread()).toBe(1);
	},
);

describe("opening", () => {
	test("a notice opens with the earlier notices of its trip only", async () => {
		await offerNewTrip(server, admin, pilot);
		const { trip } = await offerNewTrip(server, admin, pilot);
		await delayTrip(admin, await delayTrip(admin, trip, 1), 1);
		const [, firstChange] = await listInbox(pilot);
		await pilot.api.openNotice({ params: { id: firstChange.id } });
		expect((await listInbox(pilot)).map(({ openedAt }) => openedAt)).toEqual([
			null,
			QUIET_INSTANT,
			QUIET_INSTANT,
			null,
		]);
	});

	test("marking all as read clears the count on every device", async () => {
		await offerNewTrip(server, admin, pilot);
		await offerNewTrip(server, admin, pilot);
		await waitForDeliveries(server, pilot);
		const socket = await pilot.openSocket();
		await pilot.api.openNotices({ body: {} });
		expect(await socket.takeFrame("inbox.updated")).toEqual({ userId: pilot.id });
		expect(await countUnread()).toBe(0);
	});

	test("answering an offer opens it", async () => {
		await acceptOffer(pilot, (await offerNewTrip(server, admin, pilot)).offer);
		expect(await countUnread()).toBe(0);
	});

	test("acknowledging a change opens it", async () => {
		await acknowledgeChange(pilot, await delayTrip(admin, await createCrewedTrip(server, admin, [pilot]), 1));
		expect(await countUnread()).toBe(0);
	});

	test("viewing a cached copy of a cancelled trip does not open the cancellation", async () => {
		const trip = await cancelTrip(admin, await createCrewedTrip(server, admin, [pilot]));
		await pilot.api.openNotices({ body: { tripId: trip.id } });
		expect(await countUnread()).toBe(1);
	});
});

describe("cards", () => {
	test("a cancelled trip leaves a card with its code, route, dates and the time of cancelling", async () => {
		const { code } = await cancelTrip(admin, await createCrewedTrip(server, admin, [pilot]));
		expect(await listCards()).toMatchObject([
			{
				kind: "cancellation",
				createdAt: QUIET_INSTANT,
				trip: { code, route: ["KTEB", "KPBI"], startDate: "2027-06-20", endDate: "2027-06-20" },
			},
		]);
	});

	test("a dismissed card stays in the inbox", async () => {
		await cancelTrip(admin, await createCrewedTrip(server, admin, [pilot]));
		const [{ id }] = await listCards();
		await pilot.api.dismissNotice({ params: { id } });
		expect(await listCards()).toEqual([]);
		expect((await listInbox(pilot))[0]).toMatchObject({ id, openedAt: QUIET_INSTANT });
	});

	test("a new offer replaces the card of a removal", async () => {
		const trip = await createCrewedTrip(server, admin, [pilot]);
		await withdrawAssignment(admin, trip.assignments[0]);
		expect(await listCards()).toMatchObject([{ kind: "removal" }]);
		await offerSeat(admin, trip, pilot);
		expect(await listCards()).toEqual([]);
	});
});
