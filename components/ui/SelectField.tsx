import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame, type FieldProps } from "./FieldFrame";
import type { OptionListProps } from "./OptionList";
import { OptionSheet } from "./OptionSheet";
import { PickerBox } from "./PickerBox";

interface SelectFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, OptionListProps<string> {
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  placeholder = "Choose",
  isClearable = false,
  ...listProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerBox
        ref={ref}
        label={label}
        valueText={listProps.options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <OptionSheet
        {...listProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={value}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}
