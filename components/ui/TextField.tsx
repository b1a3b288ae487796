import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame, type FieldProps } from "./FieldFrame";
import { Input, type InputProps } from "./Input";
import type { Action } from "./SectionHeader";

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, "value" | "onChangeText" | "onBlur" | "isInvalid" | "inputRef"> & {
    labelAction?: Action;
  };

/** A react-hook-form text field. It takes TextInput's props, such as `multiline`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  labelAction,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      labelAction={labelAction}
      errorMessage={fieldState.error?.message}
    >
      <Input
        aria-label={label}
        {...inputProps}
        inputRef={inputRef}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
