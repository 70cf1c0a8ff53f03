import { createTransport } from "nodemailer";
import type { Settings } from "../core/settings";

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/i;
/** The reply codes of a malformed or unavailable mailbox. */
const MAILBOX_REPLY_CODES = new Set([501, 550, 551, 553]);
/** Enhanced status codes 5.3.x to 5.7.x: the mail system, routing, protocol, content or policy. */
const SENDER_STATUS_PATTERN = /^\d{3}[ -]5\.[3-7]\./;

export interface Mail {
	to: string;
	subject: string;
	/** Plain text. Mail has no HTML part, so user-entered text needs no escaping. */
	text: string;
}

export interface Mailer {
	sendMail(mail: Mail): Promise<void>;
}

export function createMailer(
	{ SMTP_URL, MAIL_FROM }: Pick<Settings, "SMTP_URL" | "MAIL_FROM">,
	timeoutMs: number,
): Mailer {
	const transport = createTransport(buildTransportOptions(SMTP_URL, timeoutMs));
	return {
		async sendMail(mail) {
			await transport.sendMail({ ...mail, from: MAIL_FROM });
		},
	};
}

/** `smtpUrl` is not passed to nodemailer, because its query string could then switch TLS off. */
export function buildTransportOptions(smtpUrl: string, timeoutMs: number) {
	const url = new URL(smtpUrl);
	const host = url.hostname.replace(/^\[|\]$/g, "");
	return {
		host,
		port: url.port ? Number(url.port) : undefined,
		secure: url.protocol === "smtps:",
		requireTLS: !LOOPBACK_HOST_PATTERN.test(host),
		ignoreTLS: LOOPBACK_HOST_PATTERN.test(host),
		auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
		connectionTimeout: timeoutMs,
		greetingTimeout: timeoutMs,
		socketTimeout: timeoutMs,
	};
}

/**
 * True when the SMTP server permanently refused the recipient, so that a retry cannot succeed.
 * Servers also report a sender's quota or missing relay permission in reply to RCPT TO, and those are retried.
 */
export function isRecipientRejected(error: unknown): boolean {
	const {
		command,
		responseCode = 0,
		response = "",
	} = error as { command?: string; responseCode?: number; response?: string };
	return command === "RCPT TO" && MAILBOX_REPLY_CODES.has(responseCode) && !SENDER_STATUS_PATTERN.test(response);
}
