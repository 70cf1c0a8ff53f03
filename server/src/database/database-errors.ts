import pg from "pg";

const UNIQUE_VIOLATION = "23505";
const INSUFFICIENT_PRIVILEGE = "42501";

/** SQLSTATE classes 08 (connection), 53 (insufficient resources) and 57 (operator intervention). */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
const SOCKET_ERROR_CODES = new Set(["ECONNREFUSED", "ECONNRESET", "EPIPE", "ETIMEDOUT", "EHOSTUNREACH"]);
const CONNECT_SYSCALLS = new Set(["connect", "getaddrinfo"]);

/** `pg` reports these connection failures without an error code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
	return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}

export function isInsufficientPrivilege(error: unknown): boolean {
	return error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE;
}

export function isDatabaseUnavailable(error: unknown): boolean {
	if (error instanceof pg.DatabaseError) {
		return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? "");
	}
	if (!(error instanceof Error)) return false;
	const { code = "", syscall = "", message } = error as NodeJS.ErrnoException;
	return SOCKET_ERROR_CODES.has(code) || CONNECT_SYSCALLS.has(syscall) || DRIVER_MESSAGE_PATTERN.test(message);
}
