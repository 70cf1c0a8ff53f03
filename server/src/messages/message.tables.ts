import type { GeneratedAlways } from "kysely";

export interface MessageTables {
	threads: { id: GeneratedAlways<string>; contractorId: string; lastMessageAt: GeneratedAlways<Date | null> };
	messages: {
		id: string;
		threadId: string;
		seq: GeneratedAlways<number>;
		senderId: string;
		body: string;
		sentAt: Date;
		readAt: GeneratedAlways<Date | null>;
	};
}
