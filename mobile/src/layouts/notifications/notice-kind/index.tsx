import type { NoticeKind } from "@crewlark/domain/notifications/notice-kind";
import type { TripStatus } from "@crewlark/domain/trips/trip.schema";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/badge.component";
import { Icon, type IconName } from "../../../components/icon.component";
import { useColors } from "../../../components/theme.hooks";
import { RADIUS } from "../../../model/metrics.model";

/** `palette` is the trip status whose colours the kind shares. */
const APPEARANCE_BY_NOTICE_KIND: Record<NoticeKind, { label: string; icon: IconName; palette: TripStatus }> = {
	offer: { label: "Offered", icon: "airplane", palette: "published" },
	change: { label: "Changed", icon: "swap-horizontal", palette: "published" },
	cancellation: { label: "Cancelled", icon: "close-circle", palette: "cancelled" },
	removal: { label: "Removed", icon: "person-remove", palette: "cancelled" },
	offer_withdrawal: { label: "Withdrawn", icon: "remove-circle", palette: "draft" },
	acceptance: { label: "Accepted", icon: "checkmark-circle", palette: "confirmed" },
	decline: { label: "Declined", icon: "hand-left", palette: "cancelled" },
	message: { label: "Message", icon: "chatbubble", palette: "in_progress" },
	test: { label: "Requested", icon: "paper-plane", palette: "draft" },
};

export function useNoticeAppearance(kind: NoticeKind) {
	const { label, icon, palette } = APPEARANCE_BY_NOTICE_KIND[kind];
	return { label, icon, colors: useColors().trip[palette] };
}

export function NoticeKindBadge({ kind }: { kind: NoticeKind }) {
	return <Badge {...useNoticeAppearance(kind)} />;
}

export function NoticeKindIcon({ kind, size = 40 }: { kind: NoticeKind; size?: number }) {
	const { icon, colors } = useNoticeAppearance(kind);
	return (
		<View style={[styles.circle, { width: size, height: size, backgroundColor: colors.tint }]}>
			<Icon name={icon} size={size / 2} style={{ color: colors.text }} />
		</View>
	);
}

const styles = StyleSheet.create({
	circle: { borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
});
