import { useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from "../../model/metrics.model";
import { IconButton } from "../icon-button.component";
import { Icon } from "../icon.component";
import { createThemedStyles } from "../theme.hooks";
import { TextInput, type TextInputProps } from "./text-input.component";

export interface SearchFieldProps extends Pick<
	TextInputProps,
	"ref" | "autoFocus" | "autoCapitalize" | "onSubmitEditing"
> {
	/** The placeholder and the accessible name. */
	label: string;
	value: string;
	onChangeText: (text: string) => void;
	style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style, ...inputProps }: SearchFieldProps) {
	const styles = useStyles();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={[styles.field, isFocused && styles.focused, style]}>
			<Icon name="search-outline" color="textMuted" />
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				value={value}
				onChangeText={onChangeText}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
				style={styles.input}
				{...inputProps}
			/>
			{value !== "" && <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText("")} />}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	field: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: SPACING.lg,
		borderRadius: RADIUS.pill,
		borderWidth: 1,
		borderColor: colors.surfaceAlt,
		backgroundColor: colors.surfaceAlt,
	},
	focused: { borderColor: colors.primary },
	input: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
}));
