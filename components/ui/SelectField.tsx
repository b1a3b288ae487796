import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import type { OptionListProps } from "./OptionList";
import { OptionSheet } from "./OptionSheet";
import { PickerField, type ClearableFieldProps } from "./PickerField";

interface SelectFieldProps<Values extends FieldValues, Output>
  extends ClearableFieldProps<Values, Output>, OptionListProps<string> {
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  placeholder = "Choose",
  isClearable,
  ...listProps
}: SelectFieldProps<Values, Output>): ReactElement {
  return (
    <PickerField
      {...{ control, name, label, hint, placeholder, isClearable }}
      icon="chevron-down"
      formatValue={(value) => listProps.options.find((option) => option.value === value)?.label}
      renderSheet={(sheetProps) => <OptionSheet {...listProps} {...sheetProps} />}
    />
  );
}
