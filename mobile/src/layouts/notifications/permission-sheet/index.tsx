import type { Role } from "@crewlark/domain/users/user.schema";
import { StyleSheet, View } from "react-native";
import { ButtonRow } from "../../../components/button-row.component";
import { Button } from "../../../components/button.component";
import { Icon, type IconName } from "../../../components/icon.component";
import { createSheet } from "../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../components/sheets/sheet.component";
import { Text } from "../../../components/text.component";
import { showErrorToast } from "../../../components/toast.component";
import { SPACING } from "../../../model/metrics.model";
import { useRequestPushPermission } from "../../../store/notifications/push-state.hooks";
import { useProfile } from "../../../store/session/session.hooks";

const REASONS_BY_ROLE: Record<Role, { icon: IconName; text: string }[]> = {
	contractor: [
		{ icon: "airplane-outline", text: "Answer an offer while the seat is open" },
		{ icon: "swap-horizontal-outline", text: "Hear when a trip moves or is cancelled" },
		{ icon: "moon-outline", text: "Protect your rest with quiet hours" },
	],
	admin: [
		{ icon: "people-outline", text: "Hear when crew accept or decline" },
		{ icon: "chatbubble-outline", text: "Get crew messages as they are sent" },
		{ icon: "moon-outline", text: "Protect your rest with quiet hours" },
	],
	developer: [{ icon: "paper-plane-outline", text: "Receive test pushes on this device" }],
};

/** Gives the reasons for notifications before the system asks for permission. */
export const PermissionSheet = createSheet(function PermissionSheet({ onClose }: { onClose: () => void }) {
	const { role } = useProfile();
	const requestPermission = useRequestPushPermission();
	return (
		<Sheet
			title="Turn on notifications"
			subtitle="Your device will ask for permission next"
			onClose={onClose}
			footer={
				<ButtonRow>
					<Button appearance="outline" label="Not now" onPress={onClose} />
					<Button
						label="Continue"
						loading={requestPermission.isPending}
						onPress={() => requestPermission.mutate(undefined, { onError: showErrorToast, onSettled: onClose })}
					/>
				</ButtonRow>
			}
		>
			<View style={styles.reasons}>
				{REASONS_BY_ROLE[role].map(({ icon, text }) => (
					<View key={text} style={styles.reason}>
						<Icon name={icon} size={22} />
						<Text style={styles.text}>{text}</Text>
					</View>
				))}
			</View>
		</Sheet>
	);
});

const styles = StyleSheet.create({
	reasons: { alignSelf: "center", maxWidth: "100%", gap: SPACING.lg, paddingVertical: SPACING.sm },
	reason: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	text: { flexShrink: 1 },
});
