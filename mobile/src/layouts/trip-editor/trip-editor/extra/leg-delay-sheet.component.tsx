import { type LegDelay, shiftLegs } from "@crewlark/domain/trips/quick-entry";
import type { ResolvedLeg } from "@crewlark/domain/trips/resolve-legs";
import { useState } from "react";
import { Banner } from "../../../../components/banner.component";
import { Button } from "../../../../components/button.component";
import { createSheet } from "../../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../../components/sheets/sheet.component";
import { findLegOrderError } from "../../../../model/leg-delay.model";
import { DelayFields } from "../../delay-legs/extra/delay-fields.component";

interface LegDelaySheetProps {
	legs: ResolvedLeg[];
	legIndex: number;
	onApply: (delay: LegDelay) => void;
	onClose: () => void;
}

/** Chooses a delay for the legs in the form. It saves nothing. */
export const LegDelaySheet = createSheet(function LegDelaySheet({
	legs,
	legIndex,
	onApply,
	onClose,
}: LegDelaySheetProps) {
	const [delay, setDelay] = useState<LegDelay>({ legIndex, delayMs: 0, includeLaterLegs: true });
	const orderError = findLegOrderError(shiftLegs(legs, delay));
	return (
		<Sheet
			title="Delay"
			onClose={onClose}
			footer={
				<>
					{orderError !== null && <Banner tone="warning" message={orderError} />}
					<Button label="Use new times" disabled={delay.delayMs === 0} onPress={() => onApply(delay)} />
				</>
			}
		>
			<DelayFields legs={legs} delay={delay} onChange={setDelay} />
		</Sheet>
	);
});
