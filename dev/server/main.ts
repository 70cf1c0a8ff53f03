import { once } from "node:events";
import { systemClock } from "@crewlark/server/core/clock";
import { parseOptions } from "@crewlark/server/core/parse-options";
import { runEntryPoint } from "@crewlark/server/core/run-entry-point";
import { parseSettings } from "@crewlark/server/core/settings";
import { createServer } from "@crewlark/server/create-server";
import getPort from "get-port";
import { loadAuthSecret } from "./auth-secret";
import { addBrowserSupport } from "./browser-support";
import { getDatabaseUrl } from "./database-url";
import { spawnExpo } from "./expo-process";
import { startMailbox } from "./mailbox";
import { MemoryPushGateway } from "./memory-push-gateway";
import { listTestLogins, prepareDatabase } from "./prepare-database";

const DEVELOPMENT_LIMITS = {
	signInRequestsPerIpPerMinute: 100_000,
	codesPerAddressPerHour: 1000,
	requestsPerUserPerMinute: 1_000_000,
	framesPerSocketPerMinute: 100_000,
};

runEntryPoint(async () => {
	const startEmpty = Boolean(parseOptions({ empty: { type: "boolean" } }, "npm run dev -- [--empty]").empty);
	const mailbox = await startMailbox();
	const settings = parseSettings({
		DATABASE_URL: getDatabaseUrl(startEmpty ? "crewlark_dev_empty" : "crewlark_dev"),
		SMTP_URL: mailbox.smtpUrl,
		MAIL_FROM: "Crewlark <crewlark@example.com>",
		AUTH_SECRET: loadAuthSecret(),
		// Every interface, so that a phone's development build can connect.
		HOST: process.env.HOST ?? "0.0.0.0",
		PORT: process.env.PORT ?? String(await getPort({ port: 3000 })),
	});
	await prepareDatabase(settings, { startEmpty });

	const { app } = await createServer({
		settings,
		clock: systemClock,
		createPushGateway: () => new MemoryPushGateway(({ payload }) => console.log(`Push: ${payload.title}`)),
		limits: DEVELOPMENT_LIMITS,
		log: { level: "warn" },
		configureApp: addBrowserSupport,
	});
	await app.listen({ host: settings.HOST, port: settings.PORT });

	const appPort = await getPort({ port: 8081 });
	const expo = spawnExpo("dev", ["start", "--dev-client", "--scheme", "crewlark", "--port", String(appPort)], {
		EXPO_PUBLIC_SERVER_PORT: String(settings.PORT),
	});
	const expoExit = once(expo, "exit");
	for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill());

	const logins = (await listTestLogins(settings)).map(
		({ label, emails }) => `  ${label.padEnd(17)} ${emails.join(", ")}`,
	);
	console.log(`
Crewlark is running. Ctrl-C stops it.
  App      http://localhost:${appPort} (the first load builds the app, which can take a minute or two)
  Mailbox  ${mailbox.webUrl}
  Server   http://localhost:${settings.PORT}

Test logins (each code is mailed, and printed here):
${logins.join("\n")}
`);

	await expoExit;
	await app.close();
	await mailbox.stop();
	process.exit(expo.killed ? 0 : expo.exitCode);
});
