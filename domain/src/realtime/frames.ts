import type { ErrorCode } from "../api/api-error";
import type { MessageFrame, MessageInput } from "../messages/message.schema";
import type { NoticeFrame } from "../notifications/notice.schema";

export const SOCKET_PATH = "/ws";

/** Close code for an ended session or a changed role. The client refreshes over HTTP before it reconnects. */
export const SESSION_INVALID_CLOSE_CODE = 4401;

/** Events that carry only ids. The client refetches what they identify. */
export type ChangeEvent =
	| { type: "trip.updated"; data: { tripId: string } }
	| { type: "assignment.updated"; data: { assignmentId: string; tripId: string } }
	| { type: "aircraft.updated"; data: { aircraftId: string } }
	| { type: "user.updated"; data: { userId: string } }
	/** The user's name may have changed. */
	| { type: "profile.updated"; data: { userId: string } }
	| { type: "thread.updated"; data: { threadId: string } }
	| { type: "preferences.updated"; data: { userId: string } }
	| { type: "inbox.updated"; data: { userId: string } }
	| { type: "delivery.updated"; data: { tripId: string } };

type EmptyData = Record<string, never>;

export type ServerFrame =
	| ChangeEvent
	| MessageFrame
	| NoticeFrame
	| { type: "ready"; data: { serverTime: string } }
	| { type: "pong"; data: EmptyData }
	| { type: "error"; data: { id?: string; code: ErrorCode; message: string } };

export type ClientFrame = { type: "ping"; data: EmptyData } | { type: "message.send"; data: MessageInput };
