import { Divider } from "@ui-kitten/components";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../../components/text.component";
import { SPACING } from "../../../../model/metrics.model";

export function MessageDivider({ label }: { label: string }) {
	return (
		<View style={styles.row}>
			<Divider style={styles.line} />
			<Text variant="tag" weight="semibold" color="textMuted" align="center" style={styles.label}>
				{label}
			</Text>
			<Divider style={styles.line} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingTop: SPACING.xs,
		paddingBottom: SPACING.md,
	},
	line: { flex: 1 },
	label: { flexShrink: 1 },
});
