import { DAY_MS } from "@crewlark/domain/time/duration";
import { CREW_TYPE_LABELS, type Role, ROLE_LABELS } from "@crewlark/domain/users/user.schema";
import { sql } from "kysely";
import { discardUnansweredCodeRequests } from "../auth/sign-in-codes";
import type { Queryable } from "../database/database";
import { type MailJob, wakeMailJobs } from "../mail/mail-outbox";

const INTRODUCTION_BY_ROLE: Record<Role, string> = {
	admin: "Crewlark is where you build trips, offer seats to crew, see who has accepted and message them.",
	contractor:
		"Crewlark is where you get trip offers, accept or decline them, follow schedule changes and message the admin team.",
	developer: "Your account reads trips, recent errors and the audit log, and can test push notifications.",
};

export async function enqueueInvitation(transaction: Queryable, userId: string, now: Date): Promise<void> {
	await sql`select app.enqueue_invitation(${userId}, ${now})`.execute(transaction);
	await wakeMailJobs(transaction);
}

export const invitationMailJob: MailJob = {
	kind: "invitation",
	maxAgeMs: 7 * DAY_MS,
	async composeMail(context, { recipientKey, senderId, createdAt }) {
		const invitee = await context.database.system
			.selectFrom("users")
			.innerJoin("users as sender", (join) => join.on("sender.id", "=", senderId))
			.select(["users.email", "users.name", "users.role", "users.crewType", "sender.name as senderName"])
			.where("users.id", "=", recipientKey)
			.where("users.active", "=", true)
			.executeTakeFirst();
		if (!invitee?.email) return null;

		// The invitee may have tried to sign in before they were invited, or before their address was corrected.
		await discardUnansweredCodeRequests(context, invitee.email, createdAt);

		const { email, name, role, crewType, senderName } = invitee;
		const position = (crewType ? CREW_TYPE_LABELS[crewType] : ROLE_LABELS[role]).toLowerCase();
		return {
			to: email,
			subject: "Your invitation to Crewlark",
			text: [
				`Hello ${name},`,
				"",
				`${senderName} has invited you to Crewlark as ${role === "admin" ? "an" : "a"} ${position}. ${INTRODUCTION_BY_ROLE[role]}`,
				"",
				"To get started:",
				"",
				"1. Open the Crewlark app on your phone or tablet.",
				`2. Enter this address: ${email}`,
				"3. Type the six-digit code that we then e-mail to you. There is no password.",
				"4. Allow notifications, so that you hear about changes straight away.",
				"",
				`If you don’t have the app yet, or weren’t expecting this invitation, contact ${senderName}.`,
			].join("\n"),
		};
	},
};
