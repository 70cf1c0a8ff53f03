/** A message on this device for which the server has sent no receipt. */
export interface QueuedMessage {
	id: string;
	contractorId: string;
	/** Null when the contractor's thread was unknown, or did not exist, when the message was written. */
	threadId: string | null;
	body: string;
	/** The server's user-facing reason for refusing the message. Null while it is pending. */
	refusalReason: string | null;
}
