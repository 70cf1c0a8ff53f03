import type { AuditEntity, AuditEntry } from "@crewlark/domain/audit/audit.schema";
import { describeAuditEntry } from "@crewlark/domain/audit/describe-audit-entry";
import { formatTimeWithZone } from "@crewlark/domain/time/time-format";
import { View } from "react-native";
import { Icon, type IconName } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { getDayHeading } from "../../../../model/day-heading.model";
import { RADIUS, SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";

const ENTITY_ICONS: Record<AuditEntity, IconName> = {
	trip: "map-outline",
	assignment: "people-outline",
	aircraft: "airplane-outline",
	user: "person-outline",
};

interface AuditRowProps {
	entry: AuditEntry;
	previousEntry: AuditEntry | undefined;
	onOpenTrip: (tripId: string) => void;
}

export function AuditRow({ entry, previousEntry, onOpenTrip }: AuditRowProps) {
	const styles = useStyles();
	const clock = useClock();
	const dayHeading = getDayHeading(entry.at, previousEntry?.at, clock);
	const { tripId } = entry;
	const content = (
		<>
			<View style={styles.icon}>
				<Icon name={ENTITY_ICONS[entry.entity]} size={18} />
			</View>
			<View style={styles.text}>
				<Text>{describeAuditEntry(entry)}</Text>
				<Text variant="secondary" color="textMuted">
					{formatTimeWithZone(entry.at, clock.timeZone)}
				</Text>
			</View>
		</>
	);
	return (
		<>
			{dayHeading !== null && (
				<Text role="heading" variant="secondary" weight="semibold" color="textMuted" style={styles.heading}>
					{dayHeading}
				</Text>
			)}
			{tripId === null ? (
				<View accessible style={styles.row}>
					{content}
				</View>
			) : (
				<Touchable onPress={() => onOpenTrip(tripId)} style={styles.row}>
					{content}
					<Icon name="chevron-forward" size={18} color="textMuted" />
				</Touchable>
			)}
		</>
	);
}

const useStyles = createThemedStyles((colors) => ({
	heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	icon: {
		width: 36,
		height: 36,
		borderRadius: RADIUS.pill,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.primarySoft,
	},
	text: { flex: 1 },
}));
