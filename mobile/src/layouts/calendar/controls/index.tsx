import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button.component";
import { IconButton } from "../../../components/icon-button.component";
import { ScreenHeader } from "../../../components/screen/screen-header.component";
import { SegmentedControl } from "../../../components/segmented-control.component";
import { Text } from "../../../components/text.component";
import type { CalendarView, PageDirection } from "../../../model/calendar-dates.model";
import { SPACING } from "../../../model/metrics.model";
import { useIsOffline } from "../../../store/session/session.hooks";

const VIEW_OPTIONS = [
	{ value: "month", label: "Month" },
	{ value: "week", label: "Week" },
] as const;

interface CalendarControlsProps {
	title: string;
	view: CalendarView;
	/** Puts every control in one row. */
	isWide: boolean;
	onChangeView: (view: CalendarView) => void;
	onPage: (direction: PageDirection) => void;
	onSelectToday: () => void;
	/** Omitted for a role that cannot create trips. */
	onCreateTrip?: () => void;
}

export function CalendarControls({
	title,
	view,
	isWide,
	onChangeView,
	onPage,
	onSelectToday,
	onCreateTrip,
}: CalendarControlsProps) {
	const isOffline = useIsOffline();
	const viewControl = <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChangeView} />;
	const previousButton = <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => onPage(-1)} />;
	const nextButton = <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => onPage(1)} />;
	const todayButton = <Button appearance="outline" size="small" label="Today" onPress={onSelectToday} />;
	const createButton = onCreateTrip && (
		<Button size="small" icon="add" label="New trip" disabled={isOffline} onPress={onCreateTrip} />
	);

	if (!isWide) {
		return (
			<>
				<ScreenHeader title={title} actions={<View style={styles.headerAction}>{createButton}</View>} />
				<View style={styles.secondRow}>
					{viewControl}
					<View style={styles.group}>
						{previousButton}
						{todayButton}
						{nextButton}
					</View>
				</View>
			</>
		);
	}

	return (
		<View style={styles.singleRow}>
			<View style={[styles.group, styles.side]}>{viewControl}</View>
			{previousButton}
			<Text role="heading" variant="heading" align="center" style={styles.title}>
				{title}
			</Text>
			{nextButton}
			<View style={[styles.group, styles.side, styles.trailing]}>
				{todayButton}
				{createButton}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	singleRow: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.md },
	secondRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.xs,
		paddingBottom: SPACING.sm,
	},
	group: { flexDirection: "row", alignItems: "center" },
	side: { flex: 1, gap: SPACING.sm },
	trailing: { justifyContent: "flex-end" },
	// A minimum width keeps the arrows in place while the title changes.
	title: { minWidth: 150 },
	headerAction: { marginRight: SPACING.md },
});
