import type { Generated, GeneratedAlways } from "kysely";

export interface MessageTables {
	threads: { id: Generated<string>; contractorId: string; lastMessageAt: Date | null };
	messages: {
		id: string;
		seq: GeneratedAlways<number>;
		threadId: string;
		senderId: string;
		body: string;
		sentAt: Date;
		readAt: Date | null;
	};
}
