import { Text as KitText, type TextProps as KitTextProps } from "@ui-kitten/components";
import type { TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "../model/colors.model";
import { FONT_FAMILY, type FontWeight, type TextVariant } from "../model/metrics.model";
import { useColors } from "./theme.hooks";

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	/** Overrides the weight of `variant`. */
	weight?: FontWeight;
	align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", weight, align, style, children, ...props }: TextProps) {
	const colors = useColors();
	return (
		<KitText
			category={variant}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			style={[{ color: colors[color], textAlign: align }, weight && { fontFamily: FONT_FAMILY[weight] }, style]}
			{...props}
		>
			{children as KitTextProps["children"]}
		</KitText>
	);
}
