import { useState, type ReactElement, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame, type FieldProps } from "./FieldFrame";
import type { IconName } from "./Icon";
import { PickerBox } from "./PickerBox";
import type { SheetControlProps } from "./Sheet";

export interface ClearableFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

interface PickerSheetProps extends SheetControlProps {
  value: string | null;
  onSelect: (value: string) => void;
}

interface PickerFieldProps<Values extends FieldValues, Output> extends ClearableFieldProps<
  Values,
  Output
> {
  placeholder: string;
  icon: IconName;
  /** Undefined shows the placeholder. */
  formatValue: (value: string | null) => string | undefined;
  renderSheet: (sheetProps: PickerSheetProps) => ReactNode;
}

/** A form field whose value is chosen in a sheet. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isClearable = false,
  placeholder,
  icon,
  formatValue,
  renderSheet,
}: PickerFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerField, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const onClose = (): void => setIsOpen(false);
  return (
    <FieldFrame
      registerField={registerField}
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        label={label}
        valueText={formatValue(value)}
        placeholder={placeholder}
        icon={icon}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {renderSheet({ isOpen, onClose, title: label, value, onSelect: onChange })}
    </FieldFrame>
  );
}
