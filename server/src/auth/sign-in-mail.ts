import { SIGN_IN_CODE_LIFETIME_MS } from "@crewlark/domain/auth/sign-in-rules";
import { HOUR_MS, MINUTE_MS } from "@crewlark/domain/time/duration";
import { type NotNull, sql } from "kysely";
import type { MailJob } from "../mail/mail-outbox";
import { buildAddressHash } from "./keyed-hashes";
import { issueSignInCode } from "./sign-in-codes";

export const signInMailJob: MailJob = {
	kind: "sign_in_code",
	maxAgeMs: HOUR_MS,
	async composeMail(context, { recipientKey }) {
		const user = await context.database.system
			.selectFrom("users")
			.select(["id", "email"])
			.where("active", "=", true)
			.where(buildAddressHash(context.settings, sql.ref("email")), "=", recipientKey)
			.$narrowType<{ email: NotNull }>()
			.executeTakeFirst();
		if (!user) return null;

		const code = await issueSignInCode(context, user);
		return {
			to: user.email,
			subject: "Your Crewlark sign-in code",
			text: [
				`Your Crewlark sign-in code is ${code}`,
				`Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes. It works once and replaces any earlier code.`,
				"Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.",
			].join("\n\n"),
		};
	},
};
