import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { ConfirmSheet } from "../../components/sheets/confirm-sheet.component";

interface UnsavedChangesGuardProps {
	hasUnsavedChanges: boolean;
	/** A save in flight cannot be discarded, so the question waits for its result. */
	isSaving: boolean;
}

/** Asks before any navigation removes the screen, including the back gesture and Android's back button. */
export function UnsavedChangesGuard({ hasUnsavedChanges, isSaving }: UnsavedChangesGuardProps) {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
	usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

	if (!blockedAction || !hasUnsavedChanges || isSaving) return null;
	return (
		<ConfirmSheet
			destructive
			title="Discard your changes?"
			message="What you entered has not been saved."
			cancelLabel="Keep editing"
			confirmLabel="Discard"
			onConfirm={() => navigation.dispatch(blockedAction)}
			onClose={() => setBlockedAction(null)}
		/>
	);
}
