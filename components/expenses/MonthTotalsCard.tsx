import type { ReactElement } from "react";

import { TotalCard } from "@/components/ui";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Expense } from "@/types/entities";
import { calculateMonthTotals } from "@/utils/expenses";

export function MonthTotalsCard({ expenses }: { expenses: readonly Expense[] }): ReactElement {
  const { formatMoney } = useFormatters();
  const totals = calculateMonthTotals(expenses, useToday());
  return (
    <TotalCard
      label="Claimed this month"
      value={formatMoney(totals.claimed)}
      figures={[
        { label: "Approved", value: formatMoney(totals.approved) },
        { label: "Waiting", value: formatMoney(totals.submitted) },
        { label: "Rejected", value: formatMoney(totals.rejected) },
      ]}
    />
  );
}
