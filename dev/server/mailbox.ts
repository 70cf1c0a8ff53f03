import getPort from "get-port";
import { MailDev } from "maildev";

const HOST = "127.0.0.1";

/** Starts a loopback SMTP server with a web inbox, and prints each mail's recipient and sign-in code. */
export async function startMailbox() {
	const smtpPort = await getPort({ port: 1025, host: HOST });
	const webPort = await getPort({ port: 1080, host: HOST });
	const maildev = new MailDev({ smtp: smtpPort, ip: HOST, web: webPort, webIp: HOST, silent: true });
	const { smtp } = await maildev.start();

	smtp.on("new", ({ to, subject, text = "" }: { to: { address: string }[]; subject: string; text?: string }) => {
		const code = /sign-in code/i.test(subject) ? /\b\d{6}\b/.exec(text)?.[0] : undefined;
		console.log(code ? `Sign-in code for ${to[0]?.address}: ${code}` : `Mail to ${to[0]?.address}: ${subject}`);
	});
	return { smtpUrl: `smtp://${HOST}:${smtpPort}`, webUrl: `http://${HOST}:${webPort}`, stop: () => maildev.stop() };
}
