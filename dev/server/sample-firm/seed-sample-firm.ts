import { randomUUID } from "node:crypto";
import { type Api, createApi } from "@crewlark/domain/api/api";
import { buildRoutePath } from "@crewlark/domain/api/route-definition";
import { DAY_MS, HOUR_MS } from "@crewlark/domain/time/duration";
import { signTokens } from "@crewlark/server/auth/tokens";
import type { Settings } from "@crewlark/server/core/settings";
import { createServer, type Server } from "@crewlark/server/create-server";
import { SAMPLE_THREADS } from "./messages";
import { type PersonName, SAMPLE_PEOPLE } from "./people";
import { buildTripSteps, type GetActor, type SeedStep } from "./trip-steps";
import { SAMPLE_TRIPS } from "./trips";

/** Notices older than this are marked as opened. */
const UNREAD_PERIOD_HOURS = 6;

/**
 * Replays six weeks of a firm's activity, ending at `now`, through a temporary server with a moving clock.
 * The data therefore obeys every rule and has a matching history.
 */
export async function seedSampleFirm(settings: Settings, now: Date): Promise<void> {
	let currentTime = now;
	const server = await createServer({
		settings,
		clock: { now: () => currentTime },
		limits: { sweepIntervalMs: 20 },
		log: { level: "error" },
	});
	server.context.mailer = { sendMail: () => Promise.resolve() };

	try {
		const getActor = await insertPeople(server, now);
		const steps: SeedStep[] = [
			...SAMPLE_TRIPS.flatMap((trip, index) => buildTripSteps(trip, index, now, getActor)),
			...buildMessageSteps(server, getActor),
			...SAMPLE_PEOPLE.map(({ name }) => ({
				hoursAgo: UNREAD_PERIOD_HOURS,
				run: () => getActor(name).api.openNotices({ body: {} }),
			})),
		];
		for (const step of steps.sort((first, second) => second.hoursAgo - first.hoursAgo)) {
			currentTime = new Date(now.getTime() - step.hoursAgo * HOUR_MS);
			await step.run();
		}
		await server.context.database.system.deleteFrom("private.sessions").execute();
	} finally {
		await server.app.close();
	}
}

async function insertPeople(server: Server, now: Date): Promise<GetActor> {
	const { system } = server.context.database;
	const actors = {} as Record<PersonName, ReturnType<GetActor>>;
	for (const [index, person] of SAMPLE_PEOPLE.entries()) {
		const [id, sessionId] = [randomUUID(), randomUUID()];
		await system
			.insertInto("users")
			.values({
				...person,
				id,
				// 555-0100 to 555-0199 are reserved for fictional use.
				phone: `+12015550${100 + index}`,
				createdAt: new Date(now.getTime() - 90 * DAY_MS),
				lastSignInAt: person.name === "Ben Kowalski" ? null : new Date(now.getTime() - index * HOUR_MS),
			})
			.execute();
		await system
			.insertInto("private.sessions")
			.values({ id: sessionId, userId: id, createdAt: now, lastUsedAt: now })
			.execute();
		actors[person.name] = { id, api: createInProcessApi(server, sessionId) };
	}
	return (name) => actors[name];
}

function buildMessageSteps({ context }: Server, getActor: GetActor): SeedStep[] {
	return Object.entries(SAMPLE_THREADS).flatMap(([contractorName, messages]) =>
		messages.map(([hoursAgo, senderName, body]) => ({
			hoursAgo,
			async run() {
				const sender = getActor(senderName);
				const thread = await sender.api.findOrCreateThread({
					body: { contractorId: getActor(contractorName as PersonName).id },
				});
				const message = {
					id: randomUUID(),
					threadId: thread.id,
					senderId: sender.id,
					body,
					sentAt: context.clock.now(),
				};
				await context.database.runAsUser(sender.id, (transaction) =>
					transaction.insertInto("messages").values(message).execute(),
				);
				await sender.api.markThreadRead({ params: { id: thread.id }, body: { messageId: message.id } });
			},
		})),
	);
}

function createInProcessApi({ app, context }: Server, sessionId: string): Api {
	return createApi(async ({ name, route, params, body }) => {
		const { accessToken } = await signTokens(context, { sessionId, generation: 1 });
		const response = await app.inject({
			method: route.method,
			url: buildRoutePath(route, params),
			headers: { authorization: `Bearer ${accessToken}` },
			body: body as object | undefined,
		});
		if (response.statusCode >= 400) throw new Error(`${name} responded with ${response.statusCode}: ${response.body}`);
		return route.response && response.json<unknown>();
	});
}
