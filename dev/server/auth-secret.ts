import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";

const SECRET_FILE = new URL("../.cache/auth-secret", import.meta.url);

/** Random, because the server listens on the local network. Stored, so that sessions survive a restart. */
export function loadAuthSecret(): string {
	if (!existsSync(SECRET_FILE)) {
		mkdirSync(new URL(".", SECRET_FILE), { recursive: true });
		writeFileSync(SECRET_FILE, randomBytes(32).toString("hex"), { mode: 0o600 });
	}
	return readFileSync(SECRET_FILE, "utf8");
}
