import { Badge } from "./badge.component";
import type { IconName } from "./icon.component";
import { useColors } from "./theme.hooks";

const TONES = {
	neutral: { text: "textMuted", tint: "surfaceAlt" },
	info: { text: "primary", tint: "primarySoft" },
	success: { text: "success", tint: "successSoft" },
	warning: { text: "warning", tint: "warningSoft" },
	error: { text: "danger", tint: "dangerSoft" },
} as const;

/** A `Badge` for a state that is not a trip status or an assignment state. */
export function ToneBadge({ label, icon, tone }: { label: string; icon: IconName; tone: keyof typeof TONES }) {
	const colors = useColors();
	const { text, tint } = TONES[tone];
	return <Badge label={label} icon={icon} colors={{ text: colors[text], tint: colors[tint] }} />;
}
