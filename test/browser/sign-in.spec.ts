import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { getVisibleText, pressButton, requestSignInCode, signInWithCode } from "./support/actions";
import { expect, test } from "./support/fixtures";

const TAB_LABELS_BY_ROLE = {
	admin: ["Trips", "Calendar", "Messages", "Users", "Settings"],
	contractor: ["My Trips", "Calendar", "Messages", "Settings"],
	developer: ["Console", "Trips", "Settings"],
};

for (const [role, tabLabels] of Object.entries(TAB_LABELS_BY_ROLE)) {
	test(`a mailed code signs in the ${role} role and shows its tabs`, async ({ server, openApp }) => {
		const user = await server.createUser(role);
		const { page } = await openApp(null);
		await signInWithCode(page, server.mailbox, user.email);
		await expect(page.getByRole("tab")).toContainText(tabLabels);
	});
}

test("an address with capitals and spaces, and a pasted code with a space, are accepted", async ({
	server,
	openApp,
}) => {
	await server.createUser("admin", { email: "dana@example.com" });
	const { page } = await openApp(null);
	await requestSignInCode(page, " Dana@Example.com ");
	const code = await server.mailbox.takeSignInCode("dana@example.com");
	await page.getByRole("textbox", { name: "Sign-in code" }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
	await expect(page.getByRole("tablist")).toBeVisible();
});

test("Change email returns to the typed address", async ({ openApp }) => {
	const { page } = await openApp(null);
	await requestSignInCode(page, "dana@example.com");
	await pressButton(page, "Change email");
	await expect(page.getByRole("textbox", { name: "E-mail" })).toHaveValue("dana@example.com");
});

test("a relaunch after the access token expired refreshes the session silently", async ({ server, openApp }) => {
	const { page } = await openApp(await server.createUser("admin"));
	await page.getByRole("tablist").waitFor();
	server.clock.advance(16 * MINUTE_MS);
	await page.reload();
	await expect
		.poll(() => server.database.query("select from private.sessions where confirmed_generation = 2"))
		.toHaveLength(1);
	await expect(page.getByRole("tablist")).toBeVisible();
});

test("a session that the server ended returns to Sign-in and says why", async ({ server, openApp }) => {
	const [admin, pilot] = [await server.createUser("admin"), await server.createUser("contractor")];
	const { page } = await openApp(pilot);
	await page.getByRole("tablist").waitFor();
	await admin.api.deactivateUser({ params: { id: pilot.id }, body: {} });
	await expect(getVisibleText(page, /You were signed out/)).toBeVisible();
});

test("a role change replaces the tabs of an open app", async ({ server, openApp }) => {
	const [admin, pilot] = [await server.createUser("admin"), await server.createUser("contractor")];
	const { page } = await openApp(pilot);
	await page.getByRole("tablist").waitFor();
	await admin.api.updateUser({ params: { id: pilot.id }, body: { role: "developer" } });
	await expect(page.getByRole("tab")).toContainText(TAB_LABELS_BY_ROLE.developer);
});
