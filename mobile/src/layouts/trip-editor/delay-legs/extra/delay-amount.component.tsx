import { formatDuration, MINUTE_MS } from "@crewlark/domain/time/duration";
import { useState } from "react";
import { View } from "react-native";
import { FieldError } from "../../../../components/fields/field-frame.component";
import { TextField } from "../../../../components/fields/text-field.component";
import { useHasLargeText } from "../../../../components/font-scale.hooks";
import { SegmentedControl } from "../../../../components/segmented-control.component";
import { Text } from "../../../../components/text.component";
import { createThemedStyles } from "../../../../components/theme.hooks";
import { Touchable } from "../../../../components/touchable.component";
import { type CustomDelay, parseCustomDelay } from "../../../../model/leg-delay.model";
import { RADIUS, SPACING } from "../../../../model/metrics.model";
import { FieldRow } from "../../field-row.component";

const PRESETS_MS = [15, 30, 60, 120, 180, 360, 1440].map((minutes) => minutes * MINUTE_MS);
const UNITS = [
	{ name: "hours", label: "Hours" },
	{ name: "minutes", label: "Minutes" },
] as const;
const DIRECTIONS = [
	{ value: "later", label: "Later" },
	{ value: "earlier", label: "Earlier" },
] as const;

export function DelayAmount({ delayMs, onChange }: { delayMs: number; onChange: (delayMs: number) => void }) {
	const styles = useStyles();
	const [isCustom, setIsCustom] = useState(false);
	const [customDelay, setCustomDelay] = useState<CustomDelay>({ hours: "", minutes: "", direction: "later" });

	function choosePreset(presetMs: number) {
		setIsCustom(false);
		onChange(presetMs);
	}

	function chooseCustomDelay(nextDelay: CustomDelay) {
		setIsCustom(true);
		setCustomDelay(nextDelay);
		onChange(parseCustomDelay(nextDelay) ?? 0);
	}

	return (
		<View style={styles.container}>
			<View role="radiogroup" aria-label="Delay by" style={styles.options}>
				{PRESETS_MS.map((presetMs) => (
					<AmountOption
						key={presetMs}
						label={`+${formatDuration(presetMs)}`}
						selected={!isCustom && presetMs === delayMs}
						onPress={() => choosePreset(presetMs)}
					/>
				))}
				<AmountOption label="Other" selected={isCustom} onPress={() => chooseCustomDelay(customDelay)} />
			</View>
			{isCustom && (
				<>
					<FieldRow>
						{UNITS.map(({ name, label }) => (
							<TextField
								key={name}
								label={label}
								placeholder="0"
								inputMode="numeric"
								maxLength={3}
								autoFocus={name === "hours"}
								value={customDelay[name]}
								onChangeText={(text) => chooseCustomDelay({ ...customDelay, [name]: text })}
							/>
						))}
					</FieldRow>
					{parseCustomDelay(customDelay) === null && <FieldError message="Use whole numbers of hours and minutes." />}
					<SegmentedControl
						label="Direction"
						options={DIRECTIONS}
						value={customDelay.direction}
						onChange={(direction) => chooseCustomDelay({ ...customDelay, direction })}
					/>
				</>
			)}
		</View>
	);
}

/** One cell of a grid with four columns, or two with large system text. */
function AmountOption({ label, selected, onPress }: { label: string; selected: boolean; onPress: () => void }) {
	const styles = useStyles();
	const flexBasis = useHasLargeText() ? "40%" : "21%";
	return (
		<Touchable
			role="radio"
			aria-checked={selected}
			onPress={() => onPress()}
			style={[styles.option, selected && styles.selectedOption, { flexBasis }]}
		>
			<Text weight="semibold" color={selected ? "onPrimary" : "primary"} align="center">
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: { gap: SPACING.md },
	options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	option: {
		flexGrow: 1,
		minHeight: 44,
		justifyContent: "center",
		borderRadius: RADIUS.pill,
		backgroundColor: colors.primarySoft,
	},
	selectedOption: { backgroundColor: colors.primary },
}));
