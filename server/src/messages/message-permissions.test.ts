import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { createTestConversation, sendTestMessage } from "@crewlark/test/support/test-messages";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpTestServer();
const INSUFFICIENT_PRIVILEGE = { code: "42501" };
let userIds;
let message;

beforeAll(async () => {
	const { admin, adminSocket, contractor, contractorSocket, threadId } = await createTestConversation(server);
	await sendTestMessage(contractorSocket, threadId);
	message = await sendTestMessage(adminSocket, threadId);
	userIds = {
		admin: admin.id,
		contractor: contractor.id,
		otherContractor: (await server.createUser("contractor")).id,
		developer: (await server.createUser("developer")).id,
		anonymous: null,
	};
});

function queryAs(caller, text, values) {
	return server.database.queryAsUser(userIds[caller], text, values);
}

function insertMessageAs(caller, senderId = userIds[caller]) {
	return queryAs(
		caller,
		"insert into messages (id, thread_id, sender_id, body, sent_at) values (gen_random_uuid(), $1, $2, 'Hello', now())",
		[message.threadId, senderId],
	);
}

async function getSenderNameAs(caller) {
	return (await queryAs(caller, "select app.get_sender_name($1) as name", [message.id])).rows[0].name;
}

function markReadAs(caller) {
	return queryAs(caller, "select app.mark_thread_read($1, 2, now()) as has_changed", [message.threadId]);
}

function insertThreadAs(caller, contractor) {
	return queryAs(caller, "insert into threads (contractor_id) values ($1)", [userIds[contractor]]);
}

describe.each(["admin", "contractor"])("participant: %s", (caller) => {
	test("can read the messages", async () => {
		expect(await queryAs(caller, "select from messages where thread_id = $1", [message.threadId])).toMatchObject({
			rowCount: 2,
		});
	});

	test("can read only their own unread count", async () => {
		expect((await queryAs(caller, "select distinct user_id from thread_unread_counts")).rows).toEqual([
			{ user_id: userIds[caller] },
		]);
	});

	test("can read a sender's name", async () => {
		expect(await getSenderNameAs(caller)).toBe(message.senderName);
	});

	test("can insert a message", async () => {
		expect(await insertMessageAs(caller)).toMatchObject({ rowCount: 1 });
	});

	test("cannot insert a message as another sender", async () => {
		await expect(insertMessageAs(caller, userIds.otherContractor)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
	});

	test("can mark the thread read", async () => {
		expect((await markReadAs(caller)).rows).toEqual([{ has_changed: true }]);
	});

	test.each([
		"update messages set body = 'Edited'",
		"update messages set read_at = now()",
		"delete from messages",
		"update threads set last_message_at = now()",
		"delete from threads",
		"update thread_unread_counts set unread_count = 0",
	])("cannot run: %s", async (statement) => {
		await expect(queryAs(caller, statement)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
	});
});

describe.each(["otherContractor", "developer", "anonymous"])("non-participant: %s", (caller) => {
	test.each(["threads", "messages", "thread_unread_counts"])("reads no row of %s", async (table) => {
		expect(await queryAs(caller, `select from ${table}`)).toMatchObject({ rowCount: 0 });
	});

	test("cannot read a sender's name", async () => {
		expect(await getSenderNameAs(caller)).toBeNull();
	});

	test("cannot insert a message", async () => {
		await expect(insertMessageAs(caller)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
	});

	test("cannot mark the thread read", async () => {
		await expect(markReadAs(caller)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
	});
});

test.each(["admin", "otherContractor"])("%s can create the thread of otherContractor", async (caller) => {
	expect(await insertThreadAs(caller, "otherContractor")).toMatchObject({ rowCount: 1 });
});

test.each([
	["contractor", "otherContractor"],
	["developer", "otherContractor"],
	["developer", "developer"],
	["admin", "developer"],
])("%s cannot create the thread of %s", async (caller, contractor) => {
	await expect(insertThreadAs(caller, contractor)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
});

test("a contractor who becomes a developer cannot read their former thread", async () => {
	const { contractor, contractorSocket, threadId } = await createTestConversation(server);
	await sendTestMessage(contractorSocket, threadId);
	await server.database.query("update users set role = 'developer', crew_type = null where id = $1", [contractor.id]);
	expect(await server.database.queryAsUser(contractor.id, "select from messages")).toMatchObject({ rowCount: 0 });
});
