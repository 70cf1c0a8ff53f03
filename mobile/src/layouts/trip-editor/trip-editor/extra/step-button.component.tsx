import { View } from "react-native";
import { Icon } from "../../../../components/icon.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { RADIUS, TOUCH_TARGET_SIZE } from "../../../../model/metrics.model";

export const STEP_BUTTON_PADDING = 6;

interface StepButtonProps {
	icon: "add" | "remove";
	/** The accessible name. */
	label: string;
	isTinted: boolean;
	disabled?: boolean;
	onPress: () => void;
}

/** A small circle inside a full-size touch target. */
export function StepButton({ icon, label, isTinted, disabled, onPress }: StepButtonProps) {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			style={[styles.button, disabled && styles.disabled]}
		>
			<View style={[styles.circle, isTinted && styles.tinted]}>
				<Icon name={icon} />
			</View>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: STEP_BUTTON_PADDING },
	disabled: { opacity: 0.4 },
	circle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
	tinted: { backgroundColor: colors.primarySoft },
}));
