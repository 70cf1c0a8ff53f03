import type { SessionTokens } from "@crewlark/domain/auth/auth.schema";
import type { User } from "@crewlark/domain/users/user.schema";
import type { AppServices } from "../../services/app-services";

/** iOS keeps keychain items after an uninstall and deletes app storage, so a missing marker means a reinstall. */
const INSTALL_MARKER_KEY = "installed";

export interface Credentials {
	session: { user: User; tokens: SessionTokens } | null;
	/** Refresh tokens of sessions that were signed out on the device and not yet on the server. */
	pendingSignOuts: string[];
}

export class CredentialStore {
	private credentials: Credentials = { session: null, pendingSignOuts: [] };
	private writeQueue: Promise<unknown> = Promise.resolve();

	constructor(private readonly services: Pick<AppServices, "storage" | "secureStorage">) {}

	async loadCredentials(): Promise<Credentials> {
		const { storage, secureStorage } = this.services;
		if (await storage.getItem(INSTALL_MARKER_KEY)) {
			const json = await secureStorage.readValue();
			if (json) this.credentials = JSON.parse(json) as Credentials;
		} else {
			await secureStorage.deleteValue();
			await storage.setItem(INSTALL_MARKER_KEY, "true");
		}
		return this.credentials;
	}

	getCredentials(): Credentials {
		return this.credentials;
	}

	/** Updates run in call order. A change is visible to `getCredentials` only after it is stored. */
	updateCredentials(getChanges: (credentials: Credentials) => Partial<Credentials>): Promise<void> {
		const write = this.writeQueue.then(async () => {
			const next = { ...this.credentials, ...getChanges(this.credentials) };
			if (next.session || next.pendingSignOuts.length > 0) {
				await this.services.secureStorage.writeValue(JSON.stringify(next));
			} else {
				await this.services.secureStorage.deleteValue();
			}
			this.credentials = next;
		});
		this.writeQueue = write.catch(() => undefined);
		return write;
	}
}
