import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { Avatar } from "../components/avatar.component";
import { BrandMark } from "../components/brand/brand-mark.component";
import { CountBadge } from "../components/count-badge.component";
import { Icon } from "../components/icon.component";
import { Text } from "../components/text.component";
import { createThemedStyles, useWindowLayout } from "../components/theme.hooks";
import { Touchable } from "../components/touchable.component";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "../model/metrics.model";
import type { TabParams } from "../model/routes.model";
import { useProfile } from "../store/session/session.hooks";

const RAIL_WIDTH = 92;

const TABS = {
	Trips: { label: "Trips", icon: "airplane" },
	MyTrips: { label: "My Trips", icon: "airplane" },
	Calendar: { label: "Calendar", icon: "calendar" },
	Messages: { label: "Messages", icon: "chatbubbles" },
	Users: { label: "Users", icon: "people" },
	Console: { label: "Console", icon: "terminal" },
	Settings: { label: "Settings", icon: "settings" },
} as const;

/** A bottom bar, or a left rail in a wide window. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
	const styles = useStyles();
	const { hasRail } = useWindowLayout();
	const profile = useProfile();

	const items = state.routes.map((route, index) => (
		<TabItem
			key={route.key}
			name={route.name as keyof TabParams}
			isSelected={index === state.index}
			badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
			onPress={() => navigation.navigate(route.name)}
		/>
	));

	if (!hasRail) {
		return (
			<View
				role="tablist"
				style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
			>
				{items}
			</View>
		);
	}
	return (
		<View
			style={[
				styles.rail,
				{ paddingTop: insets.top + SPACING.xs, paddingBottom: insets.bottom + SPACING.lg, paddingLeft: insets.left },
			]}
		>
			<BrandMark size={48} />
			<View role="tablist" style={styles.railItems}>
				{items}
			</View>
			<Touchable
				aria-label={`Your account, ${profile.name}`}
				hitSlop={SPACING.xs}
				onPress={() => navigation.navigate("Settings")}
			>
				<Avatar name={profile.name} />
			</Touchable>
		</View>
	);
}

interface TabItemProps {
	name: keyof TabParams;
	isSelected: boolean;
	badgeCount: number;
	onPress: () => void;
}

function TabItem({ name, isSelected, badgeCount, onPress }: TabItemProps) {
	const styles = useStyles();
	const { hasRail, isShort } = useWindowLayout();
	const { label, icon } = TABS[name];
	const color = isSelected ? "primary" : "textMuted";
	return (
		<Touchable
			role="tab"
			aria-selected={isSelected}
			aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
			onPress={onPress}
			style={[styles.item, !hasRail && styles.barItem, isShort && styles.shortItem]}
		>
			<View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
				<Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
				{badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
			</View>
			<Text
				variant="tag"
				weight={isSelected ? "bold" : "semibold"}
				color={color}
				maxFontSizeMultiplier={1.2}
				numberOfLines={1}
			>
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	bar: {
		flexDirection: "row",
		justifyContent: "center",
		backgroundColor: colors.surface,
		borderTopWidth: 1,
		borderTopColor: colors.divider,
	},
	rail: {
		alignItems: "center",
		backgroundColor: colors.surface,
		borderRightWidth: 1,
		borderRightColor: colors.divider,
	},
	railItems: { flex: 1, width: RAIL_WIDTH, gap: SPACING.sm, paddingTop: SPACING.lg },
	item: { minHeight: TOUCH_TARGET_SIZE, alignItems: "center", justifyContent: "center", gap: 2, paddingVertical: 6 },
	barItem: { flex: 1, maxWidth: 160 },
	shortItem: { flexDirection: "row", gap: SPACING.sm },
	indicator: {
		width: 56,
		height: 32,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
		backgroundColor: colors.surface,
	},
	selectedIndicator: { backgroundColor: colors.primarySoft },
	badge: { position: "absolute", top: -4, left: 34 },
}));
