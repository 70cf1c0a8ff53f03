import type { Locator, Page } from "@playwright/test";
import { getButton, openTab, pressButton } from "./actions";

export interface Invitee {
	name: string;
	email: string;
	/** The label of a crew type, such as "Pilot", or "Admin" or "Developer". */
	position: string;
}

/** Opens the Users tab and submits the Invite sheet. */
export async function submitInvitation(page: Page, { name, email, position }: Invitee): Promise<void> {
	await openTab(page, "Users");
	await pressButton(page, "Invite");
	await page.getByRole("textbox", { name: "Name" }).fill(name);
	await page.getByRole("textbox", { name: "E-mail" }).fill(email);
	await page.getByRole("radio", { name: position, exact: true }).click();
	await pressButton(page, "Send invitation");
}

export async function inviteUser(page: Page, invitee: Invitee): Promise<void> {
	await submitInvitation(page, invitee);
	await page.getByRole("dialog", { name: "Invite user" }).waitFor({ state: "hidden" });
}

export function getUserRow(page: Page, name: string): Locator {
	return getButton(page, new RegExp(`^${name} (Admin|Contractor|Developer)`));
}

export async function openUserPage(page: Page, name: string): Promise<void> {
	await openTab(page, "Users");
	await page.getByRole("searchbox", { name: "Search name" }).fill(name);
	await getUserRow(page, name).click();
	await getButton(page, "Edit user").waitFor();
}

/** `chipLabel` is the current text of a `FilterChip`. */
export async function chooseFilter(page: Page, chipLabel: string, optionLabel: string): Promise<void> {
	await page.getByRole("checkbox", { name: chipLabel, exact: true }).click();
	await page.getByRole("dialog").getByRole("radio", { name: optionLabel, exact: true }).click();
}

/** Signs out from any tab screen and resolves once Sign-in shows. */
export async function signOut(page: Page): Promise<void> {
	await openTab(page, "Settings");
	await pressButton(page, "Sign out");
	await pressButton(page.getByRole("dialog"), "Sign out");
	await getButton(page, "Send code").waitFor();
}
