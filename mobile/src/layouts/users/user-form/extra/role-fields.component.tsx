import {
	CREW_TYPE_LABELS,
	CREW_TYPES,
	type CrewType,
	type Role,
	ROLE_LABELS,
} from "@crewlark/domain/users/user.schema";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../../components/chip.component";
import { FieldError } from "../../../../components/fields/field-frame.component";
import { useFontScale } from "../../../../components/font-scale.hooks";
import { SegmentedControl } from "../../../../components/segmented-control.component";
import { Text } from "../../../../components/text.component";
import { SPACING } from "../../../../model/metrics.model";

const MIN_CHIP_WIDTH = 135;

const ROLE_OPTIONS = (["contractor", "admin", "developer"] as const).map((value) => ({
	value,
	label: ROLE_LABELS[value],
}));

const ROLE_DESCRIPTIONS: Record<Role, string> = {
	contractor: "Sees their own trips and answers offers.",
	admin: "Builds trips, assigns crew and manages users.",
	developer: "Reads trips, errors and the audit log. Can’t edit.",
};

interface ChoiceFieldProps<Value> {
	value: Value;
	error?: string;
	onChange: (value: Value) => void;
}

export function RoleField({ value, error, onChange }: ChoiceFieldProps<Role>) {
	return (
		<ChoiceFrame label="Role" error={error}>
			<SegmentedControl label="Role" options={ROLE_OPTIONS} value={value} onChange={onChange} />
			{error === undefined && (
				<Text variant="secondary" color="textMuted">
					{ROLE_DESCRIPTIONS[value]}
				</Text>
			)}
		</ChoiceFrame>
	);
}

export function CrewTypeField({ value, error, onChange }: ChoiceFieldProps<CrewType | null | undefined>) {
	const fontScale = useFontScale();
	return (
		<ChoiceFrame label="Crew type" error={error}>
			<View role="radiogroup" aria-label="Crew type" style={styles.chips}>
				{CREW_TYPES.map((crewType) => (
					<View key={crewType} style={[styles.cell, { flexBasis: MIN_CHIP_WIDTH * fontScale }]}>
						<Chip label={CREW_TYPE_LABELS[crewType]} selected={crewType === value} onPress={() => onChange(crewType)} />
					</View>
				))}
			</View>
		</ChoiceFrame>
	);
}

function ChoiceFrame({ label, error, children }: { label: string; error?: string; children: ReactNode }) {
	return (
		<View role="group" aria-label={label} style={styles.frame}>
			<Text variant="tag" weight="semibold" color={error ? "danger" : "primary"}>
				{label}
			</Text>
			{children}
			{error !== undefined && <FieldError message={error} />}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { gap: SPACING.sm },
	chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	// At most two columns.
	cell: { flexGrow: 1, minWidth: "40%" },
});
