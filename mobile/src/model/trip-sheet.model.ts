import { checkSeatOffer } from "@crewlark/domain/assignments/assignment-actions";
import type { TripSummary } from "@crewlark/domain/trips/trip.schema";
import type { CrewType } from "@crewlark/domain/users/user.schema";

/** The open sheet of an admin's Trip detail. Holds ids and not rows, so that the sheet follows live changes. */
export type TripSheetState =
	| { kind: "actions" | "delay" | "duplicate" | "cancel" | "complete" }
	| { kind: "assign"; crewType: CrewType }
	| { kind: "assignment" | "replace" | "withdraw"; assignmentId: string };

/** The sheet that resolves the first attention reason of `trip`. Undefined for a seat that takes no offers. */
export function findAttentionSheet(trip: TripSummary, now: Date): TripSheetState | undefined {
	const [reason] = trip.attention;
	if (!reason) return undefined;
	const { kind, crewType, assignmentId } = reason;
	if (kind === "seat_open" || assignmentId === null) {
		return checkSeatOffer(trip, crewType, now) ? undefined : { kind: "assign", crewType };
	}
	return { kind: "assignment", assignmentId };
}
