import { formatSeat } from "@crewlark/domain/trips/crew-fill";
import { CREW_TYPES } from "@crewlark/domain/users/user.schema";
import { type LegValues, toZonedLegInput } from "./leg-values.model";
import type { TripFormValues } from "./trip-form.model";

export interface MergeResult {
	values: TripFormValues;
	/** User-facing names of the fields that both sides changed differently. `values` has the local side of each. */
	conflicts: string[];
}

/** A three-way merge: applies the edits that `local` made to `base` on top of `remote`. */
export function mergeTripForms(base: TripFormValues, local: TripFormValues, remote: TripFormValues): MergeResult {
	const conflicts: string[] = [];

	/** Returns the side that supplies the field `name`, which `selectValue` reads. */
	function chooseSide(name: string, selectValue: (values: TripFormValues) => unknown): TripFormValues {
		const [baseJson, localJson, remoteJson] = [base, local, remote].map((values) =>
			JSON.stringify(selectValue(values)),
		);
		if (localJson === baseJson || localJson === remoteJson) return remote;
		if (remoteJson !== baseJson) conflicts.push(name);
		return local;
	}

	function mergeLegs(): LegValues[] {
		if (!hasSameLegIds(base, local) || !hasSameLegIds(base, remote)) {
			return chooseSide("the legs", ({ legs }) => legs.map(toZonedLegInput)).legs;
		}
		return base.legs.flatMap(({ id }, index) => {
			const selectLeg = ({ legs }: TripFormValues) => legs.filter((leg) => leg.id === id);
			return selectLeg(chooseSide(`leg ${index + 1}`, (values) => selectLeg(values).map(toZonedLegInput)));
		});
	}

	const values = {
		code: chooseSide("the trip code", ({ code }) => code).code,
		aircraft: chooseSide("the aircraft", ({ aircraft }) => aircraft.registration).aircraft,
		legs: mergeLegs(),
		seats: { ...remote.seats },
		notes: chooseSide("the notes", ({ notes }) => notes.trim()).notes,
	};
	for (const crewType of CREW_TYPES) {
		values.seats[crewType] = chooseSide(`the ${formatSeat(crewType)}s`, ({ seats }) => seats[crewType]).seats[crewType];
	}
	return { values, conflicts };
}

function hasSameLegIds(first: TripFormValues, second: TripFormValues): boolean {
	return first.legs.length === second.legs.length && first.legs.every(({ id }, index) => id === second.legs[index]?.id);
}
