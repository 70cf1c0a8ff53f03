import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_SHEET_WIDTH, RADIUS, SPACING } from "../../model/metrics.model";
import { createThemedStyles } from "../theme.hooks";
import type { SheetFrameProps } from "./bottom-sheet-frame.component";
import { SheetHeader } from "./sheet-header.component";

export function CenteredSheetFrame({ header, isHeaderVisible, tall, children }: SheetFrameProps) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	return (
		<KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
			<View style={[styles.panel, tall && styles.tall, { marginTop: insets.top + SPACING.xl }]}>
				{isHeaderVisible && <SheetHeader {...header} />}
				{children}
			</View>
		</KeyboardAvoidingView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: { flex: 1, alignItems: "center", justifyContent: "center" },
	panel: {
		width: MAX_SHEET_WIDTH,
		flexShrink: 1,
		marginBottom: SPACING.xl,
		padding: SPACING.sm,
		borderRadius: RADIUS.sheet,
		backgroundColor: colors.surface,
		overflow: "hidden",
	},
	tall: { height: 720 },
}));
