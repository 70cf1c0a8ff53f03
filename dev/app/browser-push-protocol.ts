/** The `sessionStorage` keys through which browser tests control the push stand-in. */
export const PUSH_STORAGE_KEYS = {
	/** A `PushPermission`. Defaults to "granted". */
	permission: "push:permission",
	/** The `PushPermission` that the system prompt results in. Defaults to "granted". */
	promptResult: "push:promptResult",
	/** An empty string simulates a device without a token. */
	token: "push:token",
	/** `PushData` as JSON. */
	pendingTap: "push:pendingTap",
	/** The contents of the notification centre. */
	deliveredPushes: "push:deliveredPushes",
};

/** The types of the `CustomEvent`s on `window` that simulate the operating system's events. */
export const PUSH_EVENTS = { tokenChanged: "push:tokenChanged", received: "push:received", tapped: "push:tapped" };
