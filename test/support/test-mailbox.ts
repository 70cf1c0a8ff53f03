import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { waitUntil } from "./wait-until";

export type TestMailbox = Awaited<ReturnType<typeof startTestMailbox>>;

/** Starts a real SMTP server on a free loopback port. */
export async function startTestMailbox() {
	const mails: { to: string[]; subject: string; text: string; headers: Map<string, unknown> }[] = [];
	let mode: "accept" | "reject" | "hang" = "accept";

	const server = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 50,
		onRcptTo({ address }, _session, callback) {
			if (mode === "accept") callback();
			if (mode === "reject") callback(Object.assign(new Error(`<${address}> is unavailable`), { responseCode: 451 }));
		},
		async onData(stream, session, callback) {
			const { subject, text, headers } = await simpleParser(stream);
			mails.push({ to: session.envelope.rcptTo.map(({ address }) => address), subject, text, headers });
			callback();
		},
	});
	// A client that times out or is killed resets its connection.
	server.on("error", () => undefined);
	await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));

	const listMails = (address: string, subjectPattern = /^/) =>
		mails.filter(({ to, subject }) => to.includes(address) && subjectPattern.test(subject));

	return {
		url: `smtp://127.0.0.1:${server.server.address().port}`,
		mails,
		listMails,
		setMode(nextMode: typeof mode) {
			mode = nextMode;
		},
		/** Waits for the oldest matching mail and removes it from the mailbox. */
		async takeMail(address: string, subjectPattern?: RegExp) {
			const mail = await waitUntil(() => listMails(address, subjectPattern)[0], `a mail to ${address}`);
			mails.splice(mails.indexOf(mail), 1);
			return mail;
		},
		async takeSignInCode(address: string): Promise<string> {
			const { text } = await this.takeMail(address, /sign-in code/i);
			return /\b\d{6}\b/.exec(text)[0];
		},
		close: () => new Promise((resolve) => server.close(resolve)),
	};
}
