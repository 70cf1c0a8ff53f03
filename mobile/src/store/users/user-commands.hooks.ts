import type { Api } from "@crewlark/domain/api/api";
import type { invitationInputSchema, User } from "@crewlark/domain/users/user.schema";
import type { z } from "zod";
import { hasUserValues } from "../../model/user.model";
import { useCommand } from "../queries/command.hooks";
import { queryKeys } from "../queries/query-keys";

export type AccountValues = z.output<typeof invitationInputSchema>;

export function useInviteUser() {
	return useCommand({
		sendCommand: (api, body: AccountValues) => api.inviteUser({ body }),
		async findAppliedResult(api, values) {
			const { items } = await api.listUsers({ query: { q: values.name, role: values.role, active: true } });
			return items.find((user) => !user.lastSignInAt && hasUserValues(user, values));
		},
		getAffectedKeys: () => [queryKeys.users],
	});
}

export function useUpdateUser(id: string) {
	return useCommand({
		sendCommand: (api, body: Partial<AccountValues>) => api.updateUser({ params: { id }, body }),
		findAppliedResult: (api, changes) => findMatchingUser(api, id, (user) => hasUserValues(user, changes)),
		getAffectedKeys: () => [queryKeys.users, queryKeys.profile],
	});
}

export function useResendInvitation(id: string) {
	return useCommand({
		sendCommand: (api) => api.resendInvitation({ params: { id } }),
		getAffectedKeys: () => [queryKeys.users],
	});
}

export function useDeactivateUser(id: string) {
	return useCommand({
		sendCommand: (api, body: { withdrawAccepted: boolean }) => api.deactivateUser({ params: { id }, body }),
		findAppliedResult: (api) => findMatchingUser(api, id, (user) => !user.active),
		getAffectedKeys: () => [queryKeys.users, queryKeys.tripLists, queryKeys.tripDetails],
	});
}

export function useReactivateUser(id: string) {
	return useCommand({
		sendCommand: (api) => api.reactivateUser({ params: { id } }),
		findAppliedResult: (api) => findMatchingUser(api, id, (user) => user.active),
		getAffectedKeys: () => [queryKeys.users, queryKeys.tripLists, queryKeys.tripDetails],
	});
}

export function useCompleteDeletion(id: string) {
	return useCommand({
		sendCommand: (api) => api.completeDeletion({ params: { id } }),
		findAppliedResult: (api) => findMatchingUser(api, id, (user) => user.deletedAt !== null),
		getAffectedKeys: () => [queryKeys.all],
	});
}

async function findMatchingUser(api: Api, id: string, predicate: (user: User) => boolean): Promise<User | undefined> {
	const user = await api.getUser({ params: { id } });
	return predicate(user) ? user : undefined;
}
