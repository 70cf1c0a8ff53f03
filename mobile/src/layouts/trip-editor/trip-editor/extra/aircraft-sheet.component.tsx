import { type Aircraft, registrationSchema, toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import { useState } from "react";
import { Icon } from "../../../../components/icon.component";
import { type SearchOption, SearchSheet } from "../../../../components/sheets/search-sheet.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { EmptyState } from "../../../../components/states/empty-state.component";
import { QueryView } from "../../../../components/states/query-view.component";
import { useAircraftList } from "../../../../store/aircraft/aircraft.hooks";
import { useDebouncedValue } from "../../../../store/debounced-value.hooks";

export interface AircraftChoice {
	registration: string;
	/** Undefined for a new aircraft. */
	type?: string;
}

interface AircraftSheetProps {
	value: string;
	/** The aircraft that the trip was saved with, which can be chosen even when it is retired. */
	savedAircraftId?: string;
	onSelect: (choice: AircraftChoice) => void;
	onClose: () => void;
}

export const AircraftSheet = createSheet(function AircraftSheet({
	value,
	savedAircraftId,
	onSelect,
	onClose,
}: AircraftSheetProps) {
	const [searchText, setSearchText] = useState("");
	const searchKey = toMatchKey(searchText);
	const query = useAircraftList({ q: useDebouncedValue(searchText.trim()) || undefined });
	// The previous results stay in `query` while a search loads, so they are narrowed here.
	const matches = (query.data ?? []).filter(({ registration }) => toMatchKey(registration).includes(searchKey));

	const exactMatch = matches.find(({ registration }) => toMatchKey(registration) === searchKey);
	const isSelectable = ({ id, active }: Aircraft) => active || id === savedAircraftId;
	const otherMatches = matches.filter((aircraft) => aircraft !== exactMatch && isSelectable(aircraft));

	const options = (exactMatch ? [exactMatch, ...otherMatches] : otherMatches).map((aircraft): SearchOption => {
		const { id, registration, type, active } = aircraft;
		return {
			id,
			title: registration,
			description: active ? type : `${type} · Retired`,
			disabled: !isSelectable(aircraft),
			highlighted: registration === value,
			trailing: registration === value && <Icon name="checkmark" />,
			onPress: () => onSelect({ registration, type }),
		};
	});

	const parsed = registrationSchema.safeParse(searchText);
	if (parsed.success && !exactMatch) {
		options.push({
			id: "new",
			icon: "add-circle",
			title: `Add ${parsed.data}`,
			description: "A new aircraft",
			onPress: () => onSelect({ registration: parsed.data }),
		});
	}

	return (
		<SearchSheet
			title="Aircraft"
			searchLabel="Search or add a registration"
			searchText={searchText}
			onSearchTextChange={setSearchText}
			autoCapitalize="characters"
			options={options}
			emptyState={
				<QueryView query={query} skeleton="rows">
					{() =>
						searchKey === "" ? (
							<EmptyState
								icon="airplane-outline"
								title="No aircraft yet"
								description="Type a registration to add one."
							/>
						) : (
							<EmptyState
								icon="airplane-outline"
								title="No aircraft found"
								description={parsed.error?.issues[0]?.message}
							/>
						)
					}
				</QueryView>
			}
			onClose={onClose}
		/>
	);
});
