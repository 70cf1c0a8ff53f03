import type { User } from "@crewlark/domain/users/user.schema";
import { StyleSheet, View } from "react-native";
import { ToneBadge } from "../../../../components/tone-badge.component";
import { SPACING } from "../../../../model/metrics.model";
import { listUserFlags } from "../../../../model/user.model";

const BADGES = {
	deletionRequested: { label: "Deletion requested", icon: "trash", tone: "warning" },
	inactive: { label: "Inactive", icon: "remove-circle", tone: "neutral" },
	neverSignedIn: { label: "Never signed in", icon: "mail", tone: "info" },
} as const;

export function UserBadges({ user }: { user: User }) {
	const badges = listUserFlags(user).map((flag) => BADGES[flag]);
	if (badges.length === 0) return null;
	return (
		<View style={styles.badges}>
			{badges.map((badge) => (
				<ToneBadge key={badge.label} {...badge} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs + 2 },
});
