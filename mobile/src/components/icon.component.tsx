import Ionicons from "@expo/vector-icons/Ionicons";
import type { StyleProp, TextStyle } from "react-native";
import type { ColorName } from "../model/colors.model";
import { useColors } from "./theme.hooks";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
	name: IconName;
	size?: number;
	color?: ColorName;
	style?: StyleProp<TextStyle>;
}

/** Decorative: screen readers skip it, so adjacent text or the enclosing control carries its meaning. */
export function Icon({ name, size = 20, color = "primary", style }: IconProps) {
	return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} style={style} />;
}
