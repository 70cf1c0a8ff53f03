import { buildTimeZoneIndex, formatZoneCodeWithOffset, searchTimeZones } from "@crewlark/domain/time/search-time-zones";
import { formatTime, formatZoneCity } from "@crewlark/domain/time/time-format";
import { useState } from "react";
import { useClock } from "../../store/clock.hooks";
import { Icon } from "../icon.component";
import { EmptyState } from "../states/empty-state.component";
import { Text } from "../text.component";
import { type SearchOption, SearchSheet } from "./search-sheet.component";
import { createSheet } from "./sheet-host.component";

interface TimeZoneSheetProps {
	title?: string;
	subtitle?: string;
	/** The IANA name of the current choice, which is listed first. */
	value?: string;
	/** The owner unmounts the sheet. */
	onSelect: (timeZone: string) => void;
	onClose: () => void;
}

export const TimeZoneSheet = createSheet(function TimeZoneSheet({
	title = "Time zone",
	subtitle,
	value,
	onSelect,
	onClose,
}: TimeZoneSheetProps) {
	const { now } = useClock();
	const [index] = useState(() => buildTimeZoneIndex(now));
	const [searchText, setSearchText] = useState("");
	const matches = searchTimeZones(index, searchText);
	const timeZones = value && searchText.trim() === "" ? [...new Set([value, ...matches])] : matches;

	const options = timeZones.map((timeZone): SearchOption => ({
		id: timeZone,
		title: formatZoneCity(timeZone),
		highlighted: timeZone === value,
		children: <ZoneDescription timeZone={timeZone} />,
		trailing: timeZone === value && <Icon name="checkmark" />,
		onPress: () => onSelect(timeZone),
	}));

	return (
		<SearchSheet
			title={title}
			subtitle={subtitle}
			searchLabel="Search city, zone or code"
			searchText={searchText}
			onSearchTextChange={setSearchText}
			options={options}
			emptyState={
				<EmptyState
					icon="globe-outline"
					title="No time zone found"
					description="Try the capital or a large city nearby, a code such as CET, or an offset such as UTC+4."
				/>
			}
			onClose={onClose}
		/>
	);
});

/** A component, so that only the rendered rows are formatted. */
function ZoneDescription({ timeZone }: { timeZone: string }) {
	const { now } = useClock();
	return (
		<Text variant="secondary" color="textMuted">
			{`${formatZoneCodeWithOffset(now, timeZone)} · ${formatTime(now, timeZone)} now`}
		</Text>
	);
}
