import { formatNoticeMail } from "@crewlark/domain/notifications/notice-wording";
import { isRecipientRejected } from "../mail/mailer";
import type { NoticeSender } from "./delivery-worker";

export const mailSender: NoticeSender = {
	channel: "mail",
	// Each send opens its own connection, and SMTP servers limit the connections of one client.
	maxConcurrency: 10,
	isPermanentFailure: isRecipientRejected,

	async send({ mailer }, { group: { email }, merged }) {
		if (!email) return "no_route";
		await mailer.sendMail({ to: email, ...formatNoticeMail(merged) });
		return "sent";
	},
};
