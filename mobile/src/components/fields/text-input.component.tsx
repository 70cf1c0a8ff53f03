import { createContext, type Ref, useContext } from "react";
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from "react-native";
import { TYPOGRAPHY } from "../../model/metrics.model";
import { MaxFontScaleContext } from "../font-scale.hooks";
import { usePlatformComponents } from "../platform-components";
import { createThemedStyles, useColors, useThemeScheme } from "../theme.hooks";

export const IsInBottomSheetContext = createContext(false);

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a frame. Its parent draws the focus indicator. */
export function TextInput({ style, ...props }: TextInputProps) {
	const { SheetTextInput } = usePlatformComponents();
	const Input = useContext(IsInBottomSheetContext) ? SheetTextInput : NativeTextInput;
	const colors = useColors();
	return (
		<Input
			placeholderTextColor={colors.textMuted}
			cursorColor={colors.primary}
			keyboardAppearance={useThemeScheme()}
			maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
			style={[useStyles().input, style]}
			{...props}
		/>
	);
}

const useStyles = createThemedStyles((colors) => ({
	// A lineHeight would shift the baseline of a single-line input on iOS.
	input: {
		flex: 1,
		minWidth: 0,
		color: colors.text,
		fontFamily: TYPOGRAPHY.input.fontFamily,
		fontSize: TYPOGRAPHY.input.fontSize,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}));
