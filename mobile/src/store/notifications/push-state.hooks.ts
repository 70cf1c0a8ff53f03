import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import type { PushPermission, PushRegistration } from "../../model/push-state.model";
import { useCommand } from "../queries/command.hooks";
import { TRANSIENT_QUERY_OPTIONS } from "../queries/query-client";
import { queryKeys } from "../queries/query-keys";
import { useApi, useServices, useSession, useSessionManager } from "../session/session.hooks";
import { syncDeviceToken } from "./sync-device-token";

const PUSH_STATE_KEY = ["pushState"];
const PERMISSION_KEY = [...PUSH_STATE_KEY, "permission"];
const REGISTRATION_KEY = [...PUSH_STATE_KEY, "registration"];

export interface PushState {
	/** Undefined until the first check finishes. */
	permission: PushPermission | undefined;
	registration: PushRegistration;
}

/** The registration is a query so that its attempts never overlap and it is repeated after every reconnect. */
export function usePushState(): PushState {
	const api = useApi();
	const { push } = useServices();
	const permission = useQuery({
		queryKey: PERMISSION_KEY,
		queryFn: () => push.getPermission(),
		...TRANSIENT_QUERY_OPTIONS,
	});
	const registration = useQuery({
		queryKey: REGISTRATION_KEY,
		queryFn: () => syncDeviceToken(api, push),
		...TRANSIENT_QUERY_OPTIONS,
	});
	return {
		permission: permission.data,
		registration: registration.isError ? { status: "failed" } : (registration.data ?? { status: "pending" }),
	};
}

/** Keeps the permission and the token current for the whole session, and unregisters the device when it ends. */
export function usePushStateSync(): void {
	const { device, push } = useServices();
	const { refreshQueries } = useSession();
	const sessionManager = useSessionManager();
	usePushState();

	useEffect(() => {
		const subscriptions = [
			device.onForegroundChange((isForeground) => {
				if (isForeground) refreshQueries([PUSH_STATE_KEY]);
			}),
			push.onDeviceTokenChange(() => refreshQueries([REGISTRATION_KEY])),
			sessionManager.store.subscribe(({ status }) => {
				if (status === "signedOut") void push.unregisterDevice();
			}),
		];
		return () => subscriptions.forEach((unsubscribe) => unsubscribe());
	}, [device, push, refreshQueries, sessionManager]);
}

export function useRequestPushPermission() {
	const { push } = useServices();
	const { refreshQueries } = useSession();
	return useMutation({
		mutationFn: () => push.requestPermission(),
		onSettled: () => refreshQueries([PUSH_STATE_KEY]),
	});
}

/** Undefined until the server has answered. */
export function useIsGatewayConfigured(): boolean | undefined {
	const api = useApi();
	const { data } = useQuery({ queryKey: [...queryKeys.serverInfo, "pushRoute"], queryFn: () => api.getPushRoute() });
	return data?.gatewayConfigured;
}

export function useSendTestPush() {
	return useCommand({ sendCommand: (api) => api.sendTestPush(), getAffectedKeys: () => [queryKeys.errors] });
}
