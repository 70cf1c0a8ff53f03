import { RADIUS, TOUCH_TARGET_SIZE } from "../model/metrics.model";
import { CountBadge } from "./count-badge.component";
import { Icon, type IconName } from "./icon.component";
import { createThemedStyles } from "./theme.hooks";
import { Touchable } from "./touchable.component";

interface IconButtonProps {
	icon: IconName;
	/** The accessible name. */
	label: string;
	onPress: () => void;
	appearance?: "plain" | "soft" | "filled";
	badgeCount?: number;
	disabled?: boolean;
}

export function IconButton({ icon, label, onPress, appearance = "plain", badgeCount = 0, disabled }: IconButtonProps) {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			style={[styles.button, styles[appearance], disabled && styles.disabled]}
		>
			<Icon
				name={icon}
				size={appearance === "plain" ? 24 : 22}
				color={appearance === "filled" ? "onPrimary" : "primary"}
			/>
			{badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	button: {
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		borderRadius: RADIUS.pill,
		alignItems: "center",
		justifyContent: "center",
	},
	plain: {},
	soft: { backgroundColor: colors.primarySoft },
	filled: { backgroundColor: colors.primary },
	disabled: { opacity: 0.4 },
	badge: { position: "absolute", top: 2, right: 2 },
}));
