import { formatTestPushResult } from "@crewlark/domain/notifications/delivery-wording";
import type { TestPushResult } from "@crewlark/domain/notifications/delivery.schema";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner.component";
import { Button, type ButtonProps } from "../../../components/button.component";
import { CommandStatus } from "../../../components/states/command-status.component";
import { SPACING } from "../../../model/metrics.model";
import { useSendTestPush } from "../../../store/notifications/push-state.hooks";
import { useIsOffline } from "../../../store/session/session.hooks";

/** Sends the user a test notice and reports the route that it took. */
export function TestPushButton({ label, appearance = "outline" }: Pick<ButtonProps, "label" | "appearance">) {
	const isOffline = useIsOffline();
	const { mutate: sendTestPush, data: result, error, isPending } = useSendTestPush();
	return (
		<View style={styles.container}>
			<CommandStatus error={error} />
			{result && !isOffline && <Banner tone={getResultTone(result)} message={formatTestPushResult(result)} />}
			<Button
				appearance={appearance}
				icon="paper-plane-outline"
				label={label}
				loading={isPending}
				disabled={isOffline}
				onPress={sendTestPush}
			/>
		</View>
	);
}

function getResultTone({ route, outcome }: TestPushResult) {
	if (outcome !== "sent") return "warning";
	return route === "push" ? "success" : "info";
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
