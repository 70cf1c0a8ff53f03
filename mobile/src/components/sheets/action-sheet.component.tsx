import { useIsOffline } from "../../store/session/session.hooks";
import { CardGroup } from "../card.component";
import { ListRow, type ListRowProps } from "../list-row.component";
import { CommandStatus } from "../states/command-status.component";
import type { SheetHeaderProps } from "./sheet-header.component";
import { createSheet } from "./sheet-host.component";
import { Sheet } from "./sheet.component";

export interface SheetAction extends Pick<ListRowProps, "title" | "description" | "icon" | "destructive" | "disabled"> {
	/** Actions are disabled offline unless this is set. */
	isAvailableOffline?: boolean;
	onPress: () => void;
}

/** A menu. Choosing an action calls `onClose` and then the action's `onPress`. */
export const ActionSheet = createSheet(function ActionSheet({
	actions,
	...header
}: SheetHeaderProps & { actions: SheetAction[] }) {
	const isOffline = useIsOffline();
	return (
		<Sheet {...header}>
			<CommandStatus />
			<CardGroup>
				{actions.map(({ isAvailableOffline, disabled, onPress, ...rowProps }) => (
					<ListRow
						key={rowProps.title}
						trailing={null}
						disabled={disabled || (isOffline && !isAvailableOffline)}
						onPress={() => {
							header.onClose();
							onPress();
						}}
						{...rowProps}
					/>
				))}
			</CardGroup>
		</Sheet>
	);
});
