import type { Generated } from "kysely";

export interface AuthTables {
	"private.sessions": {
		id: Generated<string>;
		userId: string;
		generation: Generated<number>;
		confirmedGeneration: Generated<number>;
		createdAt: Date;
		lastUsedAt: Date;
	};
}
