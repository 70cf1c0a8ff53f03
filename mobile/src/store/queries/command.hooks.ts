import type { Api } from "@crewlark/domain/api/api";
import { hashKey, type QueryKey, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";
import { NetworkError, UnconfirmedCommandError } from "../../services/api.service";
import { useSession } from "../session/session.hooks";

interface CommandOptions<Input, Result> {
	sendCommand: (api: Api, input: Input) => Promise<Result>;
	/**
	 * Runs when the response is lost. Rereads the server's state and resolves to the result if the command
	 * was applied, or to undefined if it was not.
	 */
	findAppliedResult?: (api: Api, input: Input) => Promise<Result | undefined>;
	/** Refetched after success and after failure, because a rejection usually means that the cached data is stale. */
	getAffectedKeys: (input: Input) => readonly QueryKey[];
	onSuccess?: (result: Result, input: Input) => void;
}

/** A write to the server. It is sent once and is never queued or replayed. */
export function useCommand<Input = void, Result = unknown>({
	sendCommand,
	findAppliedResult,
	getAffectedKeys,
	onSuccess,
}: CommandOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
	const { api, refreshQueries } = useSession();
	const pendingRun = useRef<{ inputHash: string; result: Promise<Result> } | null>(null);

	async function sendAndVerify(input: Input): Promise<Result> {
		try {
			return await sendCommand(api, input);
		} catch (error) {
			if (!(error instanceof NetworkError)) throw error;
			if (!findAppliedResult) throw new UnconfirmedCommandError();
			const appliedResult = await findAppliedResult(api, input).catch((readError: unknown) => {
				throw readError instanceof NetworkError ? new UnconfirmedCommandError() : readError;
			});
			if (appliedResult === undefined) throw error;
			return appliedResult;
		}
	}

	/** A double tap can arrive before React has disabled the button. Its second call shares the first one's request. */
	function sendOnce(input: Input): Promise<Result> {
		const inputHash = hashKey([input]);
		if (pendingRun.current?.inputHash === inputHash) return pendingRun.current.result;
		const result = sendAndVerify(input).finally(() => {
			if (pendingRun.current?.result === result) pendingRun.current = null;
		});
		pendingRun.current = { inputHash, result };
		return result;
	}

	return useMutation({
		mutationFn: sendOnce,
		onSuccess,
		onSettled: (_result, _error, input) => refreshQueries(getAffectedKeys(input)),
	});
}
