import { useState, type ReactElement } from "react";

import { DateTimeSheet, FilterChip } from "@/components/ui";
import { useFormatters, useToday } from "@/hooks/use-company-time";

interface DateFilterChipProps {
  date: string;
  onChange: (date: string) => void;
  maxDate?: string;
}

/** Opens the calendar, to reach a date beyond those of a DaySelector. */
export function DateFilterChip({ date, onChange, maxDate }: DateFilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  return (
    <>
      <FilterChip
        hasDropdown
        icon="calendar-outline"
        label={isToday ? "Today" : formatDate(date, "medium")}
        isSelected={!isToday}
        onPress={() => setIsOpen(true)}
      />
      <DateTimeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Choose a date"
        mode="date"
        value={date}
        maxDate={maxDate}
        onSelect={onChange}
      />
    </>
  );
}
