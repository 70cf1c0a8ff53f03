import { View } from "react-native";
import { Button } from "../../../components/button.component";
import { Icon } from "../../../components/icon.component";
import { Text } from "../../../components/text.component";
import { createThemedStyles } from "../../../components/theme.hooks";
import { showErrorToast } from "../../../components/toast.component";
import { RADIUS, SPACING } from "../../../model/metrics.model";
import { listPushProblems, type PushProblem } from "../../../model/push-state.model";
import {
	useIsGatewayConfigured,
	usePushState,
	useRequestPushPermission,
} from "../../../store/notifications/push-state.hooks";
import { useServices } from "../../../store/session/session.hooks";

/** Says why pushes cannot alert the user on this device. Renders nothing when they can. */
export function PushStatusCard() {
	const problems = listPushProblems({ ...usePushState(), isGatewayConfigured: useIsGatewayConfigured() });
	return problems.map((problem) => <ProblemCard key={problem.title} {...problem} />);
}

function ProblemCard({ title, description, action }: PushProblem) {
	const styles = useStyles();
	const { device } = useServices();
	const requestPermission = useRequestPushPermission();
	const color = action ? "warning" : "primary";
	return (
		<View style={[styles.card, action && styles.actionable]}>
			<Icon name={action ? "notifications-off-outline" : "information-circle-outline"} size={22} color={color} />
			<View style={styles.body}>
				<Text weight="semibold" color={color}>
					{title}
				</Text>
				<Text variant="secondary">{description}</Text>
				{action === "open_settings" && (
					<Button
						size="small"
						label="Open system settings"
						style={styles.button}
						onPress={() => void device.openSystemSettings().catch(showErrorToast)}
					/>
				)}
				{action === "request_permission" && (
					<Button
						size="small"
						label="Turn on notifications"
						style={styles.button}
						loading={requestPermission.isPending}
						onPress={() => requestPermission.mutate(undefined, { onError: showErrorToast })}
					/>
				)}
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	card: {
		flexDirection: "row",
		alignItems: "flex-start",
		gap: SPACING.md,
		padding: SPACING.lg,
		borderRadius: RADIUS.card,
		backgroundColor: colors.primarySoft,
	},
	actionable: { backgroundColor: colors.warningSoft },
	body: { flex: 1, gap: 2 },
	button: { alignSelf: "flex-start", marginTop: 10, paddingHorizontal: SPACING.lg },
}));
