import { CREW_TYPE_LABELS, CREW_TYPES, ROLE_LABELS, ROLES } from "@crewlark/domain/users/user.schema";
import { Chip, ChipBar } from "../../../../components/chip.component";
import { FilterChip } from "../../../../components/filter-chip.component";
import { applyCrewTypeFilter, applyRoleFilter, type UserFilters } from "../../../../model/user-filters.model";

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
const CREW_TYPE_OPTIONS = CREW_TYPES.map((value) => ({ value, label: CREW_TYPE_LABELS[value] }));
const STATUS_OPTIONS = [
	{ value: true, label: "Active" },
	{ value: false, label: "Inactive" },
];

export function UserFilterBar({
	filters,
	onChange,
}: {
	filters: UserFilters;
	onChange: (filters: UserFilters) => void;
}) {
	return (
		<ChipBar>
			{filters.deletionRequested && (
				<Chip
					selected
					role="checkbox"
					label="Deletion requests"
					trailingIcon="close"
					onPress={() => onChange({ ...filters, deletionRequested: undefined })}
				/>
			)}
			<FilterChip
				label="Role"
				clearLabel="All roles"
				options={ROLE_OPTIONS}
				value={filters.role}
				onChange={(role) => onChange(applyRoleFilter(filters, role))}
			/>
			<FilterChip
				label="Crew type"
				clearLabel="All crew types"
				options={CREW_TYPE_OPTIONS}
				value={filters.crewType}
				onChange={(crewType) => onChange(applyCrewTypeFilter(filters, crewType))}
			/>
			<FilterChip
				label="Status"
				clearLabel="Active and inactive"
				options={STATUS_OPTIONS}
				value={filters.active}
				onChange={(active) => onChange({ ...filters, active })}
			/>
		</ChipBar>
	);
}
