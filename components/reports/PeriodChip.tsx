import { useState, type ReactElement } from "react";

import { FilterChip, OptionSheet, Sheet } from "@/components/ui";
import { useToday } from "@/hooks/use-company-time";
import {
  getReportRange,
  MAX_RANGE_DAYS,
  REPORT_PERIOD_KEYS,
  REPORT_PERIODS,
  type DateRange,
  type ReportFilters,
  type ReportPeriod,
} from "@/utils/report-filters";

import { DateRangeForm } from "./DateRangeForm";

const OPTIONS = REPORT_PERIOD_KEYS.map((value) => ({ value, label: REPORT_PERIODS[value].label }));

interface PeriodChipProps {
  filters: ReportFilters;
  onChange: (filters: ReportFilters) => void;
}

export function PeriodChip({ filters, onChange }: PeriodChipProps): ReactElement {
  const today = useToday();
  const [isListOpen, setIsListOpen] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);

  function selectPeriod(period: ReportPeriod): void {
    if (period === "custom") setIsFormOpen(true);
    else onChange({ ...filters, period, from: undefined, to: undefined });
  }

  function selectRange(range: DateRange): void {
    setIsFormOpen(false);
    onChange({ ...filters, period: "custom", ...range });
  }

  return (
    <>
      <FilterChip
        hasDropdown
        isSelected
        label={REPORT_PERIODS[filters.period].label}
        onPress={() => setIsListOpen(true)}
      />
      <OptionSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title="Period"
        options={OPTIONS}
        value={filters.period}
        onSelect={selectPeriod}
      />
      <Sheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        title="Custom dates"
        subtitle={`Up to ${MAX_RANGE_DAYS} days`}
      >
        <DateRangeForm defaultValues={getReportRange(filters, today)} onSubmit={selectRange} />
      </Sheet>
    </>
  );
}
