import type { CrewType, Role } from "@crewlark/domain/users/user.schema";

export interface UserFilters {
	role?: Role;
	crewType?: CrewType;
	active?: boolean;
	deletionRequested?: boolean;
}

/** Only contractors have a crew type, so another `role` clears that filter. */
export function applyRoleFilter(filters: UserFilters, role: Role | undefined): UserFilters {
	const excludesContractors = role !== undefined && role !== "contractor";
	return { ...filters, role, crewType: excludesContractors ? undefined : filters.crewType };
}

/** A `crewType` clears a role filter that excludes contractors. */
export function applyCrewTypeFilter(filters: UserFilters, crewType: CrewType | undefined): UserFilters {
	const conflictsWithRole = crewType !== undefined && filters.role !== "contractor";
	return { ...filters, crewType, role: conflictsWithRole ? undefined : filters.role };
}
