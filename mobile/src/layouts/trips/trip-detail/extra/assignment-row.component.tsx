import { getAssignmentActions } from "@crewlark/domain/assignments/assignment-actions";
import type { Assignment } from "@crewlark/domain/assignments/assignment.schema";
import { getReminderKind } from "@crewlark/domain/notifications/reminder-rules";
import { CREW_TYPE_LABELS } from "@crewlark/domain/users/user.schema";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../../../components/avatar.component";
import { Button } from "../../../../components/button.component";
import { ChangeTint } from "../../../../components/change-tint.component";
import { Icon, type IconName } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { Touchable } from "../../../../components/touchable.component";
import { AssignmentStateBadge } from "../../../../components/trips/status-badge.component";
import type { ColorName } from "../../../../model/colors.model";
import { type AssignmentFlag, listAssignmentFlags } from "../../../../model/crew-roster.model";
import { SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";
import { useIsOffline } from "../../../../store/session/session.hooks";
import { DeliveryStatusLine, RemindButton } from "../../../notifications/delivery-status";
import type { TripDetailHandlers, TripDetailProps } from "./trip-detail-handlers";

const AVATAR_SIZE = 40;

const FLAG_APPEARANCES: Record<AssignmentFlag["kind"], { icon: IconName; color: ColorName }> = {
	decline_reason: { icon: "chatbox-ellipses-outline", color: "text" },
	deactivated: { icon: "ban", color: "danger" },
	overlap: { icon: "warning", color: "warning" },
	inactive_offer: { icon: "pause-circle-outline", color: "textMuted" },
	change_pending: { icon: "eye-off-outline", color: "warning" },
	change_seen: { icon: "checkmark-done", color: "success" },
};

interface AssignmentRowProps extends TripDetailProps {
	assignment: Assignment;
	isReadOnly: boolean;
}

export function AssignmentRow({ trip, assignment, isReadOnly, handlers }: AssignmentRowProps) {
	const { now } = useClock();
	const isOffline = useIsOffline();
	const { id: assignmentId, userId, userName } = assignment;
	const flags = listAssignmentFlags(trip, assignment, now);
	const hasFlag = (kind: AssignmentFlag["kind"]) => flags.some((flag) => flag.kind === kind);
	const isAwaitingPerson = getReminderKind(assignment, trip, now) !== null && !hasFlag("inactive_offer");
	const needsReplacement =
		(hasFlag("deactivated") || hasFlag("overlap")) && getAssignmentActions(trip, assignment, now).canReplace;

	return (
		<View role="group" aria-label={userName} style={styles.row}>
			<AssignmentHeader assignment={assignment} isReadOnly={isReadOnly} onOpenSheet={handlers.openSheet} />
			<View style={styles.details}>
				{flags.map((flag) => (
					<FlagLine key={flag.kind} flag={flag} />
				))}
				{(isAwaitingPerson || assignment.state === "withdrawn") && <DeliveryStatusLine assignment={assignment} />}
				{!isReadOnly && (isAwaitingPerson || needsReplacement) && (
					<View style={styles.buttons}>
						{needsReplacement && (
							<Button
								appearance="outline"
								size="small"
								icon="swap-horizontal"
								label="Replace"
								aria-label={`Replace ${userName}`}
								disabled={isOffline}
								onPress={() => handlers.openSheet({ kind: "replace", assignmentId })}
							/>
						)}
						<RemindButton trip={trip} assignment={assignment} />
						{!needsReplacement && (
							<Button
								appearance="ghost"
								size="small"
								icon="chatbubble-outline"
								label="Message"
								aria-label={`Message ${userName}`}
								onPress={() => handlers.openThread(userId)}
							/>
						)}
					</View>
				)}
			</View>
			<ChangeTint entityId={assignmentId} />
		</View>
	);
}

interface AssignmentHeaderProps {
	assignment: Assignment;
	isReadOnly: boolean;
	onOpenSheet: TripDetailHandlers["openSheet"];
}

/** Memoised, so that one person's reply does not render every other person. */
const AssignmentHeader = memo(function AssignmentHeader({
	assignment,
	isReadOnly,
	onOpenSheet,
}: AssignmentHeaderProps) {
	return isReadOnly ? (
		<View style={styles.summary}>
			<PersonSummary assignment={assignment} />
		</View>
	) : (
		<Touchable onPress={() => onOpenSheet({ kind: "assignment", assignmentId: assignment.id })} style={styles.summary}>
			<PersonSummary assignment={assignment} />
			<Icon name="chevron-forward" size={16} color="textMuted" />
		</Touchable>
	);
});

function PersonSummary({ assignment }: { assignment: Assignment }) {
	return (
		<>
			<View style={styles.avatar}>
				<Avatar name={assignment.userName} size={AVATAR_SIZE} />
			</View>
			<View style={styles.person}>
				<View style={styles.labels}>
					<Text weight="semibold">{assignment.userName}</Text>
					<Text variant="secondary" color="textMuted">
						{CREW_TYPE_LABELS[assignment.crewType]}
					</Text>
				</View>
				<AssignmentStateBadge state={assignment.state} />
			</View>
		</>
	);
}

function FlagLine({ flag }: { flag: AssignmentFlag }) {
	const { icon, color } = FLAG_APPEARANCES[flag.kind];
	return (
		<View style={styles.flag}>
			<Icon name={icon} size={14} color={color} style={styles.flagIcon} />
			<Text variant="secondary" color={color} style={styles.flagText}>
				{flag.text}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingBottom: SPACING.sm },
	summary: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingTop: SPACING.md,
		paddingRight: SPACING.md,
		paddingBottom: SPACING.xs,
		paddingLeft: SPACING.lg,
	},
	person: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: SPACING.xs,
		marginLeft: SPACING.sm,
	},
	avatar: { alignSelf: "flex-start" },
	labels: { flexGrow: 1, maxWidth: "100%" },
	details: { gap: SPACING.xs, paddingLeft: SPACING.lg + AVATAR_SIZE + SPACING.md, paddingRight: SPACING.md },
	flag: { flexDirection: "row", gap: SPACING.xs },
	flagIcon: { marginTop: 2 },
	flagText: { flexShrink: 1 },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginVertical: SPACING.xs },
});
