import type { Role } from "@crewlark/domain/users/user.schema";

/** The authenticated user of a request or a socket. */
export interface Caller {
	id: string;
	role: Role;
	sessionId: string;
}
