import { type ReactNode, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, TOUCH_TARGET_SIZE } from "../../model/metrics.model";
import { BrandMark } from "../brand/brand-mark.component";
import { Button, type ButtonProps } from "../button.component";
import { IconButton } from "../icon-button.component";
import { Text } from "../text.component";
import { useWindowLayout } from "../theme.hooks";
import { IsSidePaneContext } from "./split-view.component";

export interface ScreenHeaderProps {
	title: string;
	/** Shows a back arrow, or a close button in a side pane. Without it the header shows the brand mark. */
	onBack?: () => void;
	/** Replaces the back button or the brand mark. */
	leading?: ReactNode;
	actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, leading, actions }: ScreenHeaderProps) {
	const { isShort } = useWindowLayout();
	// The title is centred until it would overlap the actions. Flexbox here has no min-content width.
	const [actionsWidth, setActionsWidth] = useState(0);
	return (
		<View style={[styles.header, isShort && styles.short]}>
			<View style={styles.side}>{leading ?? <DefaultLeading onBack={onBack} />}</View>
			<Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
				{title}
			</Text>
			<View style={[styles.side, styles.trailing, { minWidth: Math.max(actionsWidth, TOUCH_TARGET_SIZE) }]}>
				<View style={styles.actions} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
					{actions}
				</View>
			</View>
		</View>
	);
}

/** The `actions` of a list that creates its own items. */
export function HeaderAddButton(props: Pick<ButtonProps, "label" | "disabled" | "onPress">) {
	return <Button size="small" icon="add" style={styles.addButton} {...props} />;
}

function DefaultLeading({ onBack }: Pick<ScreenHeaderProps, "onBack">) {
	const isSidePane = useContext(IsSidePaneContext);
	const { hasRail } = useWindowLayout();
	if (onBack) {
		return (
			<IconButton icon={isSidePane ? "close" : "arrow-back"} label={isSidePane ? "Close" : "Back"} onPress={onBack} />
		);
	}
	return (
		!hasRail && (
			<View style={styles.mark}>
				<BrandMark size={40} />
			</View>
		)
	);
}

const styles = StyleSheet.create({
	header: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.xs },
	short: { minHeight: TOUCH_TARGET_SIZE },
	side: { flex: 1, minWidth: TOUCH_TARGET_SIZE, flexDirection: "row", alignItems: "center" },
	trailing: { justifyContent: "flex-end" },
	actions: { flexDirection: "row", alignItems: "center" },
	title: { flexShrink: 1 },
	addButton: { marginRight: SPACING.md },
	mark: { paddingLeft: SPACING.md },
});
