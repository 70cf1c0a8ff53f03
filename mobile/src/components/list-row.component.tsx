import type { ReactNode } from "react";
import { View } from "react-native";
import { SPACING } from "../model/metrics.model";
import { useHasLargeText } from "./font-scale.hooks";
import { Icon, type IconName } from "./icon.component";
import { Text } from "./text.component";
import { createThemedStyles } from "./theme.hooks";
import { Touchable, type TouchableProps } from "./touchable.component";

export interface ListRowProps extends Pick<TouchableProps, "role" | "aria-checked" | "aria-label" | "disabled"> {
	title: string;
	description?: string;
	/** Decorative: large text takes its space. */
	icon?: IconName;
	/** Shown in place of `icon`, such as an avatar. */
	leading?: ReactNode;
	value?: string;
	/** Defaults to a chevron when the row is pressable. Null shows nothing. */
	trailing?: ReactNode;
	/** Shown below the description. */
	children?: ReactNode;
	destructive?: boolean;
	highlighted?: boolean;
	onPress?: () => void;
}

export function ListRow({
	title,
	description,
	icon,
	leading,
	value,
	trailing,
	children,
	destructive,
	highlighted,
	onPress,
	...props
}: ListRowProps) {
	const styles = useStyles();
	const hasLargeText = useHasLargeText();
	const style = [styles.row, highlighted && styles.highlighted, props.disabled && styles.disabled];
	const content = (
		<>
			{leading ?? (icon && !hasLargeText && <Icon name={icon} size={22} color={destructive ? "danger" : "primary"} />)}
			<View style={styles.body}>
				<View style={styles.titleLine}>
					<Text weight="semibold" color={destructive ? "danger" : "text"} style={styles.text}>
						{title}
					</Text>
					{value !== undefined && (
						<Text color="textMuted" style={styles.text}>
							{value}
						</Text>
					)}
				</View>
				{description !== undefined && (
					<Text variant="secondary" color="textMuted">
						{description}
					</Text>
				)}
				{children}
			</View>
			{trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="textMuted" /> : trailing}
		</>
	);
	return onPress ? (
		<Touchable onPress={() => onPress()} style={style} {...props}>
			{content}
		</Touchable>
	) : (
		<View style={style}>{content}</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	highlighted: { backgroundColor: colors.primarySoft },
	disabled: { opacity: 0.5 },
	body: { flex: 1 },
	titleLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.md },
	text: { flexShrink: 1, maxWidth: "100%" },
}));
