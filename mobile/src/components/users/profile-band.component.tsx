import type { User } from "@crewlark/domain/users/user.schema";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "../avatar.component";
import { Text } from "../text.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";
import { MAX_CONTENT_WIDTH, SPACING } from "../../model/metrics.model";
import { formatUserRole } from "../../model/user.model";

/** A `ScrollBody` header with the user's avatar, name and role. `children` are shown below the role. */
export function ProfileBand({ user, children }: { user: User; children?: ReactNode }) {
	const styles = useStyles();
	const { gutter, isShort } = useWindowLayout();
	return (
		<View style={styles.band}>
			<View style={[styles.content, { paddingHorizontal: gutter, paddingVertical: isShort ? SPACING.md : SPACING.xl }]}>
				<Avatar name={user.name} size={isShort ? 48 : 64} />
				<View style={styles.text}>
					<Text variant="title" color="onBrand">
						{user.name}
					</Text>
					<Text color="onBrandMuted">{formatUserRole(user)}</Text>
					{children}
				</View>
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	band: { backgroundColor: colors.brandPanel },
	content: {
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.lg,
	},
	text: { flex: 1 },
}));
