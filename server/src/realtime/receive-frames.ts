import { ApiError } from "@crewlark/domain/api/api-error";
import { MINUTE_MS } from "@crewlark/domain/time/duration";
import { z } from "zod";
import type { ServerContext } from "../core/server-context";
import { createRateLimitError, toApiError } from "../http/error-handler";
import type { Connection } from "./socket-registry";

const envelopeSchema = z.object({
	type: z.string(),
	data: z.looseObject({ id: z.string().max(100).optional() }).default({}),
});
type Envelope = z.infer<typeof envelopeSchema>;

/** Rate-limits the frames of `connection` and passes them to their handlers in arrival order. */
export function receiveFrames(context: ServerContext, connection: Connection): void {
	let queue = Promise.resolve();
	let windowStartMs = performance.now();
	let frameCount = 0;

	function sendError(error: unknown, id?: string): void {
		const { code, message } = toApiError(context, error);
		context.sockets.sendFrame([connection], { type: "error", data: { id, code, message } });
	}

	async function dispatchFrame({ type, data }: Envelope): Promise<void> {
		if (connection.socket.readyState !== connection.socket.OPEN) return;
		const handleFrame = context.sockets.getFrameHandler(type);
		if (!handleFrame) throw new ApiError("invalid_input", "That frame type is not known.");
		await handleFrame(connection, data);
	}

	connection.socket.on("message", (payload: Buffer) => {
		if (performance.now() - windowStartMs >= MINUTE_MS) {
			windowStartMs = performance.now();
			frameCount = 0;
		}
		frameCount += 1;

		const envelope = parseEnvelope(payload.toString());
		if (frameCount > context.limits.framesPerSocketPerMinute) {
			sendError(createRateLimitError(), envelope?.data.id);
		} else if (!envelope) {
			sendError(new ApiError("invalid_input", "A frame must be a JSON object with type and data."));
		} else {
			queue = queue.then(() => dispatchFrame(envelope)).catch((error: unknown) => sendError(error, envelope.data.id));
		}
	});
}

function parseEnvelope(text: string): Envelope | null {
	try {
		return envelopeSchema.parse(JSON.parse(text));
	} catch {
		return null;
	}
}
