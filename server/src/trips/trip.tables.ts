import type { AssignmentState } from "@crewlark/domain/assignments/assignment.schema";
import type { TripStatus } from "@crewlark/domain/trips/trip.schema";
import type { CrewType } from "@crewlark/domain/users/user.schema";
import type { Generated, GeneratedAlways } from "kysely";

export interface TripTables {
	aircraft: {
		id: Generated<string>;
		registration: string;
		matchKey: GeneratedAlways<string>;
		type: string;
		active: Generated<boolean>;
	};
	trips: {
		id: Generated<string>;
		code: string;
		aircraftId: string;
		status: TripStatus;
		startAt: Date;
		endAt: Date;
		startDate: string;
		endDate: string;
		notes: string | null;
		createdBy: string;
		updatedBy: string;
		updatedAt: Date;
		version: Generated<number>;
	};
	tripLegs: {
		id: Generated<string>;
		tripId: string;
		seq: number;
		origin: string;
		destination: string;
		originName: string | null;
		destinationName: string | null;
		departAt: Date;
		arriveAt: Date;
		originTz: string;
		destinationTz: string;
	};
	crewRequirements: { tripId: string; crewType: CrewType; count: number };
	assignments: {
		id: Generated<string>;
		tripId: string;
		userId: string;
		crewType: CrewType;
		state: Generated<AssignmentState>;
		declineReason: string | null;
		respondedAt: Date | null;
		createdAt: Date;
	};
}
