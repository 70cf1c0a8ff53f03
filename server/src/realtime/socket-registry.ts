import type { ClientFrame, ServerFrame } from "@crewlark/domain/realtime/frames";
import type { WebSocket } from "ws";
import type { Caller } from "../auth/caller";
import type { Audience } from "./publish-events";

export interface Connection {
	socket: WebSocket;
	caller: Caller;
}

/** A rejection is sent to the client as an `error` frame that carries `data.id`. */
export type FrameHandler = (connection: Connection, data: unknown) => Promise<void> | void;

/** This process's open sockets, indexed by user id and by role. */
export class SocketRegistry {
	/** User ids are UUIDs, so they cannot collide with role names. */
	private readonly connectionsByKey = new Map<string, Set<Connection>>();
	private readonly frameHandlers = new Map<string, FrameHandler>();

	constructor(private readonly socketBufferBytes: number) {}

	addConnection(connection: Connection): void {
		for (const key of [connection.caller.id, connection.caller.role]) {
			this.connectionsByKey.set(key, (this.connectionsByKey.get(key) ?? new Set()).add(connection));
		}
	}

	removeConnection(connection: Connection): void {
		for (const key of [connection.caller.id, connection.caller.role]) {
			const connections = this.connectionsByKey.get(key);
			connections?.delete(connection);
			if (connections?.size === 0) this.connectionsByKey.delete(key);
		}
	}

	listConnections({ roles = [], userIds = [] }: Audience): Connection[] {
		return [...new Set([...roles, ...userIds].flatMap((key) => [...(this.connectionsByKey.get(key) ?? [])]))];
	}

	sendFrame(connections: Connection[], frame: ServerFrame): void {
		const text = JSON.stringify(frame);
		for (const { socket } of connections) {
			if (socket.bufferedAmount > this.socketBufferBytes) {
				socket.terminate();
			} else {
				socket.send(text);
			}
		}
	}

	/** Frames of one socket are handled one at a time, in arrival order. */
	setFrameHandler(type: ClientFrame["type"], handleFrame: FrameHandler): void {
		this.frameHandlers.set(type, handleFrame);
	}

	getFrameHandler(type: string): FrameHandler | undefined {
		return this.frameHandlers.get(type);
	}
}
