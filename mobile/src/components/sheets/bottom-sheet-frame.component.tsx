import BottomSheet, { BottomSheetView, useBottomSheet } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useState } from "react";
import { Keyboard, useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "../../model/metrics.model";
import { createRequiredContext } from "../../store/required-context";
import { useKeyboardHeight } from "../available-height.hooks";
import { IsInBottomSheetContext } from "../fields/text-input.component";
import { createThemedStyles } from "../theme.hooks";
import { SheetHeader, type SheetHeaderProps } from "./sheet-header.component";

const ANIMATION_CONFIG = { duration: 220 };
const ESTIMATED_HANDLE_HEIGHT = 64;
/** Not part of `topInset`: after a rotation the library ignores a move to position 0, leaving the sheet off screen. */
const TOP_GAP = SPACING.md;

/** False while a bottom sheet slides in. Focusing an input before then displaces the sheet. */
export const HasSheetOpenedContext = createContext(true);

export interface SheetFrameProps {
	header: SheetHeaderProps;
	isHeaderVisible: boolean;
	tall: boolean;
	/** False when `header.onClose` may leave the sheet open. */
	canSlideClosed: boolean;
	children: ReactNode;
}

/** The library renders the handle itself, so its data arrives by context. */
const [HandleContext, useHandle] = createRequiredContext<{
	header: SheetHeaderProps;
	isHeaderVisible: boolean;
	canSlideClosed: boolean;
	onHeightChange: (height: number) => void;
}>("HandleContext");

export function BottomSheetFrame({ header, isHeaderVisible, tall, canSlideClosed, children }: SheetFrameProps) {
	const window = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const keyboardHeight = useKeyboardHeight();
	const [handleHeight, setHandleHeight] = useState(ESTIMATED_HANDLE_HEIGHT);
	const [hasOpened, setHasOpened] = useState(false);
	const maxHeight = window.height - insets.top - TOP_GAP - handleHeight - keyboardHeight;

	return (
		<HandleContext value={{ header, isHeaderVisible, canSlideClosed, onHeightChange: setHandleHeight }}>
			<BottomSheet
				// The defaults would merge the content into one adjustable element for screen readers.
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				animationConfigs={ANIMATION_CONFIG}
				enablePanDownToClose={canSlideClosed}
				// Only the handle drags, so lists and picker wheels keep their own gestures.
				enableContentPanningGesture={false}
				keyboardBlurBehavior="restore"
				topInset={insets.top}
				handleComponent={Handle}
				backgroundComponent={Background}
				style={{ marginHorizontal: Math.max(insets.left, insets.right, (window.width - MAX_CONTENT_WIDTH) / 2) }}
				onChange={(index) => setHasOpened(index >= 0)}
				onClose={header.onClose}
			>
				<BottomSheetView>
					<View
						style={{
							maxHeight,
							height: tall ? maxHeight : undefined,
							paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom,
						}}
					>
						<IsInBottomSheetContext value>
							<HasSheetOpenedContext value={hasOpened}>{children}</HasSheetOpenedContext>
						</IsInBottomSheetContext>
					</View>
				</BottomSheetView>
			</BottomSheet>
		</HandleContext>
	);
}

function Handle() {
	const styles = useStyles();
	const { header, isHeaderVisible, canSlideClosed, onHeightChange } = useHandle();
	const sheet = useBottomSheet();
	return (
		<View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
			<View style={styles.grabber} />
			{isHeaderVisible && (
				<SheetHeader
					{...header}
					onClose={() => {
						Keyboard.dismiss();
						if (canSlideClosed) sheet.forceClose();
						else header.onClose();
					}}
				/>
			)}
		</View>
	);
}

function Background({ style }: Pick<ViewProps, "style">) {
	return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles((colors) => ({
	background: {
		backgroundColor: colors.surface,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
	},
	grabber: {
		alignSelf: "center",
		width: 40,
		height: 4,
		marginTop: SPACING.sm,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.outline,
		opacity: 0.5,
	},
}));
