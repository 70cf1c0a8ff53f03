import type { Locator, Page } from "@playwright/test";
import type { TestMailbox } from "../../support/test-mailbox";

/** A string `name` must equal the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
	return scope.getByRole("button", { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
	return getButton(scope, name).click();
}

/** Ignores the hidden screens that the navigators keep mounted. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
	return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTripCard(page: Page, code: string): Locator {
	return page.getByRole("group", { name: `Trip ${code}`, exact: true });
}

export function openTab(page: Page, label: string): Promise<void> {
	return page.getByRole("tab", { name: new RegExp(`^${label}`) }).click();
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
	await page.getByRole("textbox", { name: "E-mail" }).fill(email);
	await pressButton(page, "Send code");
}

export async function signInWithCode(page: Page, mailbox: TestMailbox, email: string): Promise<void> {
	await requestSignInCode(page, email);
	await page.getByRole("textbox", { name: "Sign-in code" }).fill(await mailbox.takeSignInCode(email));
	await page.getByRole("tablist", { includeHidden: true }).waitFor();
}
