import type { AuditEntity } from "@crewlark/domain/audit/audit.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Chip, ChipBar } from "../../../../components/chip.component";
import { SearchField } from "../../../../components/fields/search-field.component";
import { FilterChip } from "../../../../components/filter-chip.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../../components/sheets/sheet.component";
import { SPACING } from "../../../../model/metrics.model";
import { useUserList } from "../../../../store/users/user.hooks";
import { UserListLayout } from "../../../users/user-list";

const ENTITY_OPTIONS = [
	{ value: "trip", label: "Trips" },
	{ value: "assignment", label: "Assignments" },
	{ value: "aircraft", label: "Aircraft" },
	{ value: "user", label: "Accounts" },
] as const;

export interface AuditFilters {
	entity?: AuditEntity;
	actor?: User;
}

export function AuditFilterBar({
	filters,
	onChange,
}: {
	filters: AuditFilters;
	onChange: (filters: AuditFilters) => void;
}) {
	const [isChoosingActor, setIsChoosingActor] = useState(false);
	return (
		<ChipBar>
			<FilterChip
				label="Subject"
				clearLabel="All subjects"
				options={ENTITY_OPTIONS}
				value={filters.entity}
				onChange={(entity) => onChange({ ...filters, entity })}
			/>
			<Chip
				role="checkbox"
				label={filters.actor?.name ?? "Done by"}
				selected={filters.actor !== undefined}
				trailingIcon={filters.actor ? "close" : "chevron-down"}
				onPress={() => (filters.actor ? onChange({ ...filters, actor: undefined }) : setIsChoosingActor(true))}
			/>
			{isChoosingActor && (
				<ActorSheet
					onSelect={(actor) => {
						setIsChoosingActor(false);
						onChange({ ...filters, actor });
					}}
					onClose={() => setIsChoosingActor(false)}
				/>
			)}
		</ChipBar>
	);
}

const ActorSheet = createSheet(function ActorSheet({
	onSelect,
	onClose,
}: {
	onSelect: (actor: User) => void;
	onClose: () => void;
}) {
	const [searchText, setSearchText] = useState("");
	const query = useUserList(searchText);
	return (
		<Sheet tall title="Done by" onClose={onClose}>
			<SearchField
				label="Search name, e-mail or phone"
				value={searchText}
				onChangeText={setSearchText}
				style={styles.searchField}
			/>
			<UserListLayout
				query={query}
				selectedUserId={null}
				onSelect={onSelect}
				onClearFilters={() => setSearchText("")}
			/>
		</Sheet>
	);
});

const styles = StyleSheet.create({ searchField: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm } });
