import { z } from "zod";
import { aircraftSchema } from "../aircraft/aircraft.schema";
import { idSchema, instantSchema } from "../api/common.schema";
import { assignmentSchema, assignmentStateSchema, coCrewMemberSchema } from "../assignments/assignment.schema";
import { crewTypeSchema } from "../users/user.schema";
import { requirementInputSchema } from "./trip-input.schema";
import { tripReferenceSchema } from "./trip-reference.schema";

export const TRIP_STATUSES = ["draft", "published", "confirmed", "in_progress", "completed", "cancelled"] as const;
export const tripStatusSchema = z.enum(TRIP_STATUSES);
export type TripStatus = z.infer<typeof tripStatusSchema>;

export const TRIP_STATUS_LABELS: Record<TripStatus, string> = {
	draft: "Draft",
	published: "Published",
	confirmed: "Confirmed",
	in_progress: "In progress",
	completed: "Completed",
	cancelled: "Cancelled",
};

export const STALE_VERSION_MESSAGE = "This trip changed; reload";

export const legSchema = z.object({
	id: idSchema,
	/** 1-based position in the trip. */
	seq: z.int(),
	origin: z.string(),
	destination: z.string(),
	/** The airport's short name, or null for an unknown code. */
	originName: z.string().nullable(),
	destinationName: z.string().nullable(),
	departAt: instantSchema,
	arriveAt: instantSchema,
	originTz: z.string(),
	destinationTz: z.string(),
});
export type Leg = z.infer<typeof legSchema>;

/** `acceptedCount` covers the whole crew, including assignments that the caller cannot read. */
export const requirementSchema = requirementInputSchema.extend({ acceptedCount: z.int() });
export type Requirement = z.infer<typeof requirementSchema>;

/** The editable values of a trip at one version. */
export const tripSnapshotSchema = z.object({
	code: z.string(),
	aircraft: aircraftSchema.pick({ registration: true, type: true }),
	legs: z.array(legSchema),
	requirements: z.array(requirementInputSchema),
	notes: z.string().nullable(),
});
export type TripSnapshot = z.infer<typeof tripSnapshotSchema>;

/** In descending order of severity. */
export const ATTENTION_KINDS = [
	"departed_with_open_seat",
	"crew_deactivated",
	"crew_overlap",
	"seat_open",
	"offer_unanswered",
	"change_unacknowledged",
] as const;

export const attentionReasonSchema = z.object({
	kind: z.enum(ATTENTION_KINDS),
	crewType: crewTypeSchema,
	/** The assignment concerned. For `seat_open` it is the latest decline of that crew type, if any. */
	assignmentId: idSchema.nullable(),
	userName: z.string().nullable(),
});
export type AttentionReason = z.infer<typeof attentionReasonSchema>;

/** A trip as lists and the calendar show it. */
export const tripSummarySchema = tripReferenceSchema.extend({
	status: tripStatusSchema,
	version: z.int(),
	startAt: instantSchema,
	endAt: instantSchema,
	/** The time zone of the first departure. */
	startTz: z.string(),
	/** The time zone of the last arrival. */
	endTz: z.string(),
	/** The first origin followed by every destination. */
	route: z.array(z.string()),
	aircraft: aircraftSchema,
	requirements: z.array(requirementSchema),
	/** The state of the latest non-withdrawn assignment of the calling contractor or of the `userId` filter, or null. */
	assignmentState: assignmentStateSchema.nullable(),
	/** Ordered as `ATTENTION_KINDS`. Empty for contractors. */
	attention: z.array(attentionReasonSchema),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const pendingChangeSchema = z.object({
	/** The trip as the contractor last acknowledged it. */
	before: tripSnapshotSchema,
	changedByName: z.string(),
	changedAt: instantSchema,
});
export type PendingChange = z.infer<typeof pendingChangeSchema>;

export const tripSchema = tripSummarySchema.omit({ attention: true }).extend({
	aircraftId: idSchema,
	notes: z.string().nullable(),
	createdBy: idSchema,
	updatedAt: instantSchema,
	/** The admin who saved `version`. */
	updatedByName: z.string(),
	legs: z.array(legSchema),
	/** Oldest first. A contractor receives only their own, without withdrawn ones. */
	assignments: z.array(assignmentSchema),
	/** Empty unless the caller is a contractor. */
	coCrew: z.array(coCrewMemberSchema),
	/** Set when legs, times or aircraft differ from what the calling contractor last acknowledged. */
	pendingChange: pendingChangeSchema.nullable(),
});
export type Trip = z.infer<typeof tripSchema>;
