import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { RADIUS, SPACING } from "../model/metrics.model";
import { CountBadge } from "./count-badge.component";
import { Icon, type IconName } from "./icon.component";
import { Text } from "./text.component";
import { createThemedStyles, useWindowLayout } from "./theme.hooks";
import { Touchable } from "./touchable.component";

interface ChipProps {
	label: string;
	selected: boolean;
	onPress: () => void;
	/** `radio` for one of several options, `checkbox` for an independent filter. */
	role?: "radio" | "checkbox";
	tone?: "neutral" | "warning";
	count?: number;
	trailingIcon?: IconName;
	disabled?: boolean;
}

const LABEL_COLORS = { neutral: "text", warning: "warning", selected: "onPrimary" } as const;

export function Chip({
	label,
	selected,
	onPress,
	role = "radio",
	tone = "neutral",
	count = 0,
	trailingIcon,
	disabled,
}: ChipProps) {
	const styles = useStyles();
	const appearance = selected ? "selected" : tone;
	return (
		<Touchable
			role={role}
			aria-checked={selected}
			aria-label={count > 0 ? `${label}, ${count}` : label}
			disabled={disabled}
			hitSlop={SPACING.xs}
			onPress={() => onPress()}
			style={[styles.chip, styles[appearance], disabled && styles.disabled]}
		>
			<Text variant="secondary" weight="semibold" color={LABEL_COLORS[appearance]}>
				{label}
			</Text>
			{count > 0 && <CountBadge count={count} tone="accent" />}
			{trailingIcon && <Icon name={trailingIcon} size={16} color={LABEL_COLORS[appearance]} />}
		</Touchable>
	);
}

/** A horizontally scrolling row of chips that extends to the edges of a `Screen` toolbar. */
export function ChipBar({ children }: { children: ReactNode }) {
	const styles = useStyles();
	const { gutter } = useWindowLayout();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={[styles.bar, { marginHorizontal: -gutter }]}
			contentContainerStyle={[styles.barContent, { paddingHorizontal: gutter }]}
		>
			{children}
		</ScrollView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	chip: {
		minHeight: 40,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.pill,
		borderWidth: 1,
	},
	neutral: { backgroundColor: colors.surface, borderColor: colors.divider },
	warning: { backgroundColor: colors.warningSoft, borderColor: colors.warningSoft },
	selected: { backgroundColor: colors.primary, borderColor: colors.primary },
	disabled: { opacity: 0.5 },
	bar: { flexGrow: 0 },
	barContent: { gap: SPACING.sm, paddingVertical: SPACING.xs },
}));
