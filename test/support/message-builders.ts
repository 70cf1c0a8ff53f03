import type { Message } from "@crewlark/domain/messages/message.schema";
import type { QueuedMessage } from "@crewlark/mobile/src/model/queued-message.model";

/** A message from the contractor "ana" in her own thread. */
export function buildMessage(seq: number, fields: Partial<Message> = {}): Message {
	return {
		id: `message-${seq}`,
		threadId: "thread",
		seq,
		senderId: "ana",
		senderName: "Ana Ruiz",
		body: `Message ${seq}`,
		sentAt: "2027-05-06T18:00:00.000Z",
		readAt: null,
		...fields,
	};
}

export function buildQueuedMessage(fields: Partial<QueuedMessage> = {}): QueuedMessage {
	return { id: "queued", contractorId: "ana", threadId: "thread", body: "Queued", refusalReason: null, ...fields };
}
