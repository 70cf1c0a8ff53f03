import { getTimeZoneDataVersion } from "@crewlark/domain/time/local-time";
import { useStore } from "zustand";
import { Banner } from "../../../components/banner.component";
import { CardGroup } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { ScrollBody } from "../../../components/screen/scroll-body.component";
import { ToneBadge } from "../../../components/tone-badge.component";
import { describeZoneDataMismatch, formatClockOffset } from "../../../model/console.model";
import { formatPermission, formatRegistration } from "../../../model/push-state.model";
import { useServerInfo } from "../../../store/console/console.hooks";
import { getErrorMessage } from "../../../store/error-message";
import { usePushState } from "../../../store/notifications/push-state.hooks";
import { useIsOffline, useServices, useSession } from "../../../store/session/session.hooks";
import { PushStatusCard } from "../../notifications/push-status";
import { TestPushButton } from "../../notifications/test-push";

const CONNECTION_BADGES = {
	connected: { label: "Connected", icon: "checkmark-circle", tone: "success" },
	connecting: { label: "Connecting", icon: "sync", tone: "warning" },
	waiting: { label: "Waiting to retry", icon: "time", tone: "warning" },
	stopped: { label: "Stopped", icon: "remove-circle", tone: "neutral" },
} as const;

export function ConsoleStatusLayout() {
	const { device } = useServices();
	const isOffline = useIsOffline();
	const { realtime, connectivity } = useSession();
	const connectionStatus = useStore(realtime.status);
	const clockOffsetMs = useStore(connectivity, (state) => state.clockOffsetMs);
	const { permission, registration } = usePushState();
	const { data: serverInfo, error, refetch } = useServerInfo();
	const missingValue = error ? "Unknown" : "Loading…";
	const zoneDataWarning =
		serverInfo && describeZoneDataMismatch(getTimeZoneDataVersion(), serverInfo.timeZoneDataVersion);
	const gatewayState = serverInfo && (serverInfo.pushGatewayConfigured ? "Configured" : "Not configured");

	return (
		<ScrollBody onRefresh={refetch}>
			{error !== null && !isOffline && (
				<Banner
					tone="error"
					message={getErrorMessage(error)}
					action={{ label: "Retry", onPress: () => void refetch() }}
				/>
			)}
			{zoneDataWarning ? <Banner tone="warning" message={zoneDataWarning} /> : null}
			<CardGroup caption="Connection">
				<ListRow title="Live updates" trailing={<ToneBadge {...CONNECTION_BADGES[connectionStatus]} />} />
				<ListRow title="Device clock" value={formatClockOffset(clockOffsetMs)} />
			</CardGroup>
			<CardGroup caption="Push">
				<ListRow title="Permission" value={formatPermission(permission)} />
				<ListRow title="Push token" value={formatRegistration(registration)} />
				<ListRow title="Gateway" value={gatewayState ?? missingValue} />
			</CardGroup>
			<PushStatusCard />
			<TestPushButton label="Send test push" appearance="filled" />
			<CardGroup caption="Versions">
				<ListRow title="App build" value={device.appVersion} />
				<ListRow title="Server" value={serverInfo?.version ?? missingValue} />
				<ListRow title="App zone data" value={getTimeZoneDataVersion()} />
				<ListRow title="Server zone data" value={serverInfo?.timeZoneDataVersion ?? missingValue} />
			</CardGroup>
		</ScrollBody>
	);
}
