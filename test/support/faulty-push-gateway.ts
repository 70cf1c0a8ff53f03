import { MemoryPushGateway } from "../../dev/server/memory-push-gateway";

/** A recording gateway whose calls can be made to reject, hang or report invalid tokens. */
export class FaultyPushGateway extends MemoryPushGateway {
	/** User ids for `send`, token ids for `unregister` and tokens for `registerDevice`. */
	readonly rejectedKeys = new Set<string>();
	readonly hangingUserIds = new Set<string>();
	readonly invalidTokenIds: string[] = [];
	/** One function per hanging call, which rejects that call. */
	readonly hangingCalls: (() => void)[] = [];

	override async registerDevice(token) {
		this.assertAvailable(token);
		await super.registerDevice(token);
	}

	override async unregister(tokenId) {
		this.assertAvailable(tokenId);
		await super.unregister(tokenId);
	}

	override async send(userId, event, payload, options) {
		this.assertAvailable(userId);
		if (this.hangingUserIds.has(userId)) {
			await new Promise((_resolve, reject) => this.hangingCalls.push(() => reject(new Error("call aborted"))));
		}
		await super.send(userId, event, payload, options);
		return { invalidTokenIds: this.invalidTokenIds };
	}

	clearFaults(): void {
		this.rejectedKeys.clear();
		this.hangingUserIds.clear();
		for (const abortCall of this.hangingCalls.splice(0)) abortCall();
	}

	private assertAvailable(key: string): void {
		if (this.rejectedKeys.has(key)) throw new Error("gateway unavailable");
	}
}
