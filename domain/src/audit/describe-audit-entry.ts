import type { AuditAction, AuditEntry } from "./audit.schema";

interface SentenceParts {
	actor: string;
	/** A person's name, or an aircraft's registration. */
	subject: string;
	/** "their" when the actor is the subject, otherwise "Ana Reyes’s". */
	possessive: string;
	trip: string;
}

const SENTENCE_BUILDERS: Record<AuditAction, (parts: SentenceParts) => string> = {
	"trip.created": ({ actor, trip }) => `${actor} created ${trip}`,
	"trip.updated": ({ actor, trip }) => `${actor} edited ${trip}`,
	"trip.published": ({ actor, trip }) => `${actor} published ${trip}`,
	"trip.confirmed": ({ trip }) => `Every seat was filled, so ${trip} was confirmed`,
	"trip.reopened": ({ trip }) => `A seat opened, so ${trip} went back to published`,
	"trip.started": ({ actor, trip }) => `${actor} marked ${trip} as in progress`,
	"trip.completed": ({ actor, trip }) => `${actor} marked ${trip} as completed`,
	"trip.cancelled": ({ actor, trip }) => `${actor} cancelled ${trip}`,
	"trip.overlap_overridden": ({ actor, trip }) => `${actor} saved ${trip} despite a crew overlap`,
	"assignment.offered": ({ actor, subject, trip }) => `${actor} offered ${trip} to ${subject}`,
	"assignment.accepted": ({ actor, trip }) => `${actor} accepted ${trip}`,
	"assignment.declined": ({ actor, trip }) => `${actor} declined ${trip}`,
	"assignment.withdrawn": ({ actor, subject, trip }) => `${actor} withdrew ${subject} from ${trip}`,
	"assignment.overlap_overridden": ({ actor, subject, trip }) =>
		`${actor} overrode an overlap warning for ${subject} on ${trip}`,
	"assignment.change_acknowledged": ({ actor, trip }) => `${actor} acknowledged the changes to ${trip}`,
	"assignment.reminded": ({ actor, subject, trip }) => `${actor} reminded ${subject} about ${trip}`,
	"aircraft.created": ({ actor, subject }) => `${actor} added ${subject} to the fleet`,
	"aircraft.updated": ({ actor, subject }) => `${actor} changed the type of ${subject}`,
	"aircraft.retired": ({ actor, subject }) => `${actor} retired ${subject}`,
	"aircraft.restored": ({ actor, subject }) => `${actor} returned ${subject} to the fleet`,
	"user.invited": ({ actor, subject }) => `${actor} invited ${subject}`,
	"user.invitation_resent": ({ actor, possessive }) => `${actor} sent ${possessive} invitation again`,
	"user.admin_provisioned": ({ subject }) => `The server’s operator made ${subject} an admin`,
	"user.updated": ({ actor, possessive }) => `${actor} updated ${possessive} account`,
	"user.deactivated": ({ actor, subject }) => `${actor} deactivated ${subject}`,
	"user.reactivated": ({ actor, subject }) => `${actor} reactivated ${subject}`,
	"user.deletion_requested": ({ actor }) => `${actor} asked for their account to be deleted`,
	"user.deletion_request_cancelled": ({ actor }) => `${actor} took back their deletion request`,
	"user.deleted": ({ actor }) => `${actor} completed an account deletion`,
	"user.signed_in": ({ actor }) => `${actor} signed in`,
	"user.signed_out": ({ actor }) => `${actor} signed out`,
	"user.session_revoked": ({ actor, possessive }) =>
		`${actor} ended ${possessive} session because an old sign-in token was reused`,
	"user.preferences_updated": ({ actor }) => `${actor} changed their notification preferences`,
};

/** One sentence without a full stop, such as "Maya Chen offered CL-1042 to Ana Reyes". */
export function describeAuditEntry(entry: AuditEntry): string {
	const subject = entry.subjectName ?? (entry.entity === "aircraft" ? "an aircraft" : "someone");
	return SENTENCE_BUILDERS[entry.action]({
		actor: entry.actorId === null ? "Crewlark" : (entry.actorName ?? "Someone"),
		subject,
		possessive: entry.actorId === entry.entityId ? "their" : `${subject}’s`,
		trip: entry.tripCode ?? "a trip",
	});
}
