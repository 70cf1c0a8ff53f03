import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** A `Pressable` with the button role and pressed feedback. */
export function Touchable({ style, ...props }: TouchableProps) {
	return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
