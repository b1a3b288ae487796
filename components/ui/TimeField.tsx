import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useFormatters } from "@/hooks/use-company-time";

import { DateTimeSheet } from "./DateTimeSheet";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { PickerBox } from "./PickerBox";

interface TimeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Where the picker starts while the field is empty. */
  suggestedTime?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** Holds a wall-clock time as 'HH:mm'. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suggestedTime = "09:00",
  isClearable = false,
}: TimeFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { formatWallClockTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerBox
        ref={ref}
        label={label}
        valueText={value ? formatWallClockTime(value) : undefined}
        placeholder="Choose a time"
        icon="clock-outline"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <DateTimeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        mode="time"
        value={value || suggestedTime}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}
