import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useFormatters, useToday } from "@/hooks/use-company-time";

import { DateTimeSheet } from "./DateTimeSheet";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { PickerBox } from "./PickerBox";

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  minDate?: string;
  maxDate?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** Holds a company date as 'YYYY-MM-DD'. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minDate,
  maxDate,
  isClearable = false,
}: DateFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerBox
        ref={ref}
        label={label}
        valueText={value ? formatDate(value, "withYear") : undefined}
        placeholder="Choose a date"
        icon="calendar-outline"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <DateTimeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        mode="date"
        value={clampDate(value || today, minDate, maxDate)}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}

function clampDate(date: string, minDate?: string, maxDate?: string): string {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}
