import { StartupError } from "./settings";

/** Runs `main`, and exits with status 1 when it rejects. A `StartupError` prints as one line. */
export function runEntryPoint(main: () => Promise<void>): void {
	main().catch((error: unknown) => {
		console.error(error instanceof StartupError ? error.message : error);
		process.exit(1);
	});
}
