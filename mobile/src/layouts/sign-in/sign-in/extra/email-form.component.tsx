import { authRoutes } from "@crewlark/domain/auth/auth.routes";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../../components/banner.component";
import { Button } from "../../../../components/button.component";
import { FormTextField } from "../../../../components/fields/form-text-field.component";
import { Text } from "../../../../components/text.component";
import { SPACING } from "../../../../model/metrics.model";
import { describeSessionEnd, type SessionEnd } from "../../../../model/session-end.model";
import { getErrorMessage } from "../../../../store/error-message";

interface EmailFormProps {
	initialEmail: string;
	sessionEnd: SessionEnd;
	onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, sessionEnd, onSubmit }: EmailFormProps) {
	const { control, handleSubmit, setError, formState } = useForm({
		resolver: zodResolver(authRoutes.requestCode.body),
		defaultValues: { email: initialEmail },
	});
	const submitForm = handleSubmit(({ email }) =>
		onSubmit(email).catch((error: unknown) => setError("root", { message: getErrorMessage(error) })),
	);
	const requestError = formState.errors.root?.message;

	return (
		<>
			<View>
				<Text role="heading" variant="title">
					Sign in
				</Text>
				<Text color="textMuted">We’ll e-mail you a 6-digit code.</Text>
			</View>
			{describeSessionEnd(sessionEnd).map(({ tone, message }) => (
				<Banner key={message} tone={tone} message={message} />
			))}
			<FormTextField
				control={control}
				name="email"
				label="E-mail"
				icon="mail-outline"
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="send"
				onSubmitEditing={() => void submitForm()}
			/>
			{requestError !== undefined && <Banner tone="error" message={requestError} />}
			<Button label="Send code" loading={formState.isSubmitting} onPress={() => void submitForm()} />
			<View style={styles.help}>
				<Text variant="secondary" weight="semibold" align="center">
					New to Crewlark?
				</Text>
				<Text variant="secondary" color="textMuted" align="center">
					Ask your admin for an invitation.
				</Text>
			</View>
		</>
	);
}

const styles = StyleSheet.create({ help: { marginTop: SPACING.lg } });
