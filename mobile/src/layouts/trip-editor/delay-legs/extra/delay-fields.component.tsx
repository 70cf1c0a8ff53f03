import type { LegDelay } from "@crewlark/domain/trips/quick-entry";
import type { ResolvedLeg } from "@crewlark/domain/trips/resolve-legs";
import { StyleSheet, View } from "react-native";
import { CardGroup } from "../../../../components/card.component";
import { IconButton } from "../../../../components/icon-button.component";
import { Text } from "../../../../components/text.component";
import { SwitchRow } from "../../../../components/toggle-rows.component";
import { RouteText } from "../../../../components/trips/route-text.component";
import { SPACING } from "../../../../model/metrics.model";
import { DelayAmount } from "./delay-amount.component";
import { DelayPreview } from "./delay-preview.component";

interface DelayFieldsProps {
	legs: ResolvedLeg[];
	delay: LegDelay;
	onChange: (delay: LegDelay) => void;
}

/** The leg, the amount and a preview of the new times. */
export function DelayFields({ legs, delay, onChange }: DelayFieldsProps) {
	const { legIndex } = delay;
	const leg = legs[legIndex];
	const laterLegCount = legs.length - legIndex - 1;
	return (
		<>
			{leg && legs.length > 1 && (
				<CardGroup>
					<View style={styles.legSelector}>
						<IconButton
							icon="chevron-back"
							label="Previous leg"
							disabled={legIndex === 0}
							onPress={() => onChange({ ...delay, legIndex: legIndex - 1 })}
						/>
						<View accessible aria-live="polite" style={styles.legName}>
							<RouteText route={[leg.origin, leg.destination]} variant="input" />
							<Text variant="secondary" color="textMuted" align="center">{`Leg ${leg.seq} of ${legs.length}`}</Text>
						</View>
						<IconButton
							icon="chevron-forward"
							label="Next leg"
							disabled={laterLegCount === 0}
							onPress={() => onChange({ ...delay, legIndex: legIndex + 1 })}
						/>
					</View>
					{laterLegCount > 0 && (
						<SwitchRow
							title={laterLegCount === 1 ? "Also move the next leg" : `Also move the next ${laterLegCount} legs`}
							checked={delay.includeLaterLegs}
							onChange={(includeLaterLegs) => onChange({ ...delay, includeLaterLegs })}
						/>
					)}
				</CardGroup>
			)}
			<DelayAmount delayMs={delay.delayMs} onChange={(delayMs) => onChange({ ...delay, delayMs })} />
			<DelayPreview legs={legs} delay={delay} />
		</>
	);
}

const styles = StyleSheet.create({
	legSelector: { flexDirection: "row", alignItems: "center", padding: SPACING.xs },
	legName: { flex: 1, alignItems: "center" },
});
