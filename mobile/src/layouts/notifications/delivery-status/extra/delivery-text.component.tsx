import { formatDeliveryStatus } from "@crewlark/domain/notifications/delivery-wording";
import type { DeliveryState, DeliveryStatus } from "@crewlark/domain/notifications/delivery.schema";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import type { ColorName } from "../../../../model/colors.model";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";

const APPEARANCE_BY_STATE: Record<DeliveryState, { icon: IconName; color: ColorName }> = {
	pending: { icon: "ellipsis-horizontal", color: "textMuted" },
	held: { icon: "moon", color: "warning" },
	muted: { icon: "notifications-off", color: "warning" },
	dropped: { icon: "remove-circle-outline", color: "textMuted" },
	retrying: { icon: "refresh", color: "warning" },
	failed: { icon: "alert-circle", color: "danger" },
	in_app_only: { icon: "file-tray-outline", color: "textMuted" },
	pushed: { icon: "phone-portrait-outline", color: "textMuted" },
	emailed: { icon: "mail-outline", color: "textMuted" },
	opened: { icon: "checkmark-done", color: "textMuted" },
};

export function DeliveryText({ delivery, prefix = "" }: { delivery: DeliveryStatus; prefix?: string }) {
	const { now, timeZone } = useClock();
	const { icon, color } = APPEARANCE_BY_STATE[delivery.state];
	return (
		<View style={styles.line}>
			<Icon name={icon} size={14} color={color} style={styles.icon} />
			<Text variant="secondary" color={color} style={styles.text}>
				{prefix + formatDeliveryStatus(delivery, timeZone, now)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.xs },
	icon: { marginTop: 2 },
	text: { flexShrink: 1 },
});
