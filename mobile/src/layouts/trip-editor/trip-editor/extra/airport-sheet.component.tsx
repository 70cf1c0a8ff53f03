import { formatZoneCity } from "@crewlark/domain/time/time-format";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../../components/card.component";
import { useFontScale } from "../../../../components/font-scale.hooks";
import { ListRow } from "../../../../components/list-row.component";
import { type SearchOption, SearchSheet } from "../../../../components/sheets/search-sheet.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { EmptyState } from "../../../../components/states/empty-state.component";
import { QueryView } from "../../../../components/states/query-view.component";
import { Text } from "../../../../components/text.component";
import { findUnlistedCode } from "../../../../model/airport-suggestions.model";
import type { AirportValues } from "../../../../model/leg-values.model";
import { SPACING } from "../../../../model/metrics.model";
import { useAirportSearch } from "../../../../store/airports/airport.hooks";

const CODE_COLUMN_WIDTH = 56;

interface AirportSheetProps {
	title: string;
	subtitle: string;
	value: AirportValues;
	/** Listed until the user types. */
	suggestions: AirportValues[];
	/** An unlisted code has a blank time zone. */
	onSelect: (airport: AirportValues) => void;
	onEditTimeZone: () => void;
	onClose: () => void;
}

export const AirportSheet = createSheet(function AirportSheet({
	title,
	subtitle,
	value,
	suggestions,
	onSelect,
	onEditTimeZone,
	onClose,
}: AirportSheetProps) {
	const [searchText, setSearchText] = useState("");
	const hasSearchText = searchText.trim() !== "";
	const search = useAirportSearch(searchText.trim());
	const isSearching = search.isPending || search.isPlaceholderData;

	function createOption(airport: AirportValues, name: string, description: string): SearchOption {
		return {
			id: airport.code,
			leading: <AirportCode code={airport.code} />,
			title: name,
			description,
			onPress: () => onSelect(airport),
		};
	}

	function listOptions(): SearchOption[] {
		if (!hasSearchText) {
			return suggestions.map((airport) =>
				createOption(airport, airport.name || "Not in the airport list", describeZone(airport.timeZone)),
			);
		}
		const options = (search.data ?? []).map(({ icao, iata, name, shortName, tz }) =>
			createOption(
				{ code: icao, name: shortName, timeZone: tz },
				name,
				[iata, describeZone(tz)].filter(Boolean).join(" · "),
			),
		);
		const code = search.data && !isSearching ? findUnlistedCode(searchText, search.data) : null;
		if (code === null) return options;
		return [
			...options,
			createOption(
				{ code, name: "", timeZone: "" },
				"Use this code",
				"It isn’t in the airport list, so you’ll choose its time zone",
			),
		];
	}

	const listHeader = (
		<View style={styles.header}>
			{value.code !== "" && (
				<Card style={styles.headerItem}>
					<ListRow
						icon="globe-outline"
						title={`Time zone of ${value.code}`}
						value={formatZoneCity(value.timeZone) || "Choose"}
						onPress={onEditTimeZone}
					/>
				</Card>
			)}
			{suggestions.length > 0 && (
				<Text role="heading" variant="secondary" weight="semibold" color="textMuted" style={styles.headerItem}>
					Often used
				</Text>
			)}
		</View>
	);

	return (
		<SearchSheet
			title={title}
			subtitle={subtitle}
			searchLabel="Search code, airport or city"
			searchText={searchText}
			onSearchTextChange={setSearchText}
			options={listOptions()}
			isSearching={isSearching}
			listHeader={hasSearchText ? undefined : listHeader}
			emptyState={
				hasSearchText ? (
					<QueryView query={search} skeleton="rows">
						{() => (
							<EmptyState
								icon="search-outline"
								title="No airport found"
								description="Check the spelling, or type its code."
							/>
						)}
					</QueryView>
				) : (
					<EmptyState
						icon="airplane-outline"
						title="Find an airport"
						description="Type a code or a name, such as KTEB, TEB or Teterboro."
					/>
				)
			}
			onClose={onClose}
		/>
	);
});

function AirportCode({ code }: { code: string }) {
	const fontScale = useFontScale();
	return (
		<Text variant="input" weight="bold" color="primary" style={{ minWidth: CODE_COLUMN_WIDTH * fontScale }}>
			{code}
		</Text>
	);
}

function describeZone(timeZone: string): string {
	return `${formatZoneCity(timeZone)} time`;
}

const styles = StyleSheet.create({
	header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
	headerItem: { marginTop: SPACING.sm },
});
