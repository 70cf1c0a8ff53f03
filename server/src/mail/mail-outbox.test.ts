import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@crewlark/domain/time/duration";
import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { signInByMail } from "@crewlark/test/support/sign-in";
import { startTestServer } from "@crewlark/test/support/test-server";
import { waitUntil } from "@crewlark/test/support/wait-until";
import { afterEach, expect, onTestFinished, test } from "vitest";

const server = setUpTestServer({ now: "2027-03-01T12:00:00Z", limits: { smtpTimeoutMs: 2 * SECOND_MS } });

afterEach(async () => {
	server.mailbox.setMode("accept");
	await server.database.query("delete from private.mail_outbox");
});

const listEntries = () => server.database.query("select * from private.mail_outbox");

async function requestCodeInMode(mode) {
	const { email } = await server.createUser("contractor");
	server.mailbox.setMode(mode);
	await server.publicApi.requestCode({ body: { email } });
	return email;
}

function waitForFailedAttempt(attemptCount) {
	return waitUntil(
		async () => (await listEntries()).find((entry) => entry.attempt_count === attemptCount && !entry.leased_until),
		`failed attempt ${attemptCount}`,
	);
}

test.each(["reject", "hang"])("a working code arrives once the SMTP server leaves the mode %s", async (mode) => {
	const email = await requestCodeInMode(mode);
	await waitForFailedAttempt(1);
	server.mailbox.setMode("accept");
	server.clock.advance(SECOND_MS);
	const code = await server.mailbox.takeSignInCode(email);
	expect(await server.publicApi.verifyCode({ body: { email, code } })).toHaveProperty("accessToken");
});

test("the retry delay doubles", async () => {
	await requestCodeInMode("reject");
	const delaysMs = [];
	for (const attemptCount of [1, 2, 3]) {
		const entry = await waitForFailedAttempt(attemptCount);
		delaysMs.push(entry.due_at - server.clock.now());
		if (attemptCount < 3) server.clock.setTime(entry.due_at);
	}
	expect(delaysMs).toEqual([1000, 2000, 4000]);
});

test("a new request does not wait for the retry of an earlier one", async () => {
	const email = await requestCodeInMode("reject");
	await waitForFailedAttempt(1);
	server.mailbox.setMode("accept");
	expect(await signInByMail(server, email)).toHaveProperty("accessToken");
});

test("a failed delivery leaves the address in no outbox row, error or log line", async () => {
	const email = await requestCodeInMode("reject");
	const entry = await waitForFailedAttempt(1);
	const errors = await server.database.query("select source, message from error_entries order by seq desc");
	expect(errors[0]).toEqual({ source: "mail", message: expect.stringContaining("451 <[address]> is unavailable") });
	expect(JSON.stringify([entry, errors, server.logLines])).not.toContain(email);
});

test("a code that is still unsent after an hour is discarded", async () => {
	const email = await requestCodeInMode("reject");
	await waitForFailedAttempt(1);
	server.mailbox.setMode("accept");
	server.clock.advance(HOUR_MS + 1);
	await expect.poll(listEntries).toEqual([]);
	expect(server.mailbox.listMails(email)).toEqual([]);
});

test("an entry whose process died is delivered when its lease expires", async () => {
	const email = await requestCodeInMode("reject");
	await waitForFailedAttempt(1);
	await server.database.query("update private.mail_outbox set leased_until = created_at + interval '45 seconds'");
	server.mailbox.setMode("accept");
	server.clock.advance(MINUTE_MS);
	expect(await server.mailbox.takeSignInCode(email)).toMatch(/^\d{6}$/);
});

test("two servers deliver each of 20 mails once", async () => {
	const peer = await startTestServer({ peer: server });
	onTestFinished(() => peer.close());
	const emails = await Promise.all(Array.from({ length: 20 }, () => requestCodeInMode("accept")));
	await expect.poll(listEntries).toEqual([]);
	expect(emails.map((email) => server.mailbox.listMails(email).length)).toEqual(Array(20).fill(1));
});

test("at most five deliveries are in flight while the SMTP server hangs", async () => {
	await Promise.all(Array.from({ length: 8 }, () => requestCodeInMode("hang")));
	let maxLeaseCount = 0;
	await waitUntil(async () => {
		const entries = await listEntries();
		maxLeaseCount = Math.max(maxLeaseCount, entries.filter((entry) => entry.leased_until).length);
		return entries.every((entry) => entry.attempt_count > 0);
	}, "an attempt of every entry");
	expect(maxLeaseCount).toBe(5);
});
