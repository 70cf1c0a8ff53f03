import { formatDuration } from "@crewlark/domain/time/duration";
import { stripUtcOffset } from "@crewlark/domain/time/local-time";
import { formatDateRange } from "@crewlark/domain/time/time-format";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";
import { Banner } from "../../../../components/banner.component";
import { Chip } from "../../../../components/chip.component";
import { FieldError } from "../../../../components/fields/field-frame.component";
import { SelectField } from "../../../../components/fields/select-field.component";
import { IconButton } from "../../../../components/icon-button.component";
import { Text } from "../../../../components/text.component";
import {
	computeLegDurationMs,
	type EndpointPosition,
	type EndpointValues,
	formatLocalZoneCode,
	getLocalDate,
	LEG_SIDES,
	type LegValues,
	listOccurrences,
} from "../../../../model/leg-values.model";
import { SPACING } from "../../../../model/metrics.model";
import { formatPickerValue } from "../../../../model/picker-value.model";
import { FieldRow } from "../../field-row.component";
import type { LegSheetState } from "./leg-sheet.component";

const AIRPORT_LABELS = { departure: "From", arrival: "To" };
const TIME_LABELS = { departure: "Departs", arrival: "Arrives" };

export type EndpointErrors = Record<"code" | "timeZone" | "localTime", string | undefined>;

interface LegFieldsProps {
	leg: LegValues;
	legIndex: number;
	departureErrors: EndpointErrors;
	arrivalErrors: EndpointErrors;
	/** Selects the zone code, standard or daylight-saving, of a time that is still blank. */
	expectedLocalTime: string;
	today: string;
	onOpenSheet: (sheet: LegSheetState) => void;
	onChooseLocalTime: (position: EndpointPosition, localTime: string) => void;
}

export const LegFields = memo(function LegFields({
	leg,
	legIndex,
	departureErrors,
	arrivalErrors,
	expectedLocalTime,
	today,
	onOpenSheet,
	onChooseLocalTime,
}: LegFieldsProps) {
	const title = `Leg ${legIndex + 1}`;
	const errors = { departure: departureErrors, arrival: arrivalErrors };
	return (
		<View role="group" aria-label={title} style={styles.leg}>
			<View style={styles.header}>
				<Text role="heading" variant="heading">
					{title}
				</Text>
				<Text variant="secondary" color="textMuted" align="right" style={styles.summary}>
					{summarizeLeg(leg, today)}
				</Text>
				<IconButton
					icon="ellipsis-vertical"
					label={`${title} options`}
					onPress={() => onOpenSheet({ kind: "menu", legIndex })}
				/>
			</View>

			<FieldRow>
				{LEG_SIDES.map((side) => (
					<SelectField
						key={side}
						label={AIRPORT_LABELS[side]}
						accessibleLabel={`${title} ${AIRPORT_LABELS[side]}`}
						placeholder="Airport"
						text={leg[side].code}
						detail={leg[side].name}
						error={Boolean(errors[side].code ?? errors[side].timeZone)}
						onPress={() => onOpenSheet({ kind: "airport", legIndex, side })}
					/>
				))}
			</FieldRow>
			<ErrorMessages messages={[departureErrors.code, arrivalErrors.code]} />
			{LEG_SIDES.map((side) => {
				const message = errors[side].timeZone;
				const action = { onPress: () => onOpenSheet({ kind: "timeZone", legIndex, side }) };
				return (
					message !== undefined && (
						<Banner key={side} tone="error" icon="globe-outline" message={message} action={action} />
					)
				);
			})}

			<FieldRow>
				{LEG_SIDES.map((side) => {
					const { localTime, timeZone } = leg[side];
					const zoneSuffix = timeZone && ` (${formatLocalZoneCode(localTime || expectedLocalTime, timeZone)})`;
					return (
						<SelectField
							key={side}
							label={TIME_LABELS[side] + zoneSuffix}
							accessibleLabel={`${title} ${TIME_LABELS[side]}${zoneSuffix}`}
							placeholder="Local time"
							text={localTime && formatPickerValue("datetime", stripUtcOffset(localTime))}
							icon="time-outline"
							error={errors[side].localTime !== undefined}
							hint={leg[side].isEstimated ? "Estimated" : undefined}
							onPress={() => onOpenSheet({ kind: "time", legIndex, side })}
						/>
					);
				})}
			</FieldRow>
			<ErrorMessages messages={[departureErrors.localTime, arrivalErrors.localTime]} />
			{LEG_SIDES.map((side) => (
				<OccurrenceChoice
					key={side}
					label={`Which ${side} time is meant?`}
					endpoint={leg[side]}
					onChoose={(localTime) => onChooseLocalTime({ legIndex, side }, localTime)}
				/>
			))}
		</View>
	);
}, arePropsEqual);

/** The form clones its values on each change, so legs and errors are compared by value. */
function arePropsEqual(previous: LegFieldsProps, next: LegFieldsProps): boolean {
	const listFlatObjects = ({ leg, departureErrors, arrivalErrors, ...otherProps }: LegFieldsProps): object[] => [
		leg.departure,
		leg.arrival,
		departureErrors,
		arrivalErrors,
		otherProps,
	];
	const nextObjects = listFlatObjects(next);
	return listFlatObjects(previous).every((object, index) => shallow(object, nextObjects[index]));
}

/** The messages of one row of fields, at full width and without repeats. */
function ErrorMessages({ messages }: { messages: (string | undefined)[] }) {
	return [...new Set(messages)].map(
		(message) => message !== undefined && <FieldError key={message} message={message} />,
	);
}

interface OccurrenceChoiceProps {
	label: string;
	endpoint: EndpointValues;
	onChoose: (localTime: string) => void;
}

/** Asks which occurrence is meant when a clock change repeats the wall time of `endpoint`. */
function OccurrenceChoice({ label, endpoint, onChoose }: OccurrenceChoiceProps) {
	const occurrences = listOccurrences(endpoint);
	if (occurrences.length === 0) return null;
	return (
		<View role="radiogroup" aria-label={label} style={styles.occurrences}>
			<Text variant="secondary" weight="semibold" style={styles.question}>
				{label}
			</Text>
			{occurrences.map(({ localTime, label: occurrenceLabel }) => (
				<Chip
					key={localTime}
					label={occurrenceLabel}
					selected={localTime === endpoint.localTime}
					onPress={() => onChoose(localTime)}
				/>
			))}
		</View>
	);
}

/** "Sat 27 Mar · 6 h 45 min" */
function summarizeLeg(leg: LegValues, today: string): string {
	const date = getLocalDate(leg.departure);
	if (!date) return "";
	const dateText = formatDateRange(date, date, { currentDate: today });
	const durationMs = computeLegDurationMs(leg);
	return durationMs === null ? dateText : `${dateText} · ${formatDuration(durationMs)}`;
}

const styles = StyleSheet.create({
	leg: { gap: SPACING.sm },
	// The margins align the icon of the button, not its touch target.
	header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md, marginVertical: -SPACING.xs },
	summary: { flex: 1 },
	occurrences: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	question: { width: "100%" },
});
