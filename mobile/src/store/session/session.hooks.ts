import type { Api } from "@crewlark/domain/api/api";
import type { ServerFrame } from "@crewlark/domain/realtime/frames";
import type { User } from "@crewlark/domain/users/user.schema";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import type { AppServices } from "../../services/app-services";
import { queryKeys } from "../queries/query-keys";
import { createRequiredContext } from "../required-context";
import type { SessionManager } from "./session-manager";
import type { UserSession } from "./user-session";

export const [ServicesContext, useServices] = createRequiredContext<AppServices>("ServicesContext");
export const [SessionManagerContext, useSessionManager] =
	createRequiredContext<SessionManager>("SessionManagerContext");
export const [UserSessionContext, useSession] = createRequiredContext<UserSession>("UserSessionContext");

export function useApi(): Api {
	return useSession().api;
}

export function useProfile(): User {
	const { api, user } = useSession();
	return useQuery({ queryKey: queryKeys.profile, queryFn: () => api.getProfile() }).data ?? user;
}

export function useIsOffline(): boolean {
	return useStore(useSession().connectivity, (state) => state.isOffline);
}

export function useIsConnectionDelayed(): boolean {
	return useStore(useSession().connectivity, (state) => state.isConnectionDelayed);
}

/** Calls `handleFrame` for each server frame while the component is mounted. */
export function useServerFrames(handleFrame: (frame: ServerFrame) => void): void {
	const { realtime } = useSession();
	const onFrame = useEffectEvent(handleFrame);
	useEffect(() => realtime.onFrame((frame) => onFrame(frame)), [realtime]);
}
