import { useState } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../icon.component";
import { FIELD_PADDING, FieldFrame, type FieldProps, useFieldMinHeight } from "./field-frame.component";
import { TextInput, type TextInputProps } from "./text-input.component";

export type TextFieldProps = FieldProps & Omit<TextInputProps, "style"> & { icon?: IconName };

export function TextField({ label, error, hint, style, icon, onFocus, onBlur, ...inputProps }: TextFieldProps) {
	const [isFocused, setIsFocused] = useState(false);
	const minHeight = useFieldMinHeight();
	return (
		<FieldFrame label={label} error={error} hint={hint} style={style} isFocused={isFocused}>
			<TextInput
				aria-label={label}
				accessibilityHint={typeof error === "string" ? error : hint}
				style={[styles.input, { minHeight }, inputProps.multiline && styles.multiline]}
				onFocus={(event) => {
					setIsFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setIsFocused(false);
					onBlur?.(event);
				}}
				{...inputProps}
			/>
			{icon && <Icon name={icon} color="textMuted" style={styles.icon} />}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	input: { paddingHorizontal: FIELD_PADDING },
	multiline: { minHeight: 104, maxHeight: 220, paddingTop: 15, paddingBottom: 15, textAlignVertical: "top" },
	icon: { marginRight: FIELD_PADDING },
});
