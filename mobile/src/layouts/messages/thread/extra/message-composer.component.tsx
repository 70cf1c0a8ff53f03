import { type Ref, useContext, useState } from "react";
import { type TextInput as NativeTextInput, StyleSheet, View } from "react-native";
import { TextInput } from "../../../../components/fields/text-input.component";
import { MaxFontScaleContext, SystemFontScaleContext } from "../../../../components/font-scale.hooks";
import { IconButton } from "../../../../components/icon-button.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles, useWindowLayout } from "../../../../components/theme.hooks";
import { MAX_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from "../../../../model/metrics.model";
import { useMessageDraft } from "../../../../store/messages/message-draft.hooks";
import type { Conversation } from "../../../../store/messages/thread.hooks";

const MAX_LINE_COUNT = 6;
const SHORT_WINDOW_MAX_LINE_COUNT = 2;
const BORDER_WIDTH = 1;
const VERTICAL_INSET = (TOUCH_TARGET_SIZE - TYPOGRAPHY.input.lineHeight) / 2 - BORDER_WIDTH;

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = "\u200b";

interface MessageComposerProps {
	conversation: Conversation;
	tripCode?: string;
	inputRef: Ref<NativeTextInput>;
	onSend: () => void;
}

export function MessageComposer({ conversation, tripCode, inputRef, onSend }: MessageComposerProps) {
	const styles = useStyles();
	const { isShort } = useWindowLayout();
	// The draft is content, so it scales fully, unlike the rest of a footer.
	const fontScale = Math.min(useContext(SystemFontScaleContext), MAX_FONT_SCALE);
	const maxLineCount = Math.round((isShort ? SHORT_WINDOW_MAX_LINE_COUNT : MAX_LINE_COUNT) / fontScale);
	const { draft, canSend, counter, errorMessage, setDraft, sendDraft } = useMessageDraft(conversation, tripCode);
	const [isFocused, setIsFocused] = useState(false);
	const hasError = errorMessage !== null;

	return (
		<>
			{(hasError || counter !== null) && (
				<View style={styles.status}>
					<Text aria-live="polite" variant="secondary" color="errorText" style={styles.error}>
						{errorMessage}
					</Text>
					<Text variant="secondary" weight="semibold" color={hasError ? "errorText" : "textMuted"}>
						{counter}
					</Text>
				</View>
			)}
			<View style={styles.row}>
				<View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
					<MaxFontScaleContext value={MAX_FONT_SCALE}>
						{/* This invisible copy of the draft sizes the field to whole lines at any system text size. */}
						<View aria-hidden style={styles.sizer}>
							<Text variant="input" numberOfLines={maxLineCount}>
								{draft + ZERO_WIDTH_SPACE}
							</Text>
						</View>
						<TextInput
							ref={inputRef}
							multiline
							aria-label="Message"
							placeholder="Message"
							autoFocus={tripCode !== undefined}
							value={draft}
							onChangeText={setDraft}
							onFocus={() => setIsFocused(true)}
							onBlur={() => setIsFocused(false)}
							disableFullscreenUI
							style={[StyleSheet.absoluteFill, styles.input]}
						/>
					</MaxFontScaleContext>
				</View>
				<IconButton
					appearance="filled"
					icon="send"
					label="Send"
					disabled={!canSend}
					onPress={() => {
						void sendDraft();
						onSend();
					}}
				/>
			</View>
		</>
	);
}

const useStyles = createThemedStyles((colors) => ({
	status: { flexDirection: "row", gap: SPACING.md, paddingLeft: SPACING.lg },
	error: { flex: 1 },
	row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
	field: {
		flex: 1,
		overflow: "hidden",
		borderRadius: TOUCH_TARGET_SIZE / 2,
		borderWidth: BORDER_WIDTH,
		borderColor: colors.surfaceAlt,
		backgroundColor: colors.surfaceAlt,
	},
	focused: { borderColor: colors.primary },
	invalid: { borderColor: colors.errorText },
	sizer: { opacity: 0, paddingHorizontal: SPACING.lg, paddingVertical: VERTICAL_INSET },
	input: {
		paddingHorizontal: SPACING.lg,
		paddingTop: 0,
		paddingBottom: 0,
		// Unlike padding, a border clips scrolled text before it reaches the rounded edge of the field.
		borderTopWidth: VERTICAL_INSET,
		borderBottomWidth: VERTICAL_INSET,
		borderColor: colors.surfaceAlt,
		lineHeight: TYPOGRAPHY.input.lineHeight,
		textAlignVertical: "top",
	},
}));
