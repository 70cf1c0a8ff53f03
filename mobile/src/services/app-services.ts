import type { ApiTransport } from "./api.service";
import type { DeviceService } from "./device.service";
import type { PushService } from "./push.service";
import type { SocketConnector } from "./socket.service";
import type { KeyValueStorage, SecureStorage } from "./storage.service";

/** Everything that performs I/O. An entry point constructs it and passes it to the root component. */
export interface AppServices {
	sendRequest: ApiTransport;
	openSocket: SocketConnector;
	storage: KeyValueStorage;
	secureStorage: SecureStorage;
	device: DeviceService;
	push: PushService;
}
