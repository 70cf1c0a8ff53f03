import type { Notice, NoticeTrip } from "@crewlark/domain/notifications/notice.schema";
import { formatDateTimeWithZone } from "@crewlark/domain/time/time-format";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button.component";
import { CardGroup } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { ScrollBody } from "../../../components/screen/scroll-body.component";
import { Tag } from "../../../components/tag.component";
import { Text } from "../../../components/text.component";
import { RouteText } from "../../../components/trips/route-text.component";
import { SPACING } from "../../../model/metrics.model";
import { formatNoticeConsequence, formatNoticeDates } from "../../../model/notice.model";
import { useClock } from "../../../store/clock.hooks";
import { useMyCurrentTrips } from "../../../store/my-trips/my-trips.hooks";
import { NoticeKindBadge, NoticeKindIcon, useNoticeAppearance } from "../notice-kind";

interface NoticeDetailLayoutProps {
	notice: Notice;
	onOpenTrip: (tripId: string) => void;
	onMessageAdmin: (tripCode: string) => void;
}

export function NoticeDetailLayout({ notice, onOpenTrip, onMessageAdmin }: NoticeDetailLayoutProps) {
	const { timeZone } = useClock();
	const { label } = useNoticeAppearance(notice.kind);
	const { trip } = notice;
	return (
		<ScrollBody>
			<View style={styles.summary}>
				<NoticeKindIcon kind={notice.kind} size={64} />
				<Text role="heading" variant="title" align="center" style={styles.title}>
					{notice.title}
				</Text>
				{trip ? (
					<TripConsequence notice={notice} onOpenTrip={() => onOpenTrip(trip.id)} />
				) : (
					<Explanation text={notice.body} />
				)}
			</View>
			<CardGroup>
				{trip && <TripFacts notice={notice} trip={trip} />}
				{trip && <ListRow title="Departure" value={formatDateTimeWithZone(trip.startAt, trip.startTz)} />}
				<ListRow title={label} value={formatDateTimeWithZone(notice.createdAt, timeZone)} />
				{trip && <ListRow title="By" value={notice.actorName} />}
			</CardGroup>
			{trip && (
				<Button
					appearance="outline"
					icon="chatbubble-outline"
					label="Message admin"
					onPress={() => onMessageAdmin(trip.code)}
				/>
			)}
		</ScrollBody>
	);
}

/** A past removal must not tell the contractor to stay away from a trip that they hold again. */
function TripConsequence({ notice, onOpenTrip }: { notice: Notice; onOpenTrip: () => void }) {
	const isAssignedAgain = useMyCurrentTrips().data?.some(({ id }) => id === notice.trip?.id);
	if (!isAssignedAgain) return <Explanation text={formatNoticeConsequence(notice)} />;
	return (
		<>
			<Explanation text="This no longer applies. You have since been offered the trip again." />
			<Button label="Open trip" onPress={onOpenTrip} style={styles.openButton} />
		</>
	);
}

function Explanation({ text }: { text: string }) {
	return (
		<Text color="textMuted" align="center" style={styles.explanation}>
			{text}
		</Text>
	);
}

function TripFacts({ notice, trip }: { notice: Notice; trip: NoticeTrip }) {
	const { today } = useClock();
	return (
		<View style={styles.facts}>
			<View style={styles.tags}>
				<Tag label={trip.code} />
				<Tag appearance="outline" label={trip.registration} />
				<View style={styles.badge}>
					<NoticeKindBadge kind={notice.kind} />
				</View>
			</View>
			<RouteText route={trip.route} />
			<Text variant="secondary" color="textMuted">
				{formatNoticeDates(trip, notice.crewType, today)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.md },
	title: { marginTop: SPACING.sm },
	explanation: { maxWidth: 300 },
	openButton: { alignSelf: "stretch", marginTop: SPACING.md },
	facts: { gap: 2, padding: SPACING.lg },
	tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.sm },
	badge: { marginLeft: "auto" },
});
