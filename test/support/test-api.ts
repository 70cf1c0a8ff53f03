import assert from "node:assert/strict";
import { createApi } from "@crewlark/domain/api/api";
import { ApiError, errorResponseSchema } from "@crewlark/domain/api/api-error";
import { buildRoutePath, getSuccessStatus } from "@crewlark/domain/api/route-definition";

/** Sends one JSON request. Resolves for every status code. */
export async function sendRequest(
	serverUrl: string,
	method: string,
	path: string,
	{ accessToken, body }: { accessToken?: string; body?: unknown } = {},
) {
	const response = await fetch(serverUrl + path, {
		method,
		headers: {
			...(accessToken && { authorization: `Bearer ${accessToken}` }),
			...(body !== undefined && { "content-type": "application/json" }),
		},
		body: JSON.stringify(body),
	});
	const text = await response.text();
	return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
}

/** Creates an `Api` over HTTP that asserts each response's status code and exact schema. */
export function createTestApi(serverUrl: string, getAccessToken?: () => string | Promise<string>) {
	return createApi(async ({ name, route, params, query = {}, body }) => {
		const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
		const path = `${buildRoutePath(route, params)}?${search}`;
		const response = await sendRequest(serverUrl, route.method, path, { accessToken: await getAccessToken?.(), body });

		if (response.status >= 400) {
			const { code, message, fields } = errorResponseSchema.parse(response.body).error;
			const error = new ApiError(code, message, fields);
			assert.equal(response.status, error.status, `status code of ${name}`);
			throw error;
		}
		const expectedStatuses = route.createsIfMissing ? [200, 201] : [getSuccessStatus(route)];
		assert.ok(expectedStatuses.includes(response.status), `status code ${response.status} of ${name}`);
		// Parsing strips unknown keys, so this comparison also detects an undeclared field.
		assert.deepEqual(response.body, route.response?.parse(response.body));
		return response.body;
	});
}
