import type { Locator, Page } from "@playwright/test";
import { getButton, openTab, pressButton } from "./actions";
import { expect } from "./fixtures";

export function getMessageInput(page: Page): Locator {
	return page.getByRole("textbox", { name: "Message", exact: true });
}

/** A message's bubble and caption. */
export function getMessage(page: Page, body: string): Locator {
	return page.getByRole("article").filter({ has: page.getByText(body, { exact: true }) });
}

/** Newest first, because the list is inverted. */
export function getMessageBodies(page: Page): Locator {
	return page.getByRole("article").getByTestId("message-body");
}

export function getMessagesTab(page: Page): Locator {
	return page.getByRole("tab", { name: /^Messages/ });
}

export function getThreadRow(page: Page, contractorName: string): Locator {
	return getButton(page, new RegExp(`^${contractorName}, `));
}

export async function openThread(page: Page, contractorName: string): Promise<void> {
	await openTab(page, "Messages");
	await getThreadRow(page, contractorName).click();
}

export async function sendMessage(page: Page, body: string): Promise<void> {
	await getMessageInput(page).fill(body);
	await pressButton(page, "Send");
}

/** Scrolls `offset` pixels back from the newest message. */
export async function scrollMessages(page: Page, offset: number): Promise<void> {
	await page.getByTestId("message-list").evaluate((list, top) => (list.scrollTop = top), offset);
}

export function readDeviceStorage(page: Page): Promise<string> {
	return page.evaluate(() => Object.values(sessionStorage).join());
}

/** Waits for the throttled write that saves `text` in the query cache. */
export async function waitForSavedQuery(page: Page, text: string): Promise<void> {
	const readSavedQueries = () =>
		page.evaluate(() => Object.entries(sessionStorage).find(([key]) => key.endsWith(":queries"))?.[1] ?? "");
	await expect.poll(readSavedQueries).toContain(text);
}
