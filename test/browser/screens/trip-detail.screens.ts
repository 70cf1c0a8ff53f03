import { HOUR_MS } from "@crewlark/domain/time/duration";
import { toLocalDateTime } from "@crewlark/domain/time/local-time";
import { findAirport } from "@crewlark/server/airports/airport-directory";
import { acceptOffer, createPublishedTrip, declineOffer, offerSeat, offerSeats } from "../../support/trip-fixtures";
import { getVisibleText, pressButton } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { test } from "../support/fixtures";
import {
	chooseTripAction,
	getAssignmentRow,
	getCandidate,
	getTripSummary,
	openTrip,
	searchTrips,
} from "../support/trip-actions";
import { TEST_NOW, VIEWPORTS } from "../support/environment";

const DELAYED_TRIP_CODE = "CL-1012";
const DECLINED_TRIP_CODE = "CL-1013";
const DRAFT_TRIP_CODE = "CL-1018";
const WORLD_TOUR_ROUTE = "KTEB EGLF LFPB OMDW VNKT WSSL RJTT PHNL KVNY MMSD SBGR TNCM KTEB".split(" ");

test.use({ hasSampleFirm: true });

/** Selects the trip in two panes, so that wide screenshots show it beside the list. */
async function openTripDetail({ openApp, getSampleUser }, code: string, searchText = "") {
	const app = await openApp(await getSampleUser("Dana Whitlock"), { viewport: VIEWPORTS.tablet });
	await searchTrips(app.page, searchText);
	await openTrip(app.page, code);
	await getTripSummary(app.page).waitFor();
	return app;
}

function buildWorldTourLegs() {
	const formatLocalTime = (code: string, hoursFromNow: number) =>
		toLocalDateTime(Date.parse(TEST_NOW) + hoursFromNow * HOUR_MS, findAirport(code).tz);
	return WORLD_TOUR_ROUTE.slice(1).map((destination, index) => {
		const origin = WORLD_TOUR_ROUTE[index];
		const departureHours = 100 + index * 30 - (index % 2) * 21.5;
		return {
			origin,
			destination,
			departLocal: formatLocalTime(origin, departureHours),
			arriveLocal: formatLocalTime(destination, departureHours + 6.75),
		};
	});
}

defineScreen("trip-detail", async (fixtures) => (await openTripDetail(fixtures, DELAYED_TRIP_CODE)).page);

defineScreen("trip-detail-draft-offline", async (fixtures) => {
	const { page, setOffline } = await openTripDetail(fixtures, DRAFT_TRIP_CODE, DRAFT_TRIP_CODE);
	await setOffline(true);
	await getVisibleText(page, /^You’re offline/).waitFor();
	return page;
});

async function openWorldTour(fixtures) {
	const { server, getSampleUser } = fixtures;
	const admin = await getSampleUser("Marcus Bell");
	const trip = await createPublishedTrip(server, admin, {
		code: "WORLD-TOUR-2027-WEST",
		aircraft: { registration: "VP-CWWW", type: "Bombardier Global 7500 Executive Long Range" },
		legs: buildWorldTourLegs(),
		seats: { pilot: 2, mechanic: 1, manager: 1 },
	});
	const pilot = await server.createUser("contractor", { name: "Maximiliana Featherstonehaugh-Cholmondeley" });
	await acceptOffer(pilot, await offerSeat(admin, trip, pilot));
	await admin.api.deactivateUser({ params: { id: pilot.id }, body: {} });
	await offerSeat(admin, trip, await getSampleUser("Ana Ruiz"), { overrideOverlap: true });

	const mechanics = await Promise.all(
		["Oluwaseun Adébáyọ̀ Montgomery", "Kit Lo", "Sam Reid"].map((name) =>
			server.createUser("contractor", { name, crewType: "mechanic" }),
		),
	);
	const offers = await offerSeats(admin, trip, mechanics);
	await acceptOffer(mechanics[0], offers[0]);
	await declineOffer(mechanics[1], offers[1], "My passport is with the consulate until the end of the month, sorry.");
	return (await openTripDetail(fixtures, trip.code)).page;
}

defineScreen("trip-detail-long-names", openWorldTour);

defineScreen("trip-detail-twelve-legs", async (fixtures) => {
	const page = await openWorldTour(fixtures);
	await page.getByRole("group", { name: "Legs" }).evaluate((element) => element.scrollIntoView());
	return page;
});

defineScreen("trip-actions", async (fixtures) => {
	const { page } = await openTripDetail(fixtures, DELAYED_TRIP_CODE);
	await pressButton(page, "Trip actions");
	return page;
});

defineScreen("trip-assignment-actions", async (fixtures) => {
	const { page } = await openTripDetail(fixtures, DELAYED_TRIP_CODE);
	await getAssignmentRow(page, "Jide Oke").getByRole("button").first().click();
	return page;
});

defineScreen("trip-cancel", async (fixtures) => {
	const { page } = await openTripDetail(fixtures, DELAYED_TRIP_CODE);
	await chooseTripAction(page, "Cancel trip");
	return page;
});

defineScreen("trip-assign-crew", async (fixtures) => {
	const { page } = await openTripDetail(fixtures, DECLINED_TRIP_CODE);
	await pressButton(page, "Assign pilot seat");
	await getCandidate(page, "Jide Oke").click();
	await getCandidate(page, "Owen Price").click();
	await getCandidate(page, "Leo Marsh").scrollIntoViewIfNeeded();
	return page;
});

defineScreen("trip-history", async (fixtures) => {
	const { page } = await openTripDetail(fixtures, DELAYED_TRIP_CODE);
	await chooseTripAction(page, "History");
	await getVisibleText(page, "Leg 1 leaves 1 h 30 min later").waitFor();
	return page;
});
