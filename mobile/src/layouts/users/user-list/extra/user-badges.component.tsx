import type { User } from "@crewlark/domain/users/user.schema";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../../components/badge.component";
import { useColors } from "../../../../components/theme.hooks";
import { SPACING } from "../../../../model/metrics.model";
import { listUserFlags } from "../../../../model/user.model";

const BADGES = {
	deletionRequested: { label: "Deletion requested", icon: "trash", text: "warning", tint: "warningSoft" },
	inactive: { label: "Inactive", icon: "remove-circle", text: "textMuted", tint: "surfaceAlt" },
	neverSignedIn: { label: "Never signed in", icon: "mail", text: "primary", tint: "primarySoft" },
} as const;

export function UserBadges({ user }: { user: User }) {
	const colors = useColors();
	const badges = listUserFlags(user).map((flag) => BADGES[flag]);
	if (badges.length === 0) return null;
	return (
		<View style={styles.badges}>
			{badges.map(({ label, icon, text, tint }) => (
				<Badge key={label} label={label} icon={icon} colors={{ text: colors[text], tint: colors[tint] }} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs + 2 },
});
