import { randomInt, randomUUID } from "node:crypto";
import { ApiError } from "@crewlark/domain/api/api-error";
import { CODE_REQUESTED_MESSAGE, SIGN_IN_CODE_LENGTH } from "@crewlark/domain/auth/auth.schema";
import { type FakeHandlers, type FakeState, insertRow } from "./fake-state";
import { writeUserAuditEntry } from "./user.handlers";

export const authHandlers: FakeHandlers = {
	requestCode({ state }, { body: { email } }) {
		if (findActiveUser(state, email)) {
			state.signInCodesByEmail[email] = Array.from({ length: SIGN_IN_CODE_LENGTH }, () => randomInt(10)).join("");
		}
		return { message: CODE_REQUESTED_MESSAGE };
	},

	verifyCode(transaction, { body: { email, code } }) {
		const { state, now } = transaction;
		const user = findActiveUser(state, email);
		if (!user || state.signInCodesByEmail[email] !== code) throw new ApiError("invalid_code", "That code is wrong.");
		delete state.signInCodesByEmail[email];
		user.lastSignInAt = now;
		writeUserAuditEntry({ ...transaction, caller: user }, "user.signed_in", user);
		return { ...insertSession(state, user.id), user };
	},

	refreshSession({ state }, { body }) {
		return Object.assign(requireSession(state, body.refreshToken), createTokens());
	},

	signOut({ state, session }, { body }) {
		state.sessions.splice(state.sessions.indexOf(session ?? requireSession(state, body.refreshToken)), 1);
	},
};

export function insertSession(state: FakeState, userId: string) {
	return insertRow(state.sessions, { userId, ...createTokens() });
}

function createTokens() {
	return { accessToken: randomUUID(), refreshToken: randomUUID() };
}

function findActiveUser(state: FakeState, email: string) {
	return state.users.find((user) => user.active && user.email === email);
}

function requireSession(state: FakeState, refreshToken?: string) {
	const session = state.sessions.find((candidate) => candidate.refreshToken === refreshToken);
	if (!session) throw new ApiError("unauthorized", "Sign in again.");
	return session;
}
