import { recordError } from "@crewlark/server/diagnostics/record-error";
import { getButton, getVisibleText } from "../support/actions";
import { defineScreen } from "../support/define-screen";
import { test } from "../support/fixtures";

test.use({ hasSampleFirm: true });

async function openConsole({ openApp, getSampleUser }) {
	const { page } = await openApp(await getSampleUser("Priya Nair"));
	await getVisibleText(page, "Connected").waitFor();
	return page;
}

defineScreen("console", openConsole);

defineScreen("console-errors", async (fixtures) => {
	const context = fixtures.server.getContext();
	await recordError(context, "server", new Error("canceling statement due to statement timeout"));
	await recordError(context, "mail", new Error("451 <ana.ruiz@example.com> is unavailable"));
	await recordError(context, "push", new Error("The gateway responded with 503"));
	await recordError(
		context,
		"app",
		"TypeError: Cannot read property 'trim' of undefined in Avatar < ProfileBand, app 1.0.0 (12)",
	);
	const page = await openConsole(fixtures);
	await page.getByRole("radio", { name: "Errors" }).click();
	await page.getByRole("group", { name: "App crash" }).waitFor();
	return page;
});

defineScreen("console-audit-log", async (fixtures) => {
	const page = await openConsole(fixtures);
	await page.getByRole("radio", { name: "Audit log" }).click();
	await getButton(page, /CL-\d+/)
		.first()
		.waitFor();
	return page;
});
