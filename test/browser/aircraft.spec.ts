import { getButton, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasSampleFirm: true });

let page;
test.beforeEach(async ({ openApp, getSampleUser }) => {
	({ page } = await openApp(await getSampleUser("Dana Whitlock"), { reducedMotion: "no-preference" }));
	await openTab(page, "Settings");
	await pressButton(page, /^Aircraft/);
	await pressButton(page, /N650CL/);
});

test("an admin corrects an aircraft's type", async () => {
	await page.getByRole("textbox", { name: "Aircraft type" }).fill("Gulfstream G650ER");
	await pressButton(page, "Save");
	await expect(getButton(page, /N650CL/)).toContainText("Gulfstream G650ER");
});

test("an admin retires an aircraft", async () => {
	await page.getByRole("switch", { name: "In service" }).click();
	await pressButton(page, "Save");
	await expect(getButton(page, /N650CL/)).toContainText("Retired");
});

test("the close button dismisses a sheet", async () => {
	await pressButton(page, "Close");
	await expect(page.getByRole("dialog")).toBeHidden();
});

test("closing a sheet asks before it discards typed text", async () => {
	await page.getByRole("textbox", { name: "Aircraft type" }).fill("Gulfstream G700");
	await pressButton(page, "Close");
	await pressButton(page, "Keep editing");
	await expect(page.getByRole("textbox", { name: "Aircraft type" })).toHaveValue("Gulfstream G700");
});
