export type PushEvent = "newAssignment" | "tripChanged" | "assignmentResponse" | "newMessage" | "test";

export interface PushDevice {
	id: string;
	token: string;
	platform: "ios" | "android";
}

/** Under 4,096 bytes as JSON. */
export interface PushPayload {
	id: string;
	title: string;
	body: string;
	data: Record<string, string>;
}

export interface PushGateway {
	/** Called after a token is stored. */
	registerDevice(token: string, platform: PushDevice["platform"]): Promise<void>;
	/** Called after a token is deleted. */
	unregister(tokenId: string): Promise<void>;
	/** Resolving means that the push was accepted. Rejecting means that the server retries it. */
	send(
		userId: string,
		event: PushEvent,
		payload: PushPayload,
		options: { urgent: boolean },
	): Promise<{ invalidTokenIds?: string[] } | void>;
}

/** The default export of the module at `PUSH_GATEWAY_MODULE`. */
export type PushGatewayFactory = (dependencies: {
	tokensFor: (userId: string) => Promise<PushDevice[]>;
}) => PushGateway | Promise<PushGateway>;
