import { createAxiosTransport } from "@crewlark/mobile/src/services/axios-api.service";
import { createWebSocketConnector } from "@crewlark/mobile/src/services/websocket.service";
import { SessionManager } from "@crewlark/mobile/src/store/session/session-manager";
import { QueryObserver } from "@tanstack/react-query";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { createMemoryDevice } from "./memory-device";
import { startTcpProxy } from "./tcp-proxy";
import { createTestSession } from "./test-user";
import { waitUntil } from "./wait-until";

interface HeadlessAppOptions {
	/** Signs the device in before the launch. */
	user?: { id: string };
	/** The device of an earlier launch. */
	device?: ReturnType<typeof createMemoryDevice>;
	isOffline?: boolean;
	timeoutMs?: number;
}

/** Runs the app's store and production network adapters, without React, against a real server for one test. */
export async function launchHeadlessApp(
	server,
	{ user, device = createMemoryDevice(), isOffline, timeoutMs }: HeadlessAppOptions,
) {
	if (user) {
		const { api, getTokens } = await createTestSession(server, user.id);
		device.items.set("installed", "true");
		device.keychain.value = JSON.stringify({
			session: { user: await api.getProfile(), tokens: await getTokens() },
			pendingSignOuts: [],
		});
	}
	const network = await startTcpProxy(server.url);
	if (isOffline) network.setMode("refuse");

	const transport = createAxiosTransport(network.url, timeoutMs);
	const requestNames: string[] = [];
	const responseHooks = new Map<string, () => Promise<void>>();
	const frames = [];
	const openSocket = createWebSocketConnector(network.url, (url, accessToken) =>
		new WebSocket(url, { headers: { authorization: `Bearer ${accessToken}` } }).on("message", (payload) =>
			frames.push(JSON.parse(payload)),
		),
	);

	const manager = new SessionManager({
		...device.services,
		openSocket,
		async sendRequest(request, accessToken) {
			requestNames.push(request.name);
			const runHook = responseHooks.get(request.name);
			responseHooks.delete(request.name);
			const response = await transport(request, accessToken);
			await runHook?.();
			return response;
		},
	});
	onTestFinished(() => {
		manager.stop();
		network.close();
	});
	await manager.restoreSession();

	const getSession = () => manager.store.getState().session;
	return {
		manager,
		device,
		network,
		requestNames,
		frames,
		getSession,
		isOffline: () => getSession().connectivity.getState().isOffline,
		getStoredText: () => [...device.items].flat().join(),
		async signInByCode({ email }: { email: string }) {
			await manager.publicApi.requestCode({ body: { email } });
			await manager.signIn(email, await server.mailbox.takeSignInCode(email));
		},
		waitForSocket: () => waitUntil(() => getSession().realtime.isConnected(), "a connected socket"),
		/** Runs `hook` after the server answers the next `routeName` request and before the app sees the response. */
		interceptNextResponse: (routeName: string, hook: () => Promise<void>) => responseHooks.set(routeName, hook),
		/** Mounts a query as a screen does. Returns a function that reads its current data. */
		observeQuery(queryKey, fetchData) {
			const { queryClient, api } = getSession();
			const observer = new QueryObserver(queryClient, { queryKey, queryFn: () => fetchData(api) });
			onTestFinished(observer.subscribe(() => undefined));
			return () => observer.getCurrentResult().data;
		},
	};
}
