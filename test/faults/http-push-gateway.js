/** A `PUSH_GATEWAY_MODULE` that posts each push to the receiver at `PUSH_RECEIVER_URL`. */
export default function createHttpPushGateway() {
	return {
		registerDevice: async () => undefined,
		unregister: async () => undefined,
		async send(userId, event, payload) {
			const body = JSON.stringify({ userId, event, payload });
			const response = await fetch(process.env.PUSH_RECEIVER_URL, { method: "POST", body });
			if (!response.ok) throw new Error(`push receiver responded with ${response.status}`);
		},
	};
}
