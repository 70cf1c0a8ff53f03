import type { AuditTables } from "../audit/audit.tables";
import type { AuthTables } from "../auth/auth.tables";
import type { DiagnosticsTables } from "../diagnostics/diagnostics.tables";
import type { MailTables } from "../mail/mail.tables";
import type { MessageTables } from "../messages/message.tables";
import type { NotificationTables } from "../notifications/notification.tables";
import type { TripTables } from "../trips/trip.tables";
import type { UserTables } from "../users/user.tables";

/** Kysely's view of the schema. `CamelCasePlugin` maps these names to the snake_case names in SQL. */
export type Tables = AuditTables &
	AuthTables &
	DiagnosticsTables &
	MailTables &
	MessageTables &
	NotificationTables &
	TripTables &
	UserTables;
