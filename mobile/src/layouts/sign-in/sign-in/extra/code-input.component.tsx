import { SIGN_IN_CODE_LENGTH } from "@crewlark/domain/auth/auth.schema";
import { useRef } from "react";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";
import { createThemedStyles, useColors } from "../../../../components/theme.hooks";
import { RADIUS, TYPOGRAPHY } from "../../../../model/metrics.model";

/** Six boxes with paste and one-time-code autofill. */
export function CodeInput({ onChange }: { onChange: (code: string) => void }) {
	const styles = useStyles();
	const inputRef = useRef<OtpInputRef>(null);
	return (
		<OtpInput
			ref={inputRef}
			numberOfDigits={SIGN_IN_CODE_LENGTH}
			focusColor={useColors().primary}
			onTextChange={onChange}
			textProps={{ maxFontSizeMultiplier: 1.4 }}
			textInputProps={{
				"aria-label": "Sign-in code",
				autoComplete: "one-time-code",
				// The library ignores pasted text that contains a space or a hyphen.
				maxLength: undefined,
				onChangeText: (text) => inputRef.current?.setValue(text.replace(/\D/g, "")),
			}}
			theme={{
				pinCodeContainerStyle: styles.box,
				focusedPinCodeContainerStyle: styles.focusedBox,
				pinCodeTextStyle: styles.digit,
			}}
		/>
	);
}

const useStyles = createThemedStyles((colors) => ({
	box: { width: "14.5%", height: 56, borderRadius: RADIUS.field, borderColor: colors.outline },
	focusedBox: { borderWidth: 2 },
	digit: { ...TYPOGRAPHY.title, color: colors.text },
}));
