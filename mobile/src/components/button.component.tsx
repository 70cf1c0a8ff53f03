import { Button as KitButton } from "@ui-kitten/components";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { ColorName } from "../model/colors.model";
import { SPACING } from "../model/metrics.model";
import { Icon, type IconName } from "./icon.component";
import { Text } from "./text.component";
import { useColors } from "./theme.hooks";

const LABEL_COLORS = { filled: "onPrimary", outline: "primary", ghost: "primary", danger: "onDanger" } satisfies Record<
	string,
	ColorName
>;

export interface ButtonProps {
	label: string;
	onPress: () => void;
	/** One `filled` button per screen or card. `danger` is for destructive actions only. */
	appearance?: keyof typeof LABEL_COLORS;
	size?: "medium" | "small";
	icon?: IconName;
	disabled?: boolean;
	/** Shows a spinner and ignores presses. */
	loading?: boolean;
	"aria-label"?: string;
	style?: StyleProp<ViewStyle>;
}

export function Button({
	label,
	onPress,
	appearance = "filled",
	size = "medium",
	icon,
	disabled,
	loading,
	style,
	...props
}: ButtonProps) {
	const labelColor = disabled ? "textMuted" : LABEL_COLORS[appearance];
	return (
		<KitButton
			// On phones the underlying TouchableOpacity ignores `role`.
			accessibilityRole="button"
			aria-label={props["aria-label"] ?? label}
			aria-busy={loading}
			appearance={appearance}
			size={size}
			disabled={disabled}
			hitSlop={size === "small" ? SPACING.xs : undefined}
			onPress={loading ? undefined : () => onPress()}
			style={style}
		>
			<ButtonContent label={label} size={size} icon={icon} loading={loading} color={labelColor} />
		</KitButton>
	);
}

/** The kit passes `style` to its child, which is an error for a fragment. */
function ButtonContent({
	label,
	size,
	icon,
	loading,
	color,
}: Pick<ButtonProps, "label" | "size" | "icon" | "loading"> & { color: ColorName }) {
	const colors = useColors();
	return (
		<>
			{loading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
			{icon && !loading && <Icon name={icon} size={18} color={color} />}
			<Text
				variant={size === "small" ? "secondary" : "body"}
				weight="bold"
				color={color}
				align="center"
				style={styles.label}
			>
				{label}
			</Text>
		</>
	);
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
