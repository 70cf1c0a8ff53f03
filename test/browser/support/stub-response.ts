import type { Page } from "@playwright/test";

export const FORBIDDEN_RESPONSE = {
	status: 403,
	json: { error: { code: "forbidden", message: "You don’t have permission to do that." } },
};

export const SERVER_ERROR_RESPONSE = {
	status: 500,
	json: { error: { code: "internal", message: "Something went wrong. Try again." } },
};

/** Answers every API request whose path matches `pathPattern` with `response`, until `page.unrouteAll()`. */
export async function stubResponse(
	page: Page,
	pathPattern: RegExp,
	response: { status?: number; json: unknown },
): Promise<void> {
	await page.route(
		({ pathname }) => pathPattern.test(pathname),
		(route) => route.fulfill(response),
	);
}
