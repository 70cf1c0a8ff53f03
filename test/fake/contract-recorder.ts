import { createApi } from "@crewlark/domain/api/api";
import { ApiError } from "@crewlark/domain/api/api-error";
import { onTestFinished } from "vitest";
import { waitUntil } from "../support/wait-until";

const USERS = {
	admin: ["admin", "Alex Morgan"],
	secondAdmin: ["admin", "Bea Lindqvist"],
	pilot: ["contractor", "Carlos Reyes"],
	secondPilot: ["contractor", "Dana Whitfield"],
	developer: ["developer", "Emeka Obi"],
};

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Fields that are opaque, or that report the server's build or the progress of its jobs. Only their type is compared. */
const UNCOMPARED_FIELDS = new Set([
	"accessToken",
	"refreshToken",
	"nextCursor",
	"timeZoneDataVersion",
	"delivery",
	"showBanner",
]);

/** The server's delivery jobs repeat these events, so their count is not compared. */
const REPEATED_EVENTS = new Set(["inbox.updated", "delivery.updated"]);

/** Creates the users of a scenario on `server`, and records their responses and the events on their sockets. */
export async function startRecording(server) {
	const calls = [];
	const framesByUser = {};
	const recordApi = (api) =>
		createApi(async ({ name, ...input }) => {
			try {
				const response = await api[name](input);
				calls.push({ name, response });
				return response;
			} catch (error) {
				if (error instanceof ApiError) calls.push({ name, code: error.code, fields: Object.keys(error.fields ?? {}) });
				throw error;
			}
		});

	const users = {};
	for (const [key, [role, name]] of Object.entries(USERS)) {
		const user = await server.createUser(role, { name, email: `${key.toLowerCase()}@example.com` });
		framesByUser[key] = [];
		const socket = await openRecordedSocket(server, await user.getAccessToken(), framesByUser[key]);
		users[key] = { ...user, api: recordApi(user.api), socket };
	}

	/** Replaces each id with its index of first appearance in the responses. */
	function normalize(value) {
		const ids = [
			...new Set([
				...Object.values(users).map(({ id }) => id),
				...(JSON.stringify(calls, canonicalizeValue).match(UUID_PATTERN) ?? []),
			]),
		];
		return JSON.stringify(value, canonicalizeValue).replace(UUID_PATTERN, (id) => `id ${ids.indexOf(id)}`);
	}

	function listEvents(frames): string[] {
		return frames
			.filter(({ type }) => type !== "error")
			.map(({ type, data }) => ({ type, text: `${type} ${type === "notice.created" ? data.title : normalize(data)}` }))
			.filter(
				({ type, text }, index, events) =>
					!REPEATED_EVENTS.has(type) || index === events.findIndex((event) => event.text === text),
			)
			.map(({ text }) => text)
			.sort();
	}

	return {
		context: { ...users, server: { ...server, publicApi: recordApi(server.publicApi) } },
		getCalls: () => JSON.parse(normalize(calls)),
		getEventsByUser: () =>
			Object.fromEntries(Object.entries(framesByUser).map(([key, frames]) => [key, listEvents(frames)])),
	};
}

/** A `JSON.stringify` replacer that sorts keys and masks the uncompared fields. */
function canonicalizeValue(key: string, value: unknown) {
	if (value === null || Array.isArray(value)) return value;
	if (UNCOMPARED_FIELDS.has(key) || (key === "version" && typeof value === "string")) return typeof value;
	return typeof value === "object" ? Object.fromEntries(Object.entries(value).sort()) : value;
}

async function openRecordedSocket(server, accessToken: string, frames: unknown[]) {
	const takenFrames = new Set();
	const connection = server.openSocket(accessToken, {
		onFrame: (frame) => frames.push(frame),
		onClose: () => undefined,
	});
	onTestFinished(() => connection.close());

	async function takeFrame(type: string, isMatch = () => true) {
		const findFrame = () =>
			frames.find((frame) => !takenFrames.has(frame) && frame.type === type && isMatch(frame.data));
		const frame = await waitUntil(findFrame, `a ${type} frame`);
		takenFrames.add(frame);
		return frame.data;
	}

	await takeFrame("ready");
	return { takeFrame, sendFrame: (type: string, data: unknown) => connection.send({ type, data }) };
}
