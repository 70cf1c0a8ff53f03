import type { Trip } from "@crewlark/domain/trips/trip.schema";
import type { TripSheetState } from "../../../../model/trip-sheet.model";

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
