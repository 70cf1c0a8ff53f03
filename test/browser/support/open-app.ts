import type { Browser, BrowserContextOptions } from "@playwright/test";
import { startTcpProxy } from "../../support/tcp-proxy";
import { createTestSession } from "../../support/test-user";
import { VIEWPORTS } from "./environment";

export type AppInstance = Awaited<ReturnType<typeof openAppInstance>>;

/** Opens the app as on a new device, signed in as `user` (null: signed out), with its own proxy to `server`. */
export async function openAppInstance(
	{ browser, appUrl, server }: { browser: Browser; appUrl: string; server },
	user: { id: string } | null,
	contextOptions?: BrowserContextOptions,
) {
	const network = await startTcpProxy(server.url);
	const context = await browser.newContext({
		viewport: VIEWPORTS.phone,
		timezoneId: "America/New_York",
		locale: "en-GB",
		reducedMotion: "reduce",
		...contextOptions,
	});
	const page = await context.newPage();
	const pageErrors: Error[] = [];
	page.on("pageerror", (error) => pageErrors.push(error));

	if (user) {
		const { api, getTokens } = await createTestSession(server, user.id);
		const credentials = { session: { user: await api.getProfile(), tokens: await getTokens() }, pendingSignOuts: [] };
		await page.addInitScript((json) => {
			if (sessionStorage.getItem("installed")) return;
			sessionStorage.setItem("installed", "true");
			sessionStorage.setItem("credentials", json);
		}, JSON.stringify(credentials));
	}
	await page.goto(`${appUrl}/?server=${network.url}`);

	return {
		page,
		network,
		pageErrors,
		/** Cuts or restores the path to the server and signals a network change. The page itself can still be reloaded. */
		async setOffline(isOffline: boolean) {
			network.setMode(isOffline ? "refuse" : "forward");
			await page.evaluate((type) => window.dispatchEvent(new Event(type)), isOffline ? "offline" : "online");
		},
		async close() {
			await context.close();
			network.close();
		},
	};
}
