import type { CrewType, Role } from "@crewlark/domain/users/user.schema";

const STAFF_ROLES = { "Dana Whitlock": "admin", "Marcus Bell": "admin", "Priya Nair": "developer" } as const;

const CREW_NAMES = {
	pilot: [
		"Ana Ruiz",
		"Jide Oke",
		"Leo Marsh",
		"Hannah Voss",
		"Tom Akers",
		"Yuki Mori",
		"Carlos Mendes",
		"Ingrid Dahl",
		"Owen Price",
		"Farah Haddad",
		"Ben Kowalski",
	],
	flight_attendant: ["Maya Lind", "Noor Bakri", "Theo Walsh", "Elise Caron", "Sana Kaur", "Zoë O’Neill", "Grace Kim"],
	mechanic: ["Ray Dalton", "Imani Cole", "Piotr Nowak", "Luis Ortega"],
	manager: ["Helen Strand", "Victor Osei", "Claire Dubois"],
} as const;

export type PersonName = keyof typeof STAFF_ROLES | (typeof CREW_NAMES)[CrewType][number];

export interface SamplePerson {
	name: PersonName;
	email: string;
	role: Role;
	crewType: CrewType | null;
}

export function getSampleEmail(name: PersonName): string {
	return `${name
		.normalize("NFD")
		.toLowerCase()
		.replace(" ", ".")
		.replace(/[^a-z.]/g, "")}@example.com`;
}

function createPerson(name: PersonName, role: Role, crewType: CrewType | null): SamplePerson {
	return { name, email: getSampleEmail(name), role, crewType };
}

export const SAMPLE_PEOPLE: SamplePerson[] = [
	...Object.entries(STAFF_ROLES).map(([name, role]) => createPerson(name as PersonName, role, null)),
	...Object.entries(CREW_NAMES).flatMap(([crewType, names]) =>
		names.map((name) => createPerson(name, "contractor", crewType as CrewType)),
	),
];
