import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type TextVariant, TYPOGRAPHY } from "../../model/metrics.model";
import { Icon } from "../icon.component";
import { Text } from "../text.component";

const MAX_VISIBLE_AIRPORTS = 4;

/** Airport codes joined by arrows. A long route keeps its first two airports and its last, and counts the rest. */
export function RouteText({ route, variant = "title" }: { route: string[]; variant?: TextVariant }) {
	const labels =
		route.length > MAX_VISIBLE_AIRPORTS ? [...route.slice(0, 2), `+${route.length - 3}`, ...route.slice(-1)] : route;
	return (
		<View style={styles.route}>
			{labels.map((label, index) => (
				<Fragment key={index}>
					{index > 0 && <Icon name="arrow-forward" size={TYPOGRAPHY[variant].fontSize * 0.8} color="outline" />}
					<Text variant={variant} weight="bold" color={label.startsWith("+") ? "textMuted" : "text"}>
						{label}
					</Text>
				</Fragment>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	route: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.xs + 2 },
});
