import type { Generated } from "kysely";

export interface AuthTables {
	"private.sessions": {
		id: Generated<string>;
		userId: string;
		confirmedGeneration: Generated<number>;
		createdAt: Date;
		lastUsedAt: Date;
	};
	"private.signInAttempts": {
		addressHash: string;
		requestTimes: Generated<Date[]>;
		userId: string | null;
		codeHash: string | null;
		codeExpiresAt: Date | null;
		codeFailureCount: Generated<number>;
		consecutiveFailureCount: Generated<number>;
		lockedUntil: Date | null;
		updatedAt: Date;
	};
}
