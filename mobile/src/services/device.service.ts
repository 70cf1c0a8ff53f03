export type Unsubscribe = () => void;

export interface DeviceService {
	/** For example "1.0.0 (12)". */
	appVersion: string;
	/** The IANA name of the device's current time zone. */
	getTimeZone(): string;
	createUuid(): string;
	openSystemSettings(): Promise<void>;
	dialPhone(phone: string): Promise<void>;
	isForeground(): boolean;
	onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
	/** A hint to check the connection. Only the server's responses decide whether the app is offline. */
	onNetworkChange(listener: () => void): Unsubscribe;
}
