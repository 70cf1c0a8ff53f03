import { authRoutes } from "@crewlark/domain/auth/auth.routes";
import { CODE_REQUESTED_MESSAGE, SIGN_IN_CODE_LENGTH } from "@crewlark/domain/auth/auth.schema";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { ButtonRow } from "../../../../components/button-row.component";
import { Button } from "../../../../components/button.component";
import { FieldError } from "../../../../components/fields/field-frame.component";
import { Text } from "../../../../components/text.component";
import { getErrorMessage } from "../../../../store/error-message";
import { CodeInput } from "./code-input.component";

const RESEND_DELAY_SECONDS = 30;
const codeFormSchema = authRoutes.verifyCode.body.pick({ code: true });

interface CodeFormProps {
	email: string;
	onSubmit: (code: string) => Promise<void>;
	onResend: () => Promise<void>;
	onChangeEmail: () => void;
}

export function CodeForm({ email, onSubmit, onResend, onChangeEmail }: CodeFormProps) {
	const { handleSubmit, getValues, setValue, setError, clearErrors, reset, formState } = useForm({
		resolver: zodResolver(codeFormSchema),
		defaultValues: { code: "" },
	});
	const [resendCount, setResendCount] = useState(0);
	const showError = (error: unknown) => setError("code", { message: getErrorMessage(error) });
	const submitForm = handleSubmit(({ code }) => onSubmit(code).catch(showError));
	const errorMessage = formState.errors.code?.message;

	function handleCodeChange(code: string): void {
		if (code === getValues("code")) return;
		setValue("code", code);
		clearErrors();
		if (code.length === SIGN_IN_CODE_LENGTH) void submitForm();
	}

	async function resendCode(): Promise<void> {
		await onResend();
		reset();
		setResendCount(resendCount + 1);
	}

	return (
		<>
			<View>
				<Text role="heading" variant="title">
					Enter your code
				</Text>
				<Text color="textMuted">{CODE_REQUESTED_MESSAGE}</Text>
				<Text weight="semibold">{email}</Text>
			</View>
			<CodeInput key={resendCount} onChange={handleCodeChange} />
			{errorMessage !== undefined && <FieldError message={errorMessage} />}
			<Button label="Sign in" loading={formState.isSubmitting} onPress={() => void submitForm()} />
			<ButtonRow>
				<ResendButton key={resendCount} onPress={() => void resendCode().catch(showError)} />
				<Button appearance="ghost" size="small" label="Change email" onPress={onChangeEmail} />
			</ButtonRow>
		</>
	);
}

function ResendButton({ onPress }: { onPress: () => void }) {
	const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
	useEffect(() => {
		// Timers pause while the user reads the mail in another app, so the countdown compares timestamps.
		const enabledAtMs = Date.now() + RESEND_DELAY_SECONDS * SECOND_MS;
		const timer = setInterval(
			() => setRemainingSeconds(Math.max(0, Math.round((enabledAtMs - Date.now()) / SECOND_MS))),
			SECOND_MS,
		);
		return () => clearInterval(timer);
	}, []);
	return (
		<Button
			appearance="ghost"
			size="small"
			label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : "Resend code"}
			disabled={remainingSeconds > 0}
			onPress={onPress}
		/>
	);
}
