import type { Api } from "@crewlark/domain/api/api";
import { isPushAllowed, type PushRegistration } from "../../model/push-state.model";
import type { PushService } from "../../services/push.service";

/** Makes the server's token of this session match the device. Idempotent. */
export async function syncDeviceToken(api: Api, push: PushService): Promise<PushRegistration> {
	if (!isPushAllowed(await push.getPermission())) {
		// Without a token the server mails at once, instead of recording a push that nobody sees.
		await api.deleteDeviceToken();
		return { status: "no_permission" };
	}
	const deviceToken = await push.getDeviceToken();
	// A registered token is kept, because the push provider may be unreachable only temporarily.
	if (!deviceToken) return { status: "no_token" };
	await api.registerDeviceToken({ body: deviceToken });
	return { status: "registered", deviceToken };
}
