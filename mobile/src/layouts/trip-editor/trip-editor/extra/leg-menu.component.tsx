import { formatZoneCity } from "@crewlark/domain/time/time-format";
import { MAX_LEG_COUNT } from "@crewlark/domain/trips/trip-input.schema";
import { ActionSheet, type SheetAction } from "../../../../components/sheets/action-sheet.component";
import { LEG_SIDES, type LegSide, type LegValues, resolveLegValues } from "../../../../model/leg-values.model";

interface LegMenuProps {
	legs: LegValues[];
	leg: LegValues;
	legIndex: number;
	onDelay: () => void;
	onEditTimeZone: (side: LegSide) => void;
	onInsert: () => void;
	onRemove: () => void;
	onClose: () => void;
}

export function LegMenu({ legs, leg, legIndex, onDelay, onEditTimeZone, onInsert, onRemove, onClose }: LegMenuProps) {
	const { departure, arrival } = leg;
	const canDelay = resolveLegValues(legs) !== null;
	const actions: SheetAction[] = [
		{
			title: "Delay",
			description: canDelay ? "This leg, or this and the later ones" : "Needs valid airports and times on every leg",
			icon: "time-outline",
			disabled: !canDelay,
			onPress: onDelay,
		},
	];
	for (const side of departure.code === arrival.code ? LEG_SIDES.slice(0, 1) : LEG_SIDES) {
		const { code, timeZone } = leg[side];
		if (code === "") continue;
		actions.push({
			title: `Time zone of ${code}`,
			description: formatZoneCity(timeZone) || "Not chosen",
			icon: "globe-outline",
			onPress: () => onEditTimeZone(side),
		});
	}
	if (legs.length < MAX_LEG_COUNT) {
		actions.push({ title: "Insert a leg before", icon: "add-circle-outline", onPress: onInsert });
	}
	if (legs.length > 1) {
		actions.push({ title: "Remove leg", icon: "trash-outline", destructive: true, onPress: onRemove });
	}

	return (
		<ActionSheet
			title={`Leg ${legIndex + 1}`}
			subtitle={departure.code && arrival.code ? `${departure.code} → ${arrival.code}` : undefined}
			actions={actions.map((action) => ({ ...action, isAvailableOffline: true }))}
			onClose={onClose}
		/>
	);
}
