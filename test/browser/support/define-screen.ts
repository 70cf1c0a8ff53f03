import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { applyDisplay, LARGE_TEXT_DISPLAY } from "./display";
import { VIEWPORTS } from "./environment";
import { expect, type Fixtures, test } from "./fixtures";
import { listLayoutFaults } from "./layout-faults";
import { saveScreenshots } from "./screenshots";

type OpenScreen = (fixtures: Pick<Fixtures, "server" | "openApp" | "getSampleUser">) => Promise<Page>;

/**
 * Adds a screen state to the catalogue. `openScreen` resolves once that state is showing. `npm test` checks
 * it with axe and at large text, and `npm run screenshots` captures it on every display.
 */
export function defineScreen(name: string, openScreen: OpenScreen): void {
	test(`screen ${name}`, async ({ server, openApp, getSampleUser }, { project }) => {
		const page = await openScreen({ server, openApp, getSampleUser });
		if (project.name === "screenshots") return saveScreenshots(page, name);

		await applyDisplay(page, { viewport: VIEWPORTS.phone, colorScheme: "light" });
		expect(await listSeriousViolations(page)).toEqual([]);
		await applyDisplay(page, LARGE_TEXT_DISPLAY);
		await expect.poll(() => listLayoutFaults(page)).toEqual([]);
		await applyDisplay(page, { viewport: VIEWPORTS.tabletLandscape, colorScheme: "dark" });
		expect(await listSeriousViolations(page)).toEqual([]);
	});
}

async function listSeriousViolations(page: Page): Promise<string[]> {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze();
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) =>
			nodes.map(
				({ html, failureSummary }) => `${id}: ${html.replace(/ class="[^"]*"/g, "").slice(0, 200)} ${failureSummary}`,
			),
		);
}
