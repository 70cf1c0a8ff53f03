import { setUpTestServer } from "@crewlark/test/support/set-up-test-server";
import { signInByMail } from "@crewlark/test/support/sign-in";
import { createPublishedTrip, offerSeat } from "@crewlark/test/support/trip-fixtures";
import { waitUntil } from "@crewlark/test/support/wait-until";
import { expect, test } from "vitest";
import { requestSignInCode } from "../auth/sign-in-codes";
import { provisionAdmin } from "./provision-admin";

const server = setUpTestServer({ limits: { codesPerAddressPerHour: 1 } });

const provisionAddress = (email) =>
	provisionAdmin(server.getContext().database, { email, name: "Maya Chen" }, server.clock.now());

test("a deactivated developer is restored as an admin", async () => {
	const { id, email } = await server.createUser("developer");
	await server.database.query("update users set active = false where id = $1", [id]);
	await provisionAddress(email);
	expect(await signInByMail(server, email)).toMatchObject({ user: { id, role: "admin", name: "Maya Chen" } });
});

test("an admin at the limit of sign-in codes can sign in again", async () => {
	const { email } = await server.createUser("admin");
	await signInByMail(server, email);
	await provisionAddress(email);
	expect(await signInByMail(server, email)).toHaveProperty("accessToken");
});

test("an address that reached the limit before it had an account can sign in", async () => {
	await requestSignInCode(server.getContext(), "first.admin@example.com");
	await waitUntil(
		async () => (await server.database.query("select from private.mail_outbox")).length === 0,
		"an empty outbox",
	);
	await provisionAddress("first.admin@example.com");
	expect(await signInByMail(server, "first.admin@example.com")).toHaveProperty("accessToken");
});

test("a contractor with an open assignment is refused and keeps their role", async () => {
	const [admin, pilot] = [await server.createUser("admin"), await server.createUser("contractor")];
	await offerSeat(admin, await createPublishedTrip(server, admin), pilot);
	await expect(provisionAddress(pilot.email)).rejects.toThrow("open assignments");
	expect(await pilot.api.getProfile()).toMatchObject({ role: "contractor" });
});
