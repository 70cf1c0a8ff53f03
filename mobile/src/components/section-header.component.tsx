import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../model/metrics.model";
import { CountBadge } from "./count-badge.component";
import { Text } from "./text.component";

export function SectionHeader({ title, count, trailing }: { title: string; count?: number; trailing?: ReactNode }) {
	return (
		<View style={styles.header}>
			<Text role="heading" variant="heading">
				{title}
			</Text>
			{count !== undefined && <CountBadge count={count} tone="neutral" />}
			<View style={styles.trailing}>{trailing}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
	trailing: { marginLeft: "auto" },
});
