import { requestSignInCode } from "../support/actions";
import { defineScreen } from "../support/define-screen";

defineScreen("sign-in", async ({ openApp }) => {
	const { page } = await openApp(null);
	await page.getByRole("textbox", { name: "E-mail" }).fill("dana.whitlock@example.com");
	return page;
});

defineScreen("sign-in-wrong-code", async ({ openApp }) => {
	const { page } = await openApp(null);
	await requestSignInCode(page, "dana.whitlock@example.com");
	await page.getByRole("textbox", { name: "Sign-in code" }).fill("402817");
	await page.getByRole("alert").waitFor();
	return page;
});

defineScreen("sign-in-offline", async ({ openApp }) => {
	const { page, setOffline } = await openApp(null);
	await setOffline(true);
	await requestSignInCode(page, "dana.whitlock@example.com");
	await page.getByRole("alert").waitFor();
	return page;
});
