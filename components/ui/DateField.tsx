import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useFormatters, useToday } from "@/hooks/use-company-time";

import { DateTimeSheet } from "./DateTimeSheet";
import { PickerField, type ClearableFieldProps } from "./PickerField";

type DateFieldProps<Values extends FieldValues, Output> = ClearableFieldProps<Values, Output> & {
  minDate?: string;
  maxDate?: string;
};

/** Holds a company date as 'YYYY-MM-DD'. */
export function DateField<Values extends FieldValues, Output>({
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <PickerField
      {...fieldProps}
      placeholder="Choose a date"
      icon="calendar-outline"
      formatValue={(date) => (date ? formatDate(date, "withYear") : undefined)}
      renderSheet={({ value, ...sheetProps }) => (
        <DateTimeSheet
          {...sheetProps}
          mode="date"
          value={clampDate(value || today, minDate, maxDate)}
          minDate={minDate}
          maxDate={maxDate}
        />
      )}
    />
  );
}

function clampDate(date: string, minDate?: string, maxDate?: string): string {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}
