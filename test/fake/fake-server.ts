import { createApi } from "@crewlark/domain/api/api";
import { ApiError, createForbiddenError } from "@crewlark/domain/api/api-error";
import { parseInput } from "@crewlark/domain/api/parse-input";
import type { ClientFrame, ServerFrame } from "@crewlark/domain/realtime/frames";
import type { Role, User } from "@crewlark/domain/users/user.schema";
import type { ApiTransport } from "@crewlark/mobile/src/services/api.service";
import { InProcessSocketServer } from "../support/in-process-socket-server";
import { TestClock } from "../support/test-clock";
import { aircraftHandlers } from "./aircraft.handlers";
import { airportHandlers } from "./airport.handlers";
import { assignmentHandlers } from "./assignment.handlers";
import { authHandlers, insertSession } from "./auth.handlers";
import { listChangeFrames } from "./change-frames";
import { diagnosticsHandlers } from "./diagnostics.handlers";
import { createFakeState, type FakeHandlers, type FakeTransaction, findRow } from "./fake-state";
import { messageHandlers, sendMessage } from "./message.handlers";
import { notificationHandlers } from "./notification.handlers";
import { settleTripStatuses } from "./trip-commands";
import { tripCommandHandlers } from "./trip-command.handlers";
import { tripQueryHandlers } from "./trip-query.handlers";
import { insertUser, userHandlers } from "./user.handlers";

export const FAKE_HANDLERS: FakeHandlers = {
	...authHandlers,
	...userHandlers,
	...airportHandlers,
	...aircraftHandlers,
	...tripQueryHandlers,
	...tripCommandHandlers,
	...assignmentHandlers,
	...messageHandlers,
	...notificationHandlers,
	...diagnosticsHandlers,
};

/**
 * An in-memory server for component tests. It has no rate limits, no expiry of codes or tokens, no push
 * gateway and no mail. Timed status changes are applied on the next request.
 */
export class FakeServer {
	private state = createFakeState();
	private readonly sockets = new InProcessSocketServer()
		.on("connection", (accessToken) => this.handleConnection(accessToken))
		.on("frame", (frame, accessToken) => this.handleFrame(frame, accessToken));

	readonly clock = new TestClock();
	readonly openSocket = this.sockets.openSocket;
	readonly publicApi = this.createApi();

	readonly sendRequest: ApiTransport = async ({ name, route, params, query = {}, body = {} }, accessToken) =>
		this.runTransaction(accessToken, route.access, (transaction) => {
			const result = FAKE_HANDLERS[name](transaction, {
				params: route.params && parseInput(route.params, params),
				query: route.query && parseInput(route.query, cloneJson(query)),
				body: route.body && parseInput(route.body, cloneJson(body)),
			});
			return route.response?.parse(result);
		});

	createApi(accessToken?: string) {
		return createApi((request) => this.sendRequest(request, accessToken));
	}

	/** Inserts a user with one session. */
	createUser(role: Role, fields: Partial<User> = {}) {
		return this.runTransaction(undefined, "public", (transaction) => {
			const { state, now } = transaction;
			const name = `${role}${state.users.length}`;
			const defaults = { name, email: `${name}@example.com`, crewType: "pilot", lastSignInAt: now };
			const user = insertUser(transaction, { ...defaults, role, ...fields });
			const { accessToken } = insertSession(state, user.id);
			return { ...user, getAccessToken: () => accessToken, api: this.createApi(accessToken) };
		});
	}

	/** The random code that the server would have mailed. */
	getSignInCode(email: string): string | undefined {
		return this.state.signInCodesByEmail[email];
	}

	private runTransaction(accessToken: string | undefined, access, handle: (transaction: FakeTransaction) => unknown) {
		const state = cloneJson(this.state);
		const session = state.sessions.find((candidate) => candidate.accessToken === accessToken);
		const caller = findRow(state.users, session?.userId);
		if (access !== "public") {
			if (!caller) throw new ApiError("unauthorized", "Sign in again.");
			if (!access.includes(caller.role)) throw createForbiddenError();
		}

		const transaction = { state, session, caller, now: this.clock.now().toISOString(), frames: [] };
		settleTripStatuses(transaction);
		const result = handle(transaction);

		const frames = [...transaction.frames, ...listChangeFrames(this.state, state, transaction.now)];
		this.state = state;
		for (const { frame, userIds } of frames) {
			const accessTokens = state.sessions
				.filter(({ userId }) => userIds.includes(userId))
				.map((row) => row.accessToken);
			this.sendFrame(frame, accessTokens);
		}
		return result;
	}

	private handleConnection(accessToken: string): void {
		if (!this.state.sessions.some((session) => session.accessToken === accessToken)) return;
		this.sendFrame({ type: "ready", data: { serverTime: this.clock.now().toISOString() } }, [accessToken]);
	}

	private handleFrame(frame: ClientFrame, accessToken: string): void {
		if (frame.type === "ping") return this.sendFrame({ type: "pong", data: {} }, [accessToken]);
		try {
			this.runTransaction(accessToken, ["admin", "contractor"], (transaction) => sendMessage(transaction, frame.data));
		} catch (error) {
			if (!(error instanceof ApiError)) throw error;
			const { code, message } = error;
			this.sendFrame({ type: "error", data: { id: frame.data.id, code, message } }, [accessToken]);
		}
	}

	private sendFrame(frame: ServerFrame, accessTokens: string[]): void {
		this.sockets.sendFrame(cloneJson(frame), (accessToken) => accessTokens.includes(accessToken));
	}
}

function cloneJson<Value>(value: Value): Value {
	return JSON.parse(JSON.stringify(value));
}
