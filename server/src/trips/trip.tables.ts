import type { AssignmentState } from "@crewlark/domain/assignments/assignment.schema";
import type { TripSnapshot, TripStatus } from "@crewlark/domain/trips/trip.schema";
import type { CrewType } from "@crewlark/domain/users/user.schema";
import type { Generated, GeneratedAlways, JSONColumnType } from "kysely";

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
		matchKey: GeneratedAlways<string>;
		aircraftId: string;
		status: TripStatus;
		startAt: Date;
		endAt: Date;
		startDate: string;
		endDate: string;
		startTz: string;
		endTz: string;
		route: string[];
		notes: string | null;
		createdBy: string;
		updatedBy: string;
		updatedAt: Date;
		version: Generated<number>;
		nextCheckAt: Date | null;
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
	crewRequirements: { tripId: string; crewType: CrewType; count: number; acceptedCount: GeneratedAlways<number> };
	assignments: {
		id: Generated<string>;
		seq: GeneratedAlways<number>;
		tripId: string;
		userId: string;
		crewType: CrewType;
		state: Generated<AssignmentState>;
		declineReason: string | null;
		respondedAt: Date | null;
		createdAt: Date;
		seenVersion: Generated<number>;
		hasPendingChange: Generated<boolean>;
		acknowledgedAt: Date | null;
		tripStartAt: GeneratedAlways<Date>;
		tripEndAt: GeneratedAlways<Date>;
	};
	tripRevisions: {
		tripId: string;
		version: number;
		before: JSONColumnType<TripSnapshot>;
		after: JSONColumnType<TripSnapshot>;
		concernsCrew: boolean;
		createdBy: string;
		createdAt: Date;
	};
}
