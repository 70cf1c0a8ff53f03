import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { CrewType } from "@crewlark/domain/users/user.schema";

/** Holds ids and not rows, so that an open sheet follows live changes. */
export type TripSheetState =
	| { kind: "actions" | "delay" | "duplicate" | "cancel" | "complete" }
	| { kind: "assign"; crewType: CrewType }
	| { kind: "assignment" | "replace" | "withdraw"; assignmentId: string };

export interface TripDetailHandlers {
	openSheet: (sheet: TripSheetState) => void;
	openEditor: (mode: "edit" | "cover") => void;
	openHistory: () => void;
	openThread: (contractorId: string) => void;
	openUser: (userId: string) => void;
	openTrip: (tripId: string) => void;
}

export interface TripDetailProps {
	trip: Trip;
	handlers: TripDetailHandlers;
}
