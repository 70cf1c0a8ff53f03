import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { VIEWPORTS } from "./environment";
import { expect, type Fixtures, test } from "./fixtures";
import { applyDisplay, saveScreenshots } from "./screenshots";

type OpenScreen = (fixtures: Pick<Fixtures, "server" | "openApp" | "getSampleUser">) => Promise<Page>;

/**
 * Adds a screen state to the catalogue. `openScreen` resolves once that state is showing. `npm test` checks
 * it with axe, and `npm run screenshots` captures it at every viewport size in both colour schemes.
 */
export function defineScreen(name: string, openScreen: OpenScreen): void {
	test(`screen ${name}`, async ({ server, openApp, getSampleUser }, { project }) => {
		const page = await openScreen({ server, openApp, getSampleUser });
		if (project.name === "screenshots") return saveScreenshots(page, name);

		await applyDisplay(page, VIEWPORTS.phone, "light");
		expect(await listSeriousViolations(page)).toEqual([]);
		await applyDisplay(page, VIEWPORTS.tabletLandscape, "dark");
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
