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

const NO_CREDENTIALS: Credentials = { session: null, pendingSignOuts: [] };

export class CredentialStore {
	private credentials: Credentials = NO_CREDENTIALS;
	private isInstallMarkerMissing = true;
	private writeQueue: Promise<unknown> = Promise.resolve();

	constructor(private readonly services: Pick<AppServices, "storage" | "secureStorage">) {}

	async loadCredentials(): Promise<Credentials> {
		const { storage, secureStorage } = this.services;
		this.isInstallMarkerMissing = !(await storage.getItem(INSTALL_MARKER_KEY));
		if (this.isInstallMarkerMissing) {
			await this.storeCredentials(NO_CREDENTIALS);
		} else {
			const json = await secureStorage.readValue();
			if (json) this.credentials = JSON.parse(json) as Credentials;
		}
		return this.credentials;
	}

	getCredentials(): Credentials {
		return this.credentials;
	}

	/** Updates run in call order. A change is visible to `getCredentials` only after it is stored. */
	updateCredentials(getChanges: (credentials: Credentials) => Partial<Credentials>): Promise<void> {
		const write = this.writeQueue.then(() =>
			this.storeCredentials({ ...this.credentials, ...getChanges(this.credentials) }),
		);
		this.writeQueue = write.catch(() => undefined);
		return write;
	}

	/** Takes effect even when secure storage fails, so that a relaunch never restores a session that has ended. */
	async removeSession({ isOpenOnServer }: { isOpenOnServer: boolean }): Promise<void> {
		const omitSession = ({ session, pendingSignOuts }: Credentials): Credentials => ({
			session: null,
			pendingSignOuts: session && isOpenOnServer ? [...pendingSignOuts, session.tokens.refreshToken] : pendingSignOuts,
		});
		try {
			await this.updateCredentials(omitSession);
		} catch {
			this.credentials = omitSession(this.credentials);
			// Without the marker, the next launch discards whatever secure storage still holds.
			this.isInstallMarkerMissing = true;
			await this.services.storage.multiRemove([INSTALL_MARKER_KEY]);
		}
	}

	private async storeCredentials(credentials: Credentials): Promise<void> {
		const { storage, secureStorage } = this.services;
		if (credentials.session || credentials.pendingSignOuts.length > 0) {
			await secureStorage.writeValue(JSON.stringify(credentials));
		} else {
			await secureStorage.deleteValue();
		}
		if (this.isInstallMarkerMissing) await storage.setItem(INSTALL_MARKER_KEY, "true");
		this.isInstallMarkerMissing = false;
		this.credentials = credentials;
	}
}
