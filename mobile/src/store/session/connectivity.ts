export interface Connectivity {
	/** True when the latest request got no response. The operating system's network state never sets it. */
	isOffline: boolean;
	/** The server time at which the cached data was last known to be current. */
	syncedAtMs: number | null;
	/** Server time minus device time. */
	clockOffsetMs: number;
}
