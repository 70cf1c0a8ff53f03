import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import { formatDateTimeWithZone } from "@crewlark/domain/time/time-format";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/button.component";
import { Text } from "../../../components/text.component";
import { showErrorToast } from "../../../components/toast.component";
import { TripCard } from "../../../components/trips/trip-card.component";
import { WrappingRow } from "../../../components/wrapping-row.component";
import { SPACING } from "../../../model/metrics.model";
import { formatNoticeDates } from "../../../model/notice.model";
import { useClock } from "../../../store/clock.hooks";
import { useDismissNotice } from "../../../store/notifications/notice.hooks";
import { useIsOffline } from "../../../store/session/session.hooks";
import { NoticeKindBadge, useNoticeAppearance } from "../notice-kind";

/** A trip that the contractor no longer holds. It stays in My Trips until it is dismissed. */
export function NoticeCard({ notice, selected, onPress }: { notice: Notice; selected?: boolean; onPress: () => void }) {
	const { today, timeZone } = useClock();
	const isOffline = useIsOffline();
	const dismissNotice = useDismissNotice();
	const { label, colors } = useNoticeAppearance(notice.kind);
	if (!notice.trip) return null;

	return (
		<TripCard
			trip={notice.trip}
			registration={notice.trip.registration}
			badge={<NoticeKindBadge kind={notice.kind} />}
			description={formatNoticeDates(notice.trip, notice.crewType, today)}
			selected={selected}
			onPress={onPress}
			footer={
				<WrappingRow
					style={[styles.footer, { backgroundColor: colors.tint }]}
					trailing={
						<Button
							appearance="ghost"
							size="small"
							label="Dismiss"
							disabled={isOffline}
							loading={dismissNotice.isPending && dismissNotice.variables === notice.id}
							onPress={() => dismissNotice.mutate(notice.id, { onError: showErrorToast })}
							style={styles.dismissButton}
						/>
					}
				>
					<Text variant="secondary" weight="semibold" style={{ color: colors.text }}>
						{`${label} ${formatDateTimeWithZone(notice.createdAt, timeZone)}`}
					</Text>
				</WrappingRow>
			}
		/>
	);
}

const styles = StyleSheet.create({
	footer: { columnGap: 0, paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: 2 },
	dismissButton: { marginLeft: "auto" },
});
