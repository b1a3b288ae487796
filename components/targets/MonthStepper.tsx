import type { ReactElement } from "react";

import { PeriodStepper } from "@/components/calendar/PeriodStepper";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { addMonths } from "@/utils/periods";
import { MAX_MONTHS_AHEAD } from "@/utils/targets";

interface MonthStepperProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  const lastMonth = addMonths(useToday(), MAX_MONTHS_AHEAD);
  return (
    <PeriodStepper
      unit="month"
      label={useFormatters().formatDate(month, "month")}
      hasNext={month < lastMonth}
      onStep={(step) => onChange(addMonths(month, step))}
    />
  );
}
