import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADIUS } from "../model/metrics.model";
import { Icon } from "./icon.component";
import { ListRow, type ListRowProps } from "./list-row.component";
import { createThemedStyles } from "./theme.hooks";

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Omit<ListRowProps, "onPress" | "trailing" | "role" | "aria-checked"> {
	checked: boolean;
	onChange: (checked: boolean) => void;
}

/** The whole row is the control, which gives it a full-size touch target and one accessible name. */
export function SwitchRow({ checked, onChange, ...rowProps }: ToggleRowProps) {
	return (
		<ListRow
			role="switch"
			aria-checked={checked}
			onPress={() => onChange(!checked)}
			trailing={<SwitchIndicator checked={checked} />}
			{...rowProps}
		/>
	);
}

export function CheckboxRow({ checked, onChange, ...rowProps }: ToggleRowProps) {
	const indicator = (
		<Icon name={checked ? "checkbox" : "square-outline"} size={26} color={checked ? "primary" : "outline"} />
	);
	return (
		<ListRow
			role="checkbox"
			aria-checked={checked}
			onPress={() => onChange(!checked)}
			trailing={indicator}
			{...rowProps}
		/>
	);
}

function SwitchIndicator({ checked }: { checked: boolean }) {
	const styles = useStyles();
	const thumbPosition = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(checked ? THUMB_TRAVEL : 0, { duration: 140 }) }],
	}));
	return (
		<View style={[styles.track, checked && styles.checkedTrack]}>
			<Animated.View style={[styles.thumb, thumbPosition]} />
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
	checkedTrack: { backgroundColor: colors.primary },
	thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
