import type { Notice } from "@crewlark/domain/notifications/notice.schema";
import { StyleSheet } from "react-native";
import { PagedList } from "../../../components/screen/paged-list.component";
import { EmptyState } from "../../../components/states/empty-state.component";
import { Text } from "../../../components/text.component";
import { getDayHeading } from "../../../model/day-heading.model";
import { SPACING } from "../../../model/metrics.model";
import { useClock } from "../../../store/clock.hooks";
import type { PagedQuery } from "../../../store/queries/paged-query.hooks";
import { NoticeRow } from "./extra/notice-row.component";

interface InboxLayoutProps {
	query: PagedQuery<Notice>;
	selectedNoticeId: string | undefined;
	onSelect: (notice: Notice) => void;
	onOpenSettings: () => void;
}

export function InboxLayout({ query, selectedNoticeId, onSelect, onOpenSettings }: InboxLayoutProps) {
	const clock = useClock();

	function renderNotice(notice: Notice, index: number) {
		const dayHeading = getDayHeading(notice.createdAt, query.data?.[index - 1]?.createdAt, clock);
		return (
			<>
				{dayHeading !== null && (
					<Text role="heading" variant="secondary" weight="semibold" color="textMuted" style={styles.dayHeading}>
						{dayHeading}
					</Text>
				)}
				<NoticeRow notice={notice} selected={notice.id === selectedNoticeId} onSelect={onSelect} />
			</>
		);
	}

	return (
		<PagedList
			query={query}
			appearance="rows"
			renderItem={renderNotice}
			emptyState={
				<EmptyState
					icon="notifications-outline"
					title="No notifications yet"
					description="Every update is kept here, even one that you muted or slept through."
					action={{ appearance: "outline", label: "Choose what alerts you", onPress: onOpenSettings }}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create({
	dayHeading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
