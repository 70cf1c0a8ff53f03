import { StyleSheet, View } from "react-native";
import { MAX_BAR_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from "../../model/metrics.model";
import { IconButton } from "../icon-button.component";
import { Text } from "../text.component";

export interface SheetHeaderProps {
	title: string;
	subtitle?: string;
	/** Called when the user dismisses the sheet. The owner then unmounts it. */
	onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
	return (
		<View style={styles.header}>
			<View style={styles.titles}>
				<Text
					role="heading"
					variant="heading"
					align="center"
					numberOfLines={2}
					maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
				>
					{title}
				</Text>
				{subtitle !== undefined && (
					<Text
						variant="secondary"
						color="textMuted"
						align="center"
						numberOfLines={2}
						maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
					>
						{subtitle}
					</Text>
				)}
			</View>
			<IconButton icon="close" label="Close" onPress={onClose} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "flex-start",
		paddingLeft: TOUCH_TARGET_SIZE + SPACING.xs,
		paddingRight: SPACING.xs,
	},
	titles: { flex: 1, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
