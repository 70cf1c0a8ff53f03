import { addDays } from "@crewlark/domain/time/local-time";
import type { TripOptions } from "../../support/trip-fixtures";

// prettier-ignore
const TWELVE_LEG_ROUTE = ["KTEB", "CYQX", "BIKF", "EGLF", "LSGG", "LGAV", "OMDW", "VNKT", "VTBS", "WSSL", "VHHH", "RJTT", "YSSY"];

/** A trip with one leg a day for 12 days, the longest code and a long aircraft type. */
export function buildTwelveLegTrip(startDate: string): TripOptions {
	return {
		code: "WORLD-TOUR-2027-WEST",
		aircraft: { registration: "VP-CWWW", type: "Boeing Business Jet 787-9 Dreamliner VIP" },
		legs: TWELVE_LEG_ROUTE.slice(1).map((destination, index) => ({
			origin: TWELVE_LEG_ROUTE[index],
			destination,
			departLocal: `${addDays(startDate, index)}T08:00`,
			arriveLocal: `${addDays(startDate, index)}T16:30`,
		})),
	};
}
