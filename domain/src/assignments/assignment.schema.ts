import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../api/common.schema";
import { tripReferenceSchema } from "../trips/trip-reference.schema";
import { crewTypeSchema } from "../users/user.schema";

export const MAX_DECLINE_REASON_LENGTH = 300;
export const MAX_OFFERS_PER_REQUEST = 50;

export const assignmentStateSchema = z.enum(["offered", "accepted", "declined", "withdrawn"]);
export type AssignmentState = z.infer<typeof assignmentStateSchema>;

export const ASSIGNMENT_STATE_LABELS: Record<AssignmentState, string> = {
	offered: "Offered",
	accepted: "Accepted",
	declined: "Declined",
	withdrawn: "Withdrawn",
};

export const declineReasonSchema = createTextSchema(MAX_DECLINE_REASON_LENGTH);

export const assignmentSchema = z.object({
	id: idSchema,
	tripId: idSchema,
	userId: idSchema,
	userName: z.string(),
	userPhone: z.string().nullable(),
	userActive: z.boolean(),
	crewType: crewTypeSchema,
	state: assignmentStateSchema,
	declineReason: z.string().nullable(),
	respondedAt: instantSchema.nullable(),
	createdAt: instantSchema,
	/** `none`: legs, times and aircraft have not changed since the offer, or the assignment is closed. */
	acknowledgement: z.enum(["none", "pending", "acknowledged"]),
	/** The assignee's other accepted trips that overlap this one. Empty for a closed assignment. */
	overlappingTrips: z.array(tripReferenceSchema),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const coCrewMemberSchema = z.object({
	name: z.string(),
	crewType: crewTypeSchema,
	state: assignmentStateSchema.extract(["offered", "accepted"]),
});
export type CoCrewMember = z.infer<typeof coCrewMemberSchema>;

/** An active contractor who has no open assignment on the trip. */
export const candidateSchema = z.object({
	id: idSchema,
	name: z.string(),
	crewType: crewTypeSchema,
	overlappingTrips: z.array(tripReferenceSchema),
	/** Overlapping published trips whose offer the person has not answered. */
	offeredTrips: z.array(tripReferenceSchema),
	/** The accepted, non-overlapping trip that is closest in time, before or after. */
	nearestTrip: tripReferenceSchema.nullable(),
	hasDeclined: z.boolean(),
});
export type Candidate = z.infer<typeof candidateSchema>;
