import type { profileInputSchema } from "@crewlark/domain/users/user.schema";
import type { z } from "zod";
import { hasUserValues } from "../../model/user.model";
import { useCommand } from "../queries/command.hooks";
import { queryKeys } from "../queries/query-keys";

export function useUpdateProfile() {
	return useCommand({
		sendCommand: (api, body: z.output<typeof profileInputSchema>) => api.updateProfile({ body }),
		async findAppliedResult(api, changes) {
			const profile = await api.getProfile();
			return hasUserValues(profile, changes) ? profile : undefined;
		},
		getAffectedKeys: () => [queryKeys.profile, queryKeys.users],
	});
}

/** Creates or cancels the signed-in user's deletion request. */
export function useSetDeletionRequest() {
	return useCommand({
		async sendCommand(api, { isRequested }: { isRequested: boolean }) {
			await (isRequested ? api.requestDeletion() : api.cancelDeletionRequest());
			return { isRequested };
		},
		async findAppliedResult(api, { isRequested }) {
			const { deletionRequestedAt } = await api.getProfile();
			return Boolean(deletionRequestedAt) === isRequested ? { isRequested } : undefined;
		},
		getAffectedKeys: () => [queryKeys.profile, queryKeys.users],
	});
}
