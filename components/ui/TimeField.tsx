import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useFormatters } from "@/hooks/use-company-time";

import { DateTimeSheet } from "./DateTimeSheet";
import { PickerField, type ClearableFieldProps } from "./PickerField";

type TimeFieldProps<Values extends FieldValues, Output> = ClearableFieldProps<Values, Output> & {
  /** Where the picker starts while the field is empty. */
  suggestedTime?: string;
};

/** Holds a wall-clock time as 'HH:mm'. */
export function TimeField<Values extends FieldValues, Output>({
  suggestedTime = "09:00",
  ...fieldProps
}: TimeFieldProps<Values, Output>): ReactElement {
  const { formatWallClockTime } = useFormatters();
  return (
    <PickerField
      {...fieldProps}
      placeholder="Choose a time"
      icon="clock-outline"
      formatValue={(time) => (time ? formatWallClockTime(time) : undefined)}
      renderSheet={({ value, ...sheetProps }) => (
        <DateTimeSheet {...sheetProps} mode="time" value={value || suggestedTime} />
      )}
    />
  );
}
