import { expect, test } from "vitest";
import { applyCrewTypeFilter, applyRoleFilter } from "./user-filters.model";

test.each([
	["admin", undefined],
	["contractor", "pilot"],
	[undefined, "pilot"],
])("the role filter %s leaves the crew type filter %s", (role, crewType) => {
	expect(applyRoleFilter({ crewType: "pilot", active: true }, role)).toEqual({ role, crewType, active: true });
});

test.each([
	["admin", undefined],
	["contractor", "contractor"],
])("a crew type filter turns the role filter %s into %s", (previousRole, role) => {
	expect(applyCrewTypeFilter({ role: previousRole }, "mechanic")).toEqual({ role, crewType: "mechanic" });
});
