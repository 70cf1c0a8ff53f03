import { formatZoneCity } from "@crewlark/domain/time/time-format";
import { usePlatformComponents } from "../../../../components/platform-components";
import { TimeZoneSheet } from "../../../../components/sheets/time-zone-sheet.component";
import {
	applyDelay,
	insertLeg,
	removeLeg,
	setAirport,
	setAirportTimeZone,
	setLocalTime,
} from "../../../../model/leg-edits.model";
import {
	type AirportValues,
	type EndpointPosition,
	getPickerTime,
	type LegValues,
	resolveLegValues,
} from "../../../../model/leg-values.model";
import { useClock } from "../../../../store/clock.hooks";
import { AirportSheet } from "./airport-sheet.component";
import { LegDelaySheet } from "./leg-delay-sheet.component";
import { LegMenu } from "./leg-menu.component";

export type LegSheetState =
	{ kind: "menu" | "delay"; legIndex: number } | ({ kind: "airport" | "timeZone" | "time" } & EndpointPosition);

interface LegSheetProps {
	sheet: LegSheetState;
	legs: LegValues[];
	frequentAirports: AirportValues[];
	onLegsChange: (legs: LegValues[]) => void;
	onSheetChange: (sheet: LegSheetState | null) => void;
}

/** The sheet or picker that `sheet` names. */
export function LegSheet({ sheet, legs, frequentAirports, onLegsChange, onSheetChange }: LegSheetProps) {
	const { DateTimePicker } = usePlatformComponents();
	const { today } = useClock();
	const { legIndex } = sheet;
	const leg = legs[legIndex];
	if (!leg) return null;

	const closeSheet = () => onSheetChange(null);

	function applyEdit(editedLegs: LegValues[]) {
		onLegsChange(editedLegs);
		onSheetChange(findNextSheet(sheet, editedLegs));
	}

	switch (sheet.kind) {
		case "airport":
			return (
				<AirportSheet
					key={sheet.side}
					title={sheet.side === "departure" ? "Where from?" : "Where to?"}
					subtitle={
						sheet.side === "arrival" && leg.departure.code
							? `Leg ${legIndex + 1}, from ${leg.departure.code}`
							: `Leg ${legIndex + 1}`
					}
					value={leg[sheet.side]}
					suggestions={frequentAirports}
					onSelect={(airport) => applyEdit(setAirport(legs, sheet, airport))}
					onEditTimeZone={() => onSheetChange({ ...sheet, kind: "timeZone" })}
					onClose={closeSheet}
				/>
			);
		case "timeZone": {
			const { code, timeZone } = leg[sheet.side];
			return (
				<TimeZoneSheet
					title={`Time zone of ${code}`}
					subtitle="For every leg that stops there"
					value={timeZone}
					onSelect={(chosenTimeZone) => applyEdit(setAirportTimeZone(legs, code, chosenTimeZone))}
					onClose={closeSheet}
				/>
			);
		}
		case "time": {
			const { code, timeZone } = leg[sheet.side];
			const verb = sheet.side === "departure" ? "Departs" : "Arrives";
			return (
				<DateTimePicker
					mode="datetime"
					title={timeZone ? `${verb} ${code}, ${formatZoneCity(timeZone)} time` : `${verb}, airport local time`}
					value={getPickerTime(legs, sheet, today)}
					onConfirm={(localTime) => applyEdit(setLocalTime(legs, sheet, localTime))}
					onCancel={closeSheet}
				/>
			);
		}
		case "delay":
			return (
				<LegDelaySheet
					legs={resolveLegValues(legs) ?? []}
					legIndex={legIndex}
					onApply={(delay) => applyEdit(applyDelay(legs, delay))}
					onClose={closeSheet}
				/>
			);
		case "menu":
			return (
				<LegMenu
					legs={legs}
					leg={leg}
					legIndex={legIndex}
					onDelay={() => onSheetChange({ kind: "delay", legIndex })}
					onEditTimeZone={(side) => onSheetChange({ kind: "timeZone", legIndex, side })}
					onInsert={() => applyEdit(insertLeg(legs, legIndex))}
					onRemove={() => applyEdit(removeLeg(legs, legIndex))}
					onClose={closeSheet}
				/>
			);
	}
}

/** After an airport is chosen, asks for its time zone if it has none, and then for a blank destination. */
function findNextSheet(sheet: LegSheetState, legs: LegValues[]): LegSheetState | null {
	const leg = legs[sheet.legIndex];
	if (!leg || (sheet.kind !== "airport" && sheet.kind !== "timeZone")) return null;
	if (leg[sheet.side].timeZone === "") return { ...sheet, kind: "timeZone" };
	return leg.arrival.code === "" ? { ...sheet, kind: "airport", side: "arrival" } : null;
}
