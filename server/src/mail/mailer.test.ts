import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { buildTransportOptions, createMailer, isRecipientRejected } from "./mailer";

/** Sends one mail to a loopback SMTP server that answers RCPT TO with `responseCode`. */
async function sendTestMail(responseCode) {
	const smtpServer = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 50,
		onRcptTo: (_address, _session, callback) => callback(Object.assign(new Error("refused"), { responseCode })),
	});
	await once(smtpServer.listen(0, "127.0.0.1"), "listening");
	onTestFinished(() => smtpServer.close());
	const settings = { SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`, MAIL_FROM: "crew@example.com" };
	await createMailer(settings, 10_000).sendMail({ to: "ana@example.com", subject: "Test", text: "Test" });
}

test.each([
	[550, true],
	[451, false],
])("response %i to RCPT TO is a permanent rejection: %s", async (responseCode, isPermanent) => {
	expect(await sendTestMail(responseCode).catch(isRecipientRejected)).toBe(isPermanent);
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
