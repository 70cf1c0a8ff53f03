import { toLocalDate } from "@crewlark/domain/time/local-time";
import { formatDate, formatDateTimeWithZone, formatTime, formatTimeWithZone } from "@crewlark/domain/time/time-format";
import { isLegDelayed, type LegDelay } from "@crewlark/domain/trips/quick-entry";
import type { ResolvedLeg } from "@crewlark/domain/trips/resolve-legs";
import { StyleSheet, View } from "react-native";
import { CardGroup } from "../../../../components/card.component";
import { Icon } from "../../../../components/icon.component";
import { Text } from "../../../../components/text.component";
import { SPACING } from "../../../../model/metrics.model";

/** The legs that `delay` moves, with their new and their former times. */
export function DelayPreview({ legs, delay }: { legs: ResolvedLeg[]; delay: LegDelay }) {
	const { delayMs } = delay;
	return (
		<CardGroup caption={delayMs === 0 ? "Current times" : "New times"}>
			{legs
				.filter((_leg, index) => isLegDelayed(index, delay))
				.map((leg) => (
					<View key={leg.seq} style={styles.leg}>
						<EndpointTime
							verb="Departs"
							code={leg.origin}
							instant={leg.departAt}
							timeZone={leg.originTz}
							delayMs={delayMs}
						/>
						<Icon name="airplane" size={14} color="textMuted" />
						<EndpointTime
							verb="Arrives"
							code={leg.destination}
							instant={leg.arriveAt}
							timeZone={leg.destinationTz}
							delayMs={delayMs}
						/>
					</View>
				))}
		</CardGroup>
	);
}

interface EndpointTimeProps {
	verb: "Departs" | "Arrives";
	code: string;
	instant: string;
	timeZone: string;
	delayMs: number;
}

function EndpointTime({ verb, code, instant, timeZone, delayMs }: EndpointTimeProps) {
	const delayedInstant = Date.parse(instant) + delayMs;
	return (
		<View
			accessible
			role="group"
			aria-label={`${verb} ${code} ${formatDateTimeWithZone(delayedInstant, timeZone)}`}
			style={styles.endpoint}
		>
			<Text
				variant="secondary"
				color="textMuted"
			>{`${code} · ${formatDate(toLocalDate(delayedInstant, timeZone))}`}</Text>
			<View style={styles.times}>
				<Text weight="bold">{formatTimeWithZone(delayedInstant, timeZone)}</Text>
				{delayMs !== 0 && (
					<Text variant="secondary" color="textMuted" style={styles.formerTime}>
						{formatTime(instant, timeZone)}
					</Text>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	leg: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
	endpoint: { flex: 1 },
	times: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
	formerTime: { textDecorationLine: "line-through" },
});
