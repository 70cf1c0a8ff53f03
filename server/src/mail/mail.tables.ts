import type { Generated, GeneratedAlways } from "kysely";

export type MailKind = "sign_in_code" | "invitation";

export interface MailTables {
	"private.mailOutbox": {
		id: GeneratedAlways<number>;
		kind: MailKind;
		recipientKey: string;
		senderId: string | null;
		attemptCount: Generated<number>;
		createdAt: Date;
		dueAt: Date;
		leasedUntil: Date | null;
	};
}
