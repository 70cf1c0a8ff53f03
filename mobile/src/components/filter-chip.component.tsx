import { useState } from "react";
import { View } from "react-native";
import { CardGroup } from "./card.component";
import { Chip } from "./chip.component";
import { Icon } from "./icon.component";
import { ListRow } from "./list-row.component";
import { createSheet } from "./sheets/sheet-host.component";
import { Sheet } from "./sheets/sheet.component";

interface FilterChipProps<Value> {
	/** The chip's text while `value` is undefined, and the title of its sheet. */
	label: string;
	/** The text of the option that clears the filter. */
	clearLabel: string;
	options: readonly { value: Value; label: string }[];
	value: Value | undefined;
	onChange: (value: Value | undefined) => void;
}

const OptionsSheet = createSheet(Sheet);

/** A chip that opens a sheet with the options of one filter. */
export function FilterChip<Value>({ label, clearLabel, options, value, onChange }: FilterChipProps<Value>) {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Chip
				role="checkbox"
				label={options.find((option) => option.value === value)?.label ?? label}
				selected={value !== undefined}
				trailingIcon="chevron-down"
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<OptionsSheet title={label} onClose={() => setIsOpen(false)}>
					<View role="radiogroup" aria-label={label}>
						<CardGroup>
							{[{ value: undefined, label: clearLabel }, ...options].map((option) => (
								<ListRow
									key={option.label}
									role="radio"
									aria-checked={option.value === value}
									title={option.label}
									highlighted={option.value === value}
									trailing={option.value === value && <Icon name="checkmark" />}
									onPress={() => {
										setIsOpen(false);
										onChange(option.value);
									}}
								/>
							))}
						</CardGroup>
					</View>
				</OptionsSheet>
			)}
		</>
	);
}
