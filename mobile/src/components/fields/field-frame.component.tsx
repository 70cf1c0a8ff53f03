import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { ColorName } from "../../model/colors.model";
import { RADIUS, SPACING, TYPOGRAPHY } from "../../model/metrics.model";
import { useFontScale } from "../font-scale.hooks";
import { Icon } from "../icon.component";
import { Text } from "../text.component";
import { createThemedStyles, useColors } from "../theme.hooks";
import { useVoiceOverAnnouncement } from "../voice-over.hooks";

const FIELD_MIN_HEIGHT = 52;
export const FIELD_PADDING = 13;

export interface FieldProps {
	label: string;
	/** A message is shown below the field. `true` only marks the field, for a message that is shown elsewhere. */
	error?: string | boolean;
	hint?: string;
	style?: StyleProp<ViewStyle>;
}

/** The height of a one-line field. It grows with large text, so that the label stays clear of the value. */
export function useFieldMinHeight(): number {
	return FIELD_MIN_HEIGHT + TYPOGRAPHY.input.lineHeight * Math.max(useFontScale() - 1, 0);
}

/** An outline with `label` in a notch of its top border. The notch assumes a `surface` background. */
export function FieldFrame({
	label,
	error,
	hint,
	style,
	isFocused,
	children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
	const styles = useStyles();
	const colors = useColors();
	const labelHeight = TYPOGRAPHY.tag.lineHeight * useFontScale();
	const emphasisColor = getEmphasisColor(Boolean(error), isFocused);
	return (
		<View style={[styles.field, { paddingTop: labelHeight / 2 }, style]}>
			<View style={styles.content}>
				<View
					style={[
						StyleSheet.absoluteFill,
						styles.outline,
						emphasisColor && { borderColor: colors[emphasisColor], borderWidth: 2 },
					]}
				/>
				{children}
			</View>
			<Text
				aria-hidden
				variant="tag"
				weight="semibold"
				color={error ? "danger" : "primary"}
				numberOfLines={1}
				style={styles.label}
			>
				{label}
			</Text>
			{typeof error === "string" && <FieldError message={error} />}
			{hint !== undefined && !error && (
				<Text variant="secondary" color="textMuted">
					{hint}
				</Text>
			)}
		</View>
	);
}

export function FieldError({ message }: { message: string }) {
	const styles = useStyles();
	useVoiceOverAnnouncement(message);
	return (
		<View role="alert" aria-live="polite" style={styles.error}>
			<Icon name="alert-circle" size={16} color="errorText" />
			<Text variant="secondary" color="errorText" style={styles.errorMessage}>
				{message}
			</Text>
		</View>
	);
}

function getEmphasisColor(hasError: boolean, isFocused?: boolean): ColorName | undefined {
	if (hasError) return "danger";
	return isFocused ? "primary" : undefined;
}

const useStyles = createThemedStyles((colors) => ({
	field: { gap: SPACING.xs },
	content: { minHeight: FIELD_MIN_HEIGHT, flexDirection: "row", alignItems: "center" },
	outline: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.field, pointerEvents: "none" },
	label: {
		position: "absolute",
		top: 0,
		left: FIELD_PADDING - SPACING.xs,
		maxWidth: "90%",
		paddingHorizontal: SPACING.xs,
		backgroundColor: colors.surface,
		pointerEvents: "none",
	},
	error: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
	errorMessage: { flex: 1 },
}));
