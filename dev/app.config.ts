import type { ExpoConfig } from "expo/config";
import appJson from "../mobile/app.json" with { type: "json" };

/** The production configuration plus the browser. Native builds come from mobile/, so its images and plugins are omitted. */
const { name, slug, scheme, version, ios, android } = appJson.expo;

export default {
	name,
	slug,
	scheme,
	version,
	ios,
	android: { package: android.package, versionCode: android.versionCode },
	platforms: ["ios", "android", "web"],
	web: { favicon: "../mobile/src/assets/icon.png" },
} satisfies ExpoConfig;
