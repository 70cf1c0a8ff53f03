import { type Role, ROLES } from "@crewlark/domain/users/user.schema";
import type { UserStorage } from "../session/user-storage";

/** Storage for data that a role change makes unreadable. Reading a key deletes its value from any previous role. */
export function createRoleStorage(storage: UserStorage, role: Role): UserStorage {
	const otherRoles = ROLES.filter((otherRole) => otherRole !== role);
	return {
		async getItem(key) {
			const [value] = await Promise.all([
				storage.getItem(`${role}:${key}`),
				...otherRoles.map((otherRole) => storage.removeItem(`${otherRole}:${key}`)),
			]);
			return value;
		},
		setItem: (key, value) => storage.setItem(`${role}:${key}`, value),
		removeItem: (key) => storage.removeItem(`${role}:${key}`),
	};
}
