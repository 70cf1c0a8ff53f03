import { randomUUID } from "node:crypto";
import type { TestServer } from "./test-server";
import type { TestUser, TestUserOptions } from "./test-user";

type TestSocket = Awaited<ReturnType<TestUser["openSocket"]>>;

/** Creates an admin, a contractor and the contractor's thread, with one open socket each. */
export async function createTestConversation(server: TestServer, contractorOptions?: TestUserOptions) {
	const admin = await server.createUser("admin");
	const contractor = await server.createUser("contractor", contractorOptions);
	const thread = await contractor.api.findOrCreateThread({ body: {} });
	return {
		admin,
		contractor,
		threadId: thread.id,
		adminSocket: await admin.openSocket(),
		contractorSocket: await contractor.openSocket(),
	};
}

/** Sends a message and resolves to its receipt. */
export function sendTestMessage(socket: TestSocket, threadId: string, body = "Hello", id: string = randomUUID()) {
	socket.sendFrame("message.send", { id, threadId, body });
	return socket.takeFrame("message.created", (message) => message.id === id);
}

/** Reads every page of a thread. Resolves to its messages, oldest first. */
export async function listAllMessages(user: TestUser, threadId: string) {
	const messages = [];
	let cursor;
	do {
		const page = await user.api.listMessages({ params: { id: threadId }, query: { cursor } });
		messages.push(...page.items);
		cursor = page.nextCursor;
	} while (cursor);
	return messages.reverse();
}

/** Sends each of `bodies` to the thread of `contractor`, from another device of `sender`. Resolves to the thread's id. */
export async function sendTestMessages(
	sender: TestUser,
	contractor: { id: string },
	bodies: string[],
): Promise<string> {
	const thread = await sender.api.findOrCreateThread({ body: { contractorId: contractor.id } });
	const socket = await sender.openSocket();
	for (const body of bodies) await sendTestMessage(socket, thread.id, body);
	socket.close();
	return thread.id;
}

/** Resolves to the bodies of the stored messages in the thread of `contractor`, oldest first. */
export async function listStoredBodies(server: TestServer, contractor: { id: string }): Promise<string[]> {
	const messages = await server.database.query(
		"select body from messages join threads on threads.id = thread_id where contractor_id = $1 order by seq",
		[contractor.id],
	);
	return messages.map(({ body }) => body);
}

/** "Message 1" to "Message `count`". */
export function buildNumberedBodies(count: number): string[] {
	return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}
