import { Keyboard, StyleSheet } from "react-native";
import { SPACING } from "../../model/metrics.model";
import { Icon, type IconName } from "../icon.component";
import { Text } from "../text.component";
import { Touchable } from "../touchable.component";
import { FIELD_PADDING, FieldFrame, type FieldProps, useFieldMinHeight } from "./field-frame.component";

export interface SelectFieldProps extends FieldProps {
	/** The display text of the value. An empty string shows `placeholder`. */
	text: string;
	placeholder?: string;
	/** Secondary text at the trailing edge. */
	detail?: string;
	icon?: IconName;
	/** Replaces `label` in the accessible name, where several fields share a label. */
	accessibleLabel?: string;
	disabled?: boolean;
	onPress: () => void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function SelectField({
	text,
	placeholder = "Choose",
	detail,
	icon,
	accessibleLabel,
	disabled,
	onPress,
	...frameProps
}: SelectFieldProps) {
	const minHeight = useFieldMinHeight();
	return (
		<FieldFrame {...frameProps}>
			<Touchable
				aria-label={[accessibleLabel ?? frameProps.label, text || placeholder, detail].filter(Boolean).join(", ")}
				disabled={disabled}
				onPress={() => {
					Keyboard.dismiss();
					onPress();
				}}
				style={[styles.button, { minHeight }]}
			>
				<Text variant="input" color={text && !disabled ? "text" : "textMuted"} style={detail ? undefined : styles.fill}>
					{text || placeholder}
				</Text>
				{Boolean(detail) && (
					<Text variant="secondary" color="textMuted" align="right" numberOfLines={1} style={styles.fill}>
						{detail}
					</Text>
				)}
				{icon && <Icon name={icon} size={18} color={frameProps.error ? "danger" : "textMuted"} />}
			</Touchable>
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	button: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: FIELD_PADDING,
		paddingVertical: SPACING.md,
	},
	fill: { flex: 1 },
});
