import which from "which";

const EXECUTABLE_CANDIDATES = [
	// The headless shell has no browser UI, so it opens each context much faster.
	"chromium-headless-shell",
	"chromium",
	"chromium-browser",
	"google-chrome",
	"/Applications/Chromium.app/Contents/MacOS/Chromium",
	"/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** Launch options for the installed Chromium: `CHROMIUM_PATH`, or the first candidate that exists. */
export function getChromiumLaunchOptions() {
	const executablePath =
		process.env.CHROMIUM_PATH ?? EXECUTABLE_CANDIDATES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath) throw new Error("Chromium was not found on PATH. Install it or set CHROMIUM_PATH.");
	return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
