import { fileURLToPath } from "node:url";

/** `src/` and `dist/` are both siblings of `migrations/`, so this path is valid before and after bundling. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
