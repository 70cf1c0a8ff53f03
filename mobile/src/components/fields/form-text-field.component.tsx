import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { TextField, type TextFieldProps } from "./text-field.component";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
	TextFieldProps,
	"value" | "onChangeText" | "error"
> {
	control: Control<Values, unknown, Output>;
	name: FieldPathByValue<Values, string | null | undefined>;
}

/** A `TextField` bound to one field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: FormTextFieldProps<Values, Output>) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name });
	return (
		<TextField
			ref={ref}
			value={value ?? ""}
			onChangeText={onChange}
			onBlur={onBlur}
			error={fieldState.error?.message}
			{...props}
		/>
	);
}
