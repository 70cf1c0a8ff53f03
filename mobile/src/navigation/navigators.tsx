import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Pane } from "../components/screen/pane.component";
import { CrashBoundary } from "../components/states/crash-boundary.component";
import { useWindowLayout } from "../components/theme.hooks";
import type { StackParams, TabParams } from "../model/routes.model";
import { TabBar } from "./tab-bar.component";

export const Stack = createNativeStackNavigator<StackParams>();
export const Tab = createBottomTabNavigator<TabParams>();

export function StackNavigator({ children }: { children: ReactNode }) {
	return (
		<Stack.Navigator
			screenOptions={{ headerShown: false }}
			screenLayout={({ route, navigation, children: screen }) => (
				<CrashBoundary onGoBack={route.name === "Home" ? undefined : () => navigation.goBack()}>{screen}</CrashBoundary>
			)}
		>
			{children}
		</Stack.Navigator>
	);
}

export function TabNavigator({ children }: { children: ReactNode }) {
	const tabBarPosition: BottomTabNavigationOptions["tabBarPosition"] = useWindowLayout().hasRail ? "left" : "bottom";
	return (
		<Tab.Navigator
			tabBar={(props) => <TabBar {...props} />}
			screenOptions={{ headerShown: false, tabBarPosition }}
			screenLayout={({ children: screen }) => (
				<Pane innerEdges={[tabBarPosition]}>
					<CrashBoundary>{screen}</CrashBoundary>
				</Pane>
			)}
		>
			{children}
		</Tab.Navigator>
	);
}
