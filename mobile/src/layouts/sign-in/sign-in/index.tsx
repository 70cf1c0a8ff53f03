import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BrandMark } from "../../../components/brand/brand-mark.component";
import { RouteArc } from "../../../components/brand/route-arc.component";
import { useHasLargeText } from "../../../components/font-scale.hooks";
import { Text } from "../../../components/text.component";
import { createThemedStyles, useWindowLayout } from "../../../components/theme.hooks";
import { SPACING } from "../../../model/metrics.model";

/** Keeps the submit button visible between the focused field and the keyboard. */
const KEYBOARD_OFFSET = 120;

export function SignInLayout({ children }: { children: ReactNode }) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const { hasTwoPanes, isShort } = useWindowLayout();
	const isTall = useWindowDimensions().height >= 800;
	const isSideBySide = hasTwoPanes || isShort;
	const hasTagline = !useHasLargeText() || isSideBySide;

	return (
		<View style={[styles.screen, { paddingTop: insets.top }]}>
			<StatusBar style="light" />
			<KeyboardAwareScrollView
				bounces={false}
				bottomOffset={KEYBOARD_OFFSET}
				keyboardShouldPersistTaps="handled"
				style={styles.scroll}
				contentContainerStyle={styles.grow}
			>
				<View style={[styles.grow, isSideBySide && styles.row]}>
					<View style={[styles.panel, isSideBySide && styles.half]}>
						<BrandMark size={isTall ? 128 : 96} onBrand />
						<Text variant="display" color="onBrand">
							Crewlark
						</Text>
						{hasTagline && (
							<>
								<Text color="onBrandMuted" align="center" style={styles.tagline}>
									The right crew for every trip
								</Text>
								<RouteArc width={280} height={isTall ? 52 : 36} />
							</>
						)}
					</View>
					<View
						style={[
							styles.formPane,
							isSideBySide && styles.half,
							{ paddingBottom: insets.bottom, paddingRight: insets.right },
						]}
					>
						<View style={styles.form}>{children}</View>
					</View>
				</View>
			</KeyboardAwareScrollView>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	screen: { flex: 1, backgroundColor: colors.brandPanel },
	scroll: { backgroundColor: colors.surface },
	grow: { flexGrow: 1 },
	row: { flexDirection: "row" },
	half: { width: "50%", justifyContent: "center" },
	panel: {
		alignItems: "center",
		paddingVertical: SPACING.xxl,
		paddingHorizontal: SPACING.lg,
		backgroundColor: colors.brandPanel,
	},
	tagline: { marginTop: SPACING.xs, marginBottom: SPACING.xxl },
	formPane: { alignItems: "center" },
	form: { width: "100%", maxWidth: 440, gap: SPACING.lg, padding: SPACING.xl },
}));
