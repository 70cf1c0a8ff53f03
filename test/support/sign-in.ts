import { createTestApi } from "./test-api";
import type { TestMailbox } from "./test-mailbox";

/** Signs in as a person does: requests a code, reads it from the mailbox and verifies it. */
export async function signInByMail({ url, mailbox }: { url: string; mailbox: TestMailbox }, email: string) {
	const publicApi = createTestApi(url);
	await publicApi.requestCode({ body: { email } });
	const session = await publicApi.verifyCode({ body: { email, code: await mailbox.takeSignInCode(email) } });
	return { ...session, api: createTestApi(url, () => session.accessToken) };
}
