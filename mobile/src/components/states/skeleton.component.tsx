import { View } from "react-native";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "../../model/metrics.model";
import { Card } from "../card.component";
import { createThemedStyles, useWindowLayout } from "../theme.hooks";

const ITEM_OPACITIES = [1, 0.8, 0.6, 0.4];

export function Skeleton({ appearance }: { appearance: "cards" | "rows" }) {
	const styles = useStyles();
	const { gutter } = useWindowLayout();
	return (
		<View accessible role="progressbar" aria-label="Loading" style={[styles.container, { paddingHorizontal: gutter }]}>
			{ITEM_OPACITIES.map((opacity) =>
				appearance === "cards" ? (
					<Card key={opacity} padded style={{ opacity }}>
						<View style={[styles.bar, styles.short]} />
						<View style={[styles.bar, styles.long]} />
						<View style={[styles.bar, styles.medium]} />
					</Card>
				) : (
					<View key={opacity} style={[styles.row, { opacity }]}>
						<View style={styles.circle} />
						<View style={styles.rowText}>
							<View style={[styles.bar, styles.medium]} />
							<View style={[styles.bar, styles.short]} />
						</View>
					</View>
				),
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: {
		flexShrink: 1,
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		gap: SPACING.md,
		paddingTop: SPACING.md,
		overflow: "hidden",
	},
	bar: { height: 16, borderRadius: RADIUS.tag, backgroundColor: colors.divider },
	short: { width: "28%" },
	medium: { width: "52%" },
	long: { width: "76%", height: 26 },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.xs },
	rowText: { flex: 1, gap: SPACING.sm },
	circle: { width: 40, height: 40, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
}));
