import { z } from "zod";
import { idSchema, instantSchema } from "../api/common.schema";

export const AUDIT_ENTITIES = ["trip", "assignment", "aircraft", "user"] as const;
export const auditEntitySchema = z.enum(AUDIT_ENTITIES);
export type AuditEntity = z.infer<typeof auditEntitySchema>;

/** Each action is `<entity>.<event>`. */
export const auditActionSchema = z.enum([
	"trip.created",
	"trip.updated",
	"trip.published",
	"trip.confirmed",
	"trip.reopened",
	"trip.started",
	"trip.completed",
	"trip.cancelled",
	"trip.overlap_overridden",
	"assignment.offered",
	"assignment.accepted",
	"assignment.declined",
	"assignment.withdrawn",
	"assignment.overlap_overridden",
	"assignment.change_acknowledged",
	"assignment.reminded",
	"aircraft.created",
	"aircraft.updated",
	"aircraft.retired",
	"aircraft.restored",
	"user.invited",
	"user.invitation_resent",
	"user.admin_provisioned",
	"user.updated",
	"user.deactivated",
	"user.reactivated",
	"user.deletion_requested",
	"user.deletion_request_cancelled",
	"user.deleted",
	"user.signed_in",
	"user.signed_out",
	"user.session_revoked",
	"user.preferences_updated",
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** Names are joined at read time; a stored entry holds only ids. */
export const auditEntrySchema = z.object({
	id: idSchema,
	/** Null for a scheduled job or a server command. */
	actorId: idSchema.nullable(),
	actorName: z.string().nullable(),
	action: auditActionSchema,
	entity: auditEntitySchema,
	entityId: idSchema,
	at: instantSchema,
	tripId: idSchema.nullable(),
	tripCode: z.string().nullable(),
	/** The affected user's name, or the registration when `entity` is `aircraft`. */
	subjectName: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
