import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { buildTransportOptions, createMailer, isRecipientRejected } from "./mailer";

/** Sends one mail to a loopback SMTP server that answers RCPT TO with `responseCode` and `text`. */
async function sendTestMail(responseCode, text) {
	const smtpServer = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 50,
		onRcptTo: (_address, _session, callback) => callback(Object.assign(new Error(text), { responseCode })),
	});
	await once(smtpServer.listen(0, "127.0.0.1"), "listening");
	onTestFinished(() => smtpServer.close());
	const settings = { SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`, MAIL_FROM: "crew@example.com" };
	await createMailer(settings, 10_000).sendMail({ to: "ana@example.com", subject: "Test", text: "Test" });
}

test.each([
	[550, "No such user", true],
	[550, "5.1.1 User unknown", true],
	[451, "Try again later", false],
	[530, "Authentication required", false],
	[554, "Relay access denied", false],
	[550, "5.7.1 Unable to relay", false],
	[550, "5.4.5 Daily sending quota exceeded", false],
])("response %i %s to RCPT TO is a permanent rejection: %s", async (responseCode, text, isPermanent) => {
	expect(await sendTestMail(responseCode, text).catch(isRecipientRejected)).toBe(isPermanent);
});

test.each([
	["smtp://mail.example.com:587", true],
	["smtp://mail.example.com?ignoreTLS=true&requireTLS=false", true],
	["smtp://127.0.0.1.example.com", true],
	["smtp://localhost:1025", false],
	["smtp://[::1]:1025", false],
])("%s requires TLS: %s", (smtpUrl, requireTLS) => {
	expect(buildTransportOptions(smtpUrl, 1000)).toMatchObject({ requireTLS, ignoreTLS: !requireTLS });
});
