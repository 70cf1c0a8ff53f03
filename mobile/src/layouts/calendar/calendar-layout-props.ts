import type { TripSummary } from "@crewlark/domain/trips/trip.schema";

/** The props that the month view and the week view share. */
export interface CalendarLayoutProps {
	/** Ordered by departure. Null while they load. */
	trips: TripSummary[] | null;
	/** The width available to the view. */
	width: number;
	/** Determines the month or the week that is shown. */
	selectedDate: string;
	selectedTripId: string | null;
	onSelectDate: (date: string) => void;
	onOpenTrip: (tripId: string) => void;
	/** Starts a trip on `selectedDate`. Omitted for a role that cannot create trips. */
	onCreateTrip?: () => void;
	onRefresh: () => Promise<unknown>;
}
