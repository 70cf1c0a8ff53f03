import type { User } from "@crewlark/domain/users/user.schema";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../avatar.component";
import { useHasLargeText } from "../font-scale.hooks";
import { BrandBand } from "../screen/brand-band.component";
import { Text } from "../text.component";
import { useWindowLayout } from "../theme.hooks";
import { SPACING } from "../../model/metrics.model";
import { formatUserRole } from "../../model/user.model";

/** A `ScrollBody` header with the user's avatar, name and role. `children` are shown below the role. */
export function ProfileBand({ user, children }: { user: User; children?: ReactNode }) {
	const { isShort } = useWindowLayout();
	const hasLargeText = useHasLargeText();
	return (
		<BrandBand contentStyle={[styles.content, { paddingVertical: isShort ? SPACING.md : SPACING.xl }]}>
			{!hasLargeText && <Avatar name={user.name} size={isShort ? 48 : 64} />}
			<View style={styles.text}>
				<Text variant="title" color="onBrand">
					{user.name}
				</Text>
				<Text color="onBrandMuted">{formatUserRole(user)}</Text>
				{children}
			</View>
		</BrandBand>
	);
}

const styles = StyleSheet.create({
	content: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
	text: { flex: 1 },
});
