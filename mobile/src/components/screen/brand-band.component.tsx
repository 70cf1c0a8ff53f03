import { type ReactNode, useContext } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";
import { MAX_CONTENT_WIDTH } from "../../model/metrics.model";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";
import { SidePaddingContext } from "./screen.component";

interface BrandBandProps extends Pick<ViewProps, "role" | "aria-label"> {
	contentStyle: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** A navy `ScrollBody` header. Its colour reaches the window's sides, and its content aligns with the body. */
export function BrandBand({ contentStyle, children, ...props }: BrandBandProps) {
	const styles = useStyles();
	const { gutter } = useWindowLayout();
	return (
		<View style={[styles.band, useContext(SidePaddingContext)]} {...props}>
			<View style={[styles.content, { paddingHorizontal: gutter }, contentStyle]}>{children}</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	band: { backgroundColor: colors.brandPanel },
	content: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
}));
