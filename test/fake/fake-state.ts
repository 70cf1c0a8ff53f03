import { randomUUID } from "node:crypto";
import { toMatchKey } from "@crewlark/domain/aircraft/aircraft.schema";
import type { ApiRoutes, RouteName } from "@crewlark/domain/api/api";
import { ApiError } from "@crewlark/domain/api/api-error";
import type { ParsedRouteInput } from "@crewlark/domain/api/route-definition";
import type { AuditAction } from "@crewlark/domain/audit/audit.schema";
import type { ServerFrame } from "@crewlark/domain/realtime/frames";
import type { User } from "@crewlark/domain/users/user.schema";

/** Each list is a table of JSON rows in insertion order. */
export function createFakeState() {
	return {
		users: [],
		sessions: [],
		signInCodesByEmail: {},
		aircraft: [],
		trips: [],
		nextTripNumber: 1001,
		assignments: [],
		threads: [],
		messages: [],
		prefsByUserId: {},
		notices: [],
		auditEntries: [],
		errors: [],
	};
}
export type FakeState = ReturnType<typeof createFakeState>;

export interface AddressedFrame {
	frame: ServerFrame;
	userIds: string[];
}

/** One request's copy of the state. It is discarded when the handler throws. */
export interface FakeTransaction {
	state: FakeState;
	caller: User;
	session: { userId: string; accessToken: string; refreshToken: string; deviceToken?: string };
	/** An ISO 8601 instant. */
	now: string;
	/** Frames that cannot be derived from the changed rows. */
	frames: AddressedFrame[];
}

/** A handler may return extra fields, which the route's response schema strips. */
export type FakeHandlers = {
	[Name in RouteName]?: (transaction: FakeTransaction, input: ParsedRouteInput<ApiRoutes[Name]>) => unknown;
};

export function createNotFoundError(): ApiError {
	return new ApiError("not_found", "This doesn’t exist or is not available to you.");
}

export function findRow(rows, id: string | null) {
	return rows.find((row) => row.id === id);
}

export function requireRow(rows, id: string) {
	const row = findRow(rows, id);
	if (!row) throw createNotFoundError();
	return row;
}

export function insertRow(rows, values) {
	const row = { ...values, id: values.id ?? randomUUID() };
	rows.push(row);
	return row;
}

/** The equivalent of a unique constraint on `field`. */
export function assertUnique(rows, row, field: string): void {
	if (rows.some((other) => other !== row && other[field] === row[field])) {
		const message = `This ${field} is already in use.`;
		throw new ApiError("conflict", message, { [field]: message });
	}
}

export function toPage(items, { cursor = "0", limit = items.length } = {}) {
	const endIndex = Number(cursor) + limit;
	return {
		items: items.slice(Number(cursor), endIndex),
		nextCursor: endIndex < items.length ? String(endIndex) : null,
		totalCount: items.length,
	};
}

/** An undefined value of `filter` matches every row. */
export function matchesFilter(row, filter: object): boolean {
	return Object.entries(filter).every(([field, value]) => value === undefined || row[field] === value);
}

export function matchesSearch(texts: (string | null)[], searchText = ""): boolean {
	return texts.some((text) => toMatchKey(text ?? "").includes(toMatchKey(searchText)));
}

export function sortByField(rows, field: string) {
	return rows.toSorted((first, second) => (first[field] ?? "").localeCompare(second[field] ?? ""));
}

export function listActiveUserIds(state: FakeState, roles: User["role"][]): string[] {
	return state.users.filter(({ role, active }) => active && roles.includes(role)).map(({ id }) => id);
}

export function writeAuditEntry({ state, caller, now }: FakeTransaction, action: AuditAction, fields): void {
	insertRow(state.auditEntries, {
		action,
		actorId: caller?.id ?? null,
		at: now,
		tripId: null,
		change: null,
		...fields,
	});
}
