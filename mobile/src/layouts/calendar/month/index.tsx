import { useWindowLayout } from "../../../components/theme.hooks";
import type { CalendarLayoutProps } from "../calendar-layout-props";
import { FullHeightMonth } from "./extra/full-height-month.component";
import { MonthWithDayList } from "./extra/month-with-day-list.component";

/** With two panes the selected day's list is in the side pane, so the grid takes the whole height. */
export function MonthLayout(props: CalendarLayoutProps) {
	return useWindowLayout().hasTwoPanes ? <FullHeightMonth {...props} /> : <MonthWithDayList {...props} />;
}
