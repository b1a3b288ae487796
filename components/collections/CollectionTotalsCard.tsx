import type { ReactElement } from "react";

import { TotalCard } from "@/components/ui";
import { listOptions } from "@/components/ui/list-options";
import { PAYMENT_METHODS } from "@/constants/payments";
import { useFormatters } from "@/hooks/use-company-time";
import type { CollectionTotals } from "@/utils/payments";

/** From this total, the three methods fit on one line only without decimal places. */
const MIN_ROUNDED_TOTAL = 10_000;

interface CollectionTotalsCardProps {
  label: string;
  totals: CollectionTotals;
}

export function CollectionTotalsCard({ label, totals }: CollectionTotalsCardProps): ReactElement {
  const { formatMoney, formatQuantity } = useFormatters();
  const fractionDigits = Number(totals.total) >= MIN_ROUNDED_TOTAL ? 0 : 2;
  return (
    <TotalCard
      label={`${label} · ${formatQuantity(totals.paymentCount, "payment")}`}
      value={formatMoney(totals.total)}
      figures={listOptions(PAYMENT_METHODS).map((method) => ({
        label: method.label,
        value: formatMoney(totals[method.value], fractionDigits),
      }))}
    />
  );
}
