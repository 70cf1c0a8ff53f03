import { getButton, pressButton } from "./support/actions";
import { applyDisplay } from "./support/display";
import { openNewTrip } from "./support/editor-actions";
import { VIEWPORTS } from "./support/environment";
import { expect, test } from "./support/fixtures";

test("a full-height sheet stays on screen when the phone rotates", async ({ server, openApp }) => {
	const { page } = await openNewTrip(openApp, await server.createUser("admin"));
	await pressButton(page, /^Registration/);
	const sheet = page.getByRole("dialog");
	await expect(sheet.getByRole("searchbox")).toBeFocused();
	await applyDisplay(page, { viewport: VIEWPORTS.smallPhone, colorScheme: "light" });

	await applyDisplay(page, { viewport: VIEWPORTS.phoneLandscape, colorScheme: "light" });

	await expect(getButton(sheet, "Close")).toBeInViewport({ ratio: 1 });
	await expect(sheet.getByRole("searchbox")).toBeInViewport({ ratio: 1 });
});
