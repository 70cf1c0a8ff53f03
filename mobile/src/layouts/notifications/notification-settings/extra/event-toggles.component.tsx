import type { NotificationEvent } from "@crewlark/domain/notifications/notification-prefs.schema";
import { type EventToggle, TRIP_CHANGED_OFF_WARNING } from "@crewlark/domain/notifications/prefs-wording";
import { useState } from "react";
import { CardGroup } from "../../../../components/card.component";
import type { IconName } from "../../../../components/icon.component";
import { ConfirmSheet } from "../../../../components/sheets/confirm-sheet.component";
import { SwitchRow } from "../../../../components/toggle-rows.component";
import type { PrefsSectionProps } from "./prefs-section";

const EVENT_ICONS: Record<NotificationEvent, IconName> = {
	newAssignment: "airplane-outline",
	tripChanged: "swap-horizontal-outline",
	assignmentResponse: "people-outline",
	newMessage: "chatbubble-outline",
};

export function EventToggles({ toggles, prefs, disabled, onChange }: PrefsSectionProps & { toggles: EventToggle[] }) {
	const [isWarningOpen, setIsWarningOpen] = useState(false);

	function toggleEvent(event: NotificationEvent, isEnabled: boolean): void {
		if (event === "tripChanged" && !isEnabled) setIsWarningOpen(true);
		else onChange({ [event]: isEnabled });
	}

	return (
		<>
			<CardGroup caption="Notify me about">
				{toggles.map(({ event, label, description }) => (
					<SwitchRow
						key={event}
						icon={EVENT_ICONS[event]}
						title={label}
						description={description}
						checked={prefs[event]}
						disabled={disabled}
						onChange={(isEnabled) => toggleEvent(event, isEnabled)}
					/>
				))}
			</CardGroup>
			{isWarningOpen && (
				<ConfirmSheet
					title="Turn off trip changes?"
					message={TRIP_CHANGED_OFF_WARNING}
					cancelLabel="Keep on"
					confirmLabel="Turn off"
					onClose={() => setIsWarningOpen(false)}
					onConfirm={() => {
						setIsWarningOpen(false);
						onChange({ tripChanged: false });
					}}
				/>
			)}
		</>
	);
}
