import { type Api, createApi } from "@crewlark/domain/api/api";
import type { SessionTokens } from "@crewlark/domain/auth/auth.schema";
import { hasErrorCode } from "../../model/error.model";
import type { ApiTransport } from "../../services/api.service";

export interface TokenSource {
	getTokens: () => SessionTokens;
	saveTokens: (tokens: SessionTokens) => Promise<void>;
	/** Called when a refresh gets 401, which is the only failure that ends a session. */
	onSessionRejected: () => void;
}

/** Adds the bearer token to each request. Concurrent 401 responses share one refresh and are retried once. */
export function createAuthenticatedApi(sendRequest: ApiTransport, tokenSource: TokenSource): Api {
	const publicApi = createApi((request) => sendRequest(request));
	let runningRefresh: Promise<void> | undefined;

	async function refreshTokens(): Promise<void> {
		try {
			const { refreshToken } = tokenSource.getTokens();
			await tokenSource.saveTokens(await publicApi.refreshSession({ body: { refreshToken } }));
		} catch (error) {
			if (hasErrorCode(error, "unauthorized")) tokenSource.onSessionRejected();
			throw error;
		}
	}

	return createApi(async (request) => {
		const { accessToken } = tokenSource.getTokens();
		try {
			return await sendRequest(request, accessToken);
		} catch (error) {
			if (!hasErrorCode(error, "unauthorized")) throw error;
		}
		if (tokenSource.getTokens().accessToken === accessToken) {
			runningRefresh ??= refreshTokens().finally(() => (runningRefresh = undefined));
			await runningRefresh;
		}
		return sendRequest(request, tokenSource.getTokens().accessToken);
	});
}
