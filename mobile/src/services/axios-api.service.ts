import { ApiError, errorResponseSchema } from "@crewlark/domain/api/api-error";
import { buildRoutePath } from "@crewlark/domain/api/route-definition";
import { SECOND_MS } from "@crewlark/domain/time/duration";
import axios from "axios";
import { type ApiTransport, NetworkError } from "./api.service";

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export function createAxiosTransport(serverUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiTransport {
	const client = axios.create({ baseURL: serverUrl, timeout: timeoutMs, validateStatus: null });

	return async ({ route, params, query, body }, accessToken) => {
		const response = await client
			.request<unknown>({
				method: route.method,
				url: buildRoutePath(route, params),
				params: query,
				data: route.method === "GET" ? undefined : (body ?? {}),
				headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined,
			})
			.catch(() => {
				throw new NetworkError();
			});

		if (response.status === 204) return undefined;
		if (response.status < 300 && typeof response.data === "object") return response.data;

		// A body that is not the server's JSON comes from a proxy or a captive portal.
		const error = errorResponseSchema.safeParse(response.data).data?.error;
		if (!error || error.code === "unavailable") throw new NetworkError();
		throw new ApiError(error.code, error.message, error.fields);
	};
}
