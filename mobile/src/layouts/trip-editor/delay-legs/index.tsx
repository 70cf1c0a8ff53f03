import { type LegDelay, shiftLegs } from "@crewlark/domain/trips/quick-entry";
import { toLegInput } from "@crewlark/domain/trips/resolve-legs";
import { checkEdit } from "@crewlark/domain/trips/trip-actions";
import type { Trip } from "@crewlark/domain/trips/trip.schema";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "../../../components/banner.component";
import { Button } from "../../../components/button.component";
import { createSheet } from "../../../components/sheets/sheet-host.component";
import { Sheet } from "../../../components/sheets/sheet.component";
import { findFirstDelayableLegIndex, findLegOrderError } from "../../../model/leg-delay.model";
import { RADIUS } from "../../../model/metrics.model";
import { toTripInput, type TripSubmission } from "../../../model/trip-input.model";
import { useClock } from "../../../store/clock.hooks";
import { useIsOffline } from "../../../store/session/session.hooks";
import { hasConcurrentEdit, useSaveTrip } from "../../../store/trip-editor/save-trip.hooks";
import { OverlapWarning } from "../overlap-warning.component";
import { useSaveConfirmation } from "../save-confirmation.hooks";
import { SaveStatus } from "../save-status.component";
import { StaleTripNotice } from "../stale-trip-notice.component";
import { DelayFields } from "./extra/delay-fields.component";

/** Delays legs of `trip` and saves it. */
export const DelayLegsSheet = createSheet(function DelayLegsSheet({
	trip,
	onClose,
}: {
	trip: Trip;
	onClose: () => void;
}) {
	const { now } = useClock();
	const isOffline = useIsOffline();
	// A delay is relative, so it applies only to the version that the admin saw when choosing it.
	const [baseTrip, setBaseTrip] = useState(trip);
	const initialDelay: LegDelay = {
		legIndex: findFirstDelayableLegIndex(trip, now),
		delayMs: 0,
		includeLaterLegs: true,
	};
	const [delay, setDelay] = useState(initialDelay);
	const saveCommand = useSaveTrip(trip.id, baseTrip.version);
	const { requestSave, confirmationSheet } = useSaveConfirmation(trip, saveTrip);

	const delayedLegs = shiftLegs(baseTrip.legs, delay);
	const closedMessage = checkEdit(trip, now)?.message;
	const refusalMessage = closedMessage ?? findLegOrderError(delayedLegs);
	const isStale = !closedMessage && hasConcurrentEdit(baseTrip, trip, saveCommand);

	function saveTrip(submission: TripSubmission) {
		saveCommand.mutate(submission, { onSuccess: onClose });
	}

	function reloadTrip() {
		setBaseTrip(trip);
		setDelay(initialDelay);
		saveCommand.reset();
	}

	return (
		<Sheet
			title={`Delay ${trip.code}`}
			subtitle={trip.status === "draft" ? undefined : "Its crew will be told of the new times"}
			onClose={onClose}
			footer={
				<>
					{isStale && (
						<StaleTripNotice baseTrip={baseTrip} latestTrip={trip} onReload={reloadTrip} style={styles.notice} />
					)}
					{refusalMessage !== null && <Banner tone="error" message={refusalMessage} />}
					<SaveStatus error={saveCommand.error} isStale={isStale} />
					<Button
						label="Save new times"
						loading={saveCommand.isPending}
						disabled={isOffline || delay.delayMs === 0 || refusalMessage !== null}
						onPress={() => requestSave({ ...toTripInput(baseTrip), legs: delayedLegs.map(toLegInput) })}
					/>
				</>
			}
		>
			<DelayFields key={baseTrip.version} legs={baseTrip.legs} delay={delay} onChange={setDelay} />
			{confirmationSheet}
			<OverlapWarning command={saveCommand} onOverride={saveTrip} />
		</Sheet>
	);
});

const styles = StyleSheet.create({ notice: { borderRadius: RADIUS.field } });
