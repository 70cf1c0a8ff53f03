import type { CrewType, Role } from "@crewlark/domain/users/user.schema";
import type { Generated } from "kysely";

export interface UserTables {
	users: {
		id: Generated<string>;
		email: string | null;
		name: string;
		phone: string | null;
		role: Role;
		crewType: CrewType | null;
		active: Generated<boolean>;
		createdAt: Date;
		lastSignInAt: Date | null;
		deletionRequestedAt: Date | null;
		deletedAt: Date | null;
	};
}
