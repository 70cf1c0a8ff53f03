import { type Api, createApi } from "@crewlark/domain/api/api";
import type { SessionTokens } from "@crewlark/domain/auth/auth.schema";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import type { User } from "@crewlark/domain/users/user.schema";
import { createStore } from "zustand/vanilla";
import { hasErrorCode } from "../../model/error.model";
import type { SessionEnd } from "../../model/session-end.model";
import type { AppServices } from "../../services/app-services";
import { SessionStorageError } from "../../services/storage.service";
import { refuseSavedMessages } from "../messages/unsent-messages";
import { CredentialStore } from "./credential-store";
import { createUserSession, type UserSession } from "./user-session";
import { deleteOtherUsersData, deleteUserData } from "./user-storage";

const SIGN_OUT_RETRY_DELAY_MS = 10 * SECOND_MS;

export type SessionState =
	| { status: "restoring" }
	| { status: "signedOut"; sessionEnd: SessionEnd }
	| { status: "signedIn"; session: UserSession };

/** Owns the stored credentials and the lifetime of the current `UserSession`. */
export class SessionManager {
	readonly store = createStore<SessionState>(() => ({ status: "restoring" }));
	readonly publicApi: Api;
	private readonly credentialStore: CredentialStore;
	private sessionController: AbortController | undefined;
	private signOutRetryTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(private readonly services: AppServices) {
		this.publicApi = createApi((request) => services.sendRequest(request));
		this.credentialStore = new CredentialStore(services);
	}

	async restoreSession(): Promise<void> {
		// Unreadable secure storage, such as an invalidated Android Keystore key, requires a new sign-in.
		const credentials = await this.credentialStore.loadCredentials().catch(() => null);
		if (credentials?.session) {
			await this.startSession(credentials.session.user, credentials.session.tokens);
		} else {
			// Also completes a cleanup that failed, or that the app's termination interrupted.
			const unsentMessageCount = await this.deleteDataExceptUnsentMessages().catch(() => 0);
			this.store.setState({ status: "signedOut", sessionEnd: { unsentMessageCount } }, true);
		}
		this.services.device.onNetworkChange(() => void this.sendPendingSignOuts());
		void this.sendPendingSignOuts();
	}

	async signIn(email: string, code: string): Promise<void> {
		const { user, ...tokens } = await this.publicApi.verifyCode({ body: { email, code } });
		try {
			await this.credentialStore.updateCredentials(() => ({ session: { user, tokens } }));
		} catch (cause) {
			throw new SessionStorageError({ cause });
		}
		await this.startSession(user, tokens);
	}

	/** Deletes the user's data from the device immediately. The server's session ends as soon as it is reachable. */
	async signOut(): Promise<void> {
		await this.endSession({ wasRejected: false });
		void this.sendPendingSignOuts();
	}

	/** Closes the socket and stops every timer. Stored data is kept. */
	stop(): void {
		this.sessionController?.abort();
		clearTimeout(this.signOutRetryTimer);
	}

	private async startSession(user: User, initialTokens: SessionTokens): Promise<void> {
		this.sessionController?.abort();
		this.sessionController = new AbortController();
		const { signal } = this.sessionController;
		let tokens = initialTokens;

		const saveSession = (changes: { user: User } | { tokens: SessionTokens }) =>
			this.credentialStore.updateCredentials(({ session }) =>
				session && !signal.aborted ? { session: { ...session, ...changes } } : {},
			);

		// A failure must not block the launch: this session cannot read those keys, and the next one tries again.
		await deleteOtherUsersData(this.services.storage, user.id).catch(() => undefined);
		const session = await createUserSession({
			services: this.services,
			user,
			signal,
			tokenSource: {
				getTokens() {
					if (signal.aborted) throw new Error("The session has been closed");
					return tokens;
				},
				async saveTokens(nextTokens) {
					await saveSession({ tokens: nextTokens });
					tokens = nextTokens;
				},
				onSessionRejected: () => {
					if (!signal.aborted) void this.endSession({ wasRejected: true });
				},
			},
			onProfileLoaded: async (profile) => {
				if (profile.role === user.role) return;
				await saveSession({ user: profile });
				if (!signal.aborted) await this.startSession(profile, tokens);
			},
		});
		if (!signal.aborted) this.store.setState({ status: "signedIn", session }, true);
	}

	private async endSession({ wasRejected }: { wasRejected: boolean }): Promise<void> {
		this.sessionController?.abort();
		this.store.setState({ status: "signedOut", sessionEnd: { wasRejected } }, true);
		const [dataResult, credentialResult] = await Promise.allSettled([
			// Before signing out, the user agreed to lose the unsent messages.
			wasRejected ? this.deleteDataExceptUnsentMessages() : deleteUserData(this.services.storage).then(() => 0),
			this.credentialStore.removeSession({ isOpenOnServer: !wasRejected }),
		]);
		const sessionEnd = {
			wasRejected,
			unsentMessageCount: dataResult.status === "fulfilled" ? dataResult.value : 0,
			hasCleanupFailed: dataResult.status === "rejected" || credentialResult.status === "rejected",
		};
		if (this.store.getState().status === "signedOut") this.store.setState({ status: "signedOut", sessionEnd }, true);
	}

	/** Resolves to the count of the retained messages. */
	private async deleteDataExceptUnsentMessages(): Promise<number> {
		const { storage } = this.services;
		let retainedKeys: string[] = [];
		try {
			const { keys, messageCount } = await refuseSavedMessages(storage);
			retainedKeys = keys;
			return messageCount;
		} finally {
			await deleteUserData(storage, (key) => retainedKeys.includes(key));
		}
	}

	private async sendPendingSignOuts(): Promise<void> {
		try {
			for (const refreshToken of this.credentialStore.getCredentials().pendingSignOuts) {
				await this.publicApi.signOut({ body: { refreshToken } }).catch((error: unknown) => {
					if (!hasErrorCode(error, "unauthorized")) throw error;
				});
				await this.credentialStore.updateCredentials(({ pendingSignOuts }) => ({
					pendingSignOuts: pendingSignOuts.filter((token) => token !== refreshToken),
				}));
			}
		} catch {
			clearTimeout(this.signOutRetryTimer);
			this.signOutRetryTimer = setTimeout(() => void this.sendPendingSignOuts(), SIGN_OUT_RETRY_DELAY_MS);
		}
	}
}
