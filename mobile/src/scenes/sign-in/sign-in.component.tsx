import { useState } from "react";
import { useBackHandler } from "../../components/back-handler.hooks";
import { SignInLayout } from "../../layouts/sign-in/sign-in";
import { CodeForm } from "../../layouts/sign-in/sign-in/extra/code-form.component";
import { EmailForm } from "../../layouts/sign-in/sign-in/extra/email-form.component";
import type { SessionEnd } from "../../model/session-end.model";
import { useSessionManager } from "../../store/session/session.hooks";

export function SignInScene({ sessionEnd }: { sessionEnd: SessionEnd }) {
	const sessionManager = useSessionManager();
	const [{ email, step }, setProgress] = useState<{ email: string; step: "email" | "code" }>({
		email: "",
		step: "email",
	});
	const showEmailStep = () => setProgress({ email, step: "email" });
	useBackHandler(step === "code", showEmailStep);

	async function requestCode(address: string): Promise<void> {
		await sessionManager.publicApi.requestCode({ body: { email: address } });
		setProgress({ email: address, step: "code" });
	}

	return (
		<SignInLayout>
			{step === "email" ? (
				<EmailForm initialEmail={email} sessionEnd={sessionEnd} onSubmit={requestCode} />
			) : (
				<CodeForm
					email={email}
					onSubmit={(code) => sessionManager.signIn(email, code)}
					onResend={() => requestCode(email)}
					onChangeEmail={showEmailStep}
				/>
			)}
		</SignInLayout>
	);
}
