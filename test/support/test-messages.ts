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
