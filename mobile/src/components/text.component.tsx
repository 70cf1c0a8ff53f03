import { Text as KitText, type TextProps as KitTextProps } from "@ui-kitten/components";
import { useContext } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "../model/colors.model";
import { FONT_FAMILY, type FontWeight, type TextVariant, TYPOGRAPHY } from "../model/metrics.model";
import { MaxFontScaleContext, useHasLargeText } from "./font-scale.hooks";
import { useColors } from "./theme.hooks";

/** Headings stop growing at this size, so they scale less than body text, as the system's own styles do. */
const MAX_FONT_SIZE = 32;

export interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	/** Overrides the weight of `variant`. */
	weight?: FontWeight;
	align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", weight, align, style, children, ...props }: TextProps) {
	const colors = useColors();
	const maxFontScale = Math.min(useContext(MaxFontScaleContext), MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize);
	// In large text, a phrase that is joined by no-break spaces can exceed a line, and would break inside a word.
	const content = useHasLargeText() && typeof children === "string" ? children.replaceAll("\u00a0", " ") : children;
	return (
		<KitText
			category={variant}
			maxFontSizeMultiplier={maxFontScale}
			style={[{ color: colors[color], textAlign: align }, weight && { fontFamily: FONT_FAMILY[weight] }, style]}
			{...props}
		>
			{content as KitTextProps["children"]}
		</KitText>
	);
}
