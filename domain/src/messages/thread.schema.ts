import { z } from "zod";
import { idSchema, instantSchema } from "../api/common.schema";
import { crewTypeSchema } from "../users/user.schema";
import { messageSchema } from "./message.schema";

export const THREAD_CLOSED_MESSAGE = "This person is no longer an active contractor and can’t receive messages.";

/** The conversation between one contractor and the admin team. */
export const threadSchema = z.object({
	id: idSchema,
	contractorId: idSchema,
	contractorName: z.string(),
	/** Null when the person now has another role. */
	crewType: crewTypeSchema.nullable(),
	/** False when the person is deactivated, deleted or has another role. The thread stays readable. */
	canSend: z.boolean(),
	lastMessageAt: instantSchema.nullable(),
	lastMessage: messageSchema.nullable(),
	/** The messages from the other side that the caller has not read. */
	unreadCount: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;
