import { EVENT_TOGGLES_BY_ROLE } from "@crewlark/domain/notifications/prefs-wording";
import { CardGroup } from "../../../components/card.component";
import { ScrollBody } from "../../../components/screen/scroll-body.component";
import { Text } from "../../../components/text.component";
import { SwitchRow } from "../../../components/toggle-rows.component";
import { useIsOffline, useProfile } from "../../../store/session/session.hooks";
import { PushStatusCard } from "../push-status";
import { TestPushButton } from "../test-push";
import { CrewRestGroup } from "./extra/crew-rest-group.component";
import { EventToggles } from "./extra/event-toggles.component";
import type { PrefsSectionProps } from "./extra/prefs-section";
import { QuietHoursCard } from "./extra/quiet-hours-card.component";

export function NotificationSettingsLayout({ prefs, onChange }: Omit<PrefsSectionProps, "disabled">) {
	const { role, email } = useProfile();
	const isOffline = useIsOffline();
	const toggles = EVENT_TOGGLES_BY_ROLE[role];
	const sectionProps = { prefs, disabled: isOffline, onChange };
	return (
		<ScrollBody>
			{isOffline && (
				<Text variant="secondary" color="textMuted" align="center">
					Reconnect to change these settings.
				</Text>
			)}
			<PushStatusCard />
			{toggles.length > 0 && (
				<>
					<EventToggles toggles={toggles} {...sectionProps} />
					<QuietHoursCard {...sectionProps} />
					<CrewRestGroup {...sectionProps} />
				</>
			)}
			<CardGroup caption="If a push doesn’t reach me">
				<SwitchRow
					icon="mail-outline"
					title="E-mail me what I miss"
					description={`Sent to ${email}`}
					checked={prefs.emailMissed}
					disabled={isOffline}
					onChange={(emailMissed) => onChange({ emailMissed })}
				/>
			</CardGroup>
			<TestPushButton label="Send me a test" />
		</ScrollBody>
	);
}
