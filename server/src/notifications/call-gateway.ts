/** Rejects when the gateway's `methodName` has not settled within `timeoutMs`. The call itself cannot be aborted. */
export async function callGateway<Result>(
	methodName: string,
	timeoutMs: number,
	callMethod: () => Promise<Result>,
): Promise<Result> {
	let timer: NodeJS.Timeout | undefined;
	const timeout = new Promise<never>((_resolve, reject) => {
		timer = setTimeout(() => reject(new Error(`PushGateway.${methodName} timed out after ${timeoutMs} ms`)), timeoutMs);
	});
	try {
		return await Promise.race([callMethod(), timeout]);
	} finally {
		clearTimeout(timer);
	}
}
