import { StyleSheet, View } from "react-native";
import { ButtonRow } from "../../../../components/button-row.component";
import { Button } from "../../../../components/button.component";
import { SPACING } from "../../../../model/metrics.model";
import type { TripSubmission } from "../../../../model/trip-input.model";

const DRAFT_ACTIONS = [
	{ label: "Save as Draft", appearance: "outline", publish: false },
	{ label: "Publish", appearance: "filled", publish: true },
] as const;
const PUBLISHED_ACTIONS = [{ label: "Save changes", appearance: "filled", publish: false }] as const;

interface SaveButtonsProps {
	/** True for a new trip too. */
	isDraft: boolean;
	isInHeader: boolean;
	pendingSubmission: TripSubmission | undefined;
	disabled: boolean;
	onSave: (options: { publish: boolean }) => void;
}

export function SaveButtons({ isDraft, isInHeader, pendingSubmission, disabled, onSave }: SaveButtonsProps) {
	const buttons = (isDraft ? DRAFT_ACTIONS : PUBLISHED_ACTIONS).map(({ label, appearance, publish }) => (
		<Button
			key={label}
			label={label}
			appearance={appearance}
			size={isInHeader ? "small" : "medium"}
			loading={pendingSubmission?.publish === publish}
			disabled={disabled || pendingSubmission?.publish === !publish}
			onPress={() => onSave({ publish })}
		/>
	));
	return isInHeader ? <View style={styles.headerButtons}>{buttons}</View> : <ButtonRow>{buttons}</ButtonRow>;
}

const styles = StyleSheet.create({
	headerButtons: { flexDirection: "row", gap: SPACING.sm, paddingRight: SPACING.md },
});
