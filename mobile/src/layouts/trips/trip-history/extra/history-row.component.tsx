import type { AuditAction } from "@crewlark/domain/audit/audit.schema";
import { describeAuditEntry } from "@crewlark/domain/audit/describe-audit-entry";
import { formatDateTimeWithZone } from "@crewlark/domain/time/time-format";
import { diffTrips } from "@crewlark/domain/trips/trip-change";
import type { TripHistoryEntry } from "@crewlark/domain/trips/trip.routes";
import { View } from "react-native";
import { Icon, type IconName } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles, useColors, useWindowLayout } from "../../../../components/theme.hooks";
import { ChangeList } from "../../../../components/trips/change-list.component";
import { RADIUS, SPACING } from "../../../../model/metrics.model";
import { useClock } from "../../../../store/clock.hooks";

interface EntryAppearance {
	icon: IconName;
	color: "primary" | "success" | "warning" | "danger";
}

const DEFAULT_APPEARANCE: EntryAppearance = { icon: "pencil", color: "primary" };

const APPEARANCE_BY_ACTION: Partial<Record<AuditAction, EntryAppearance>> = {
	"trip.created": { icon: "add", color: "primary" },
	"trip.published": { icon: "megaphone", color: "primary" },
	"trip.confirmed": { icon: "checkmark-circle", color: "success" },
	"trip.reopened": { icon: "arrow-undo", color: "warning" },
	"trip.started": { icon: "airplane", color: "primary" },
	"trip.completed": { icon: "flag", color: "primary" },
	"trip.cancelled": { icon: "close-circle", color: "danger" },
	"trip.overlap_overridden": { icon: "warning", color: "warning" },
	"assignment.offered": { icon: "paper-plane", color: "primary" },
	"assignment.accepted": { icon: "checkmark", color: "success" },
	"assignment.declined": { icon: "close", color: "danger" },
	"assignment.withdrawn": { icon: "person-remove", color: "danger" },
	"assignment.overlap_overridden": { icon: "warning", color: "warning" },
	"assignment.change_acknowledged": { icon: "checkmark-done", color: "success" },
	"assignment.reminded": { icon: "notifications", color: "primary" },
};

export function HistoryRow({ entry }: { entry: TripHistoryEntry }) {
	const styles = useStyles();
	const colors = useColors();
	const { gutter } = useWindowLayout();
	const { timeZone } = useClock();
	const { icon, color } = APPEARANCE_BY_ACTION[entry.action] ?? DEFAULT_APPEARANCE;
	const changes = entry.change ? diffTrips(entry.change.before, entry.change.after) : [];

	return (
		<View style={[styles.row, { paddingHorizontal: gutter }]}>
			<View style={[styles.iconCircle, { backgroundColor: colors[`${color}Soft`] }]}>
				<Icon name={icon} size={16} color={color} />
			</View>
			<View style={styles.body}>
				<Text>{describeAuditEntry({ ...entry, tripCode: "the trip" })}</Text>
				<Text variant="secondary" color="textMuted">
					{formatDateTimeWithZone(entry.at, timeZone)}
				</Text>
				{changes.length > 0 && (
					<View style={styles.changes}>
						<ChangeList changes={changes} />
					</View>
				)}
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.md },
	iconCircle: {
		width: 32,
		height: 32,
		marginTop: SPACING.xs,
		borderRadius: RADIUS.pill,
		alignItems: "center",
		justifyContent: "center",
	},
	body: { flex: 1 },
	changes: {
		marginTop: SPACING.sm,
		padding: SPACING.md,
		borderRadius: RADIUS.field,
		borderWidth: 1,
		borderColor: colors.divider,
		backgroundColor: colors.canvas,
	},
}));
