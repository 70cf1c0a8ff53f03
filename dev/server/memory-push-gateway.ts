import type { PushEvent, PushGateway, PushPayload } from "@crewlark/server/notifications/push-gateway";

export interface RecordedPush {
	userId: string;
	event: PushEvent;
	payload: PushPayload;
	urgent: boolean;
}

/** Records every call in memory and delivers nothing. */
export class MemoryPushGateway implements PushGateway {
	readonly pushes: RecordedPush[] = [];
	readonly registeredTokens: string[] = [];
	readonly unregisteredTokenIds: string[] = [];

	constructor(private readonly onPush?: (push: RecordedPush) => void) {}

	registerDevice(token: string): Promise<void> {
		this.registeredTokens.push(token);
		return Promise.resolve();
	}

	unregister(tokenId: string): Promise<void> {
		this.unregisteredTokenIds.push(tokenId);
		return Promise.resolve();
	}

	send(userId: string, event: PushEvent, payload: PushPayload, { urgent }: { urgent: boolean }): Promise<void> {
		const push = { userId, event, payload, urgent };
		this.pushes.push(push);
		this.onPush?.(push);
		return Promise.resolve();
	}

	listPushes(userId: string): RecordedPush[] {
		return this.pushes.filter((push) => push.userId === userId);
	}
}
