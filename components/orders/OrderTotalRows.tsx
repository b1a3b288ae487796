import type { ReactElement } from "react";
import { View } from "react-native";

import { ValueRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import type { OrderTotals } from "@/utils/order-totals";

interface OrderTotalRowsProps {
  totals: OrderTotals;
  /** Shows only the total. */
  isBrief?: boolean;
}

export function OrderTotalRows({ totals, isBrief = false }: OrderTotalRowsProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <View role="group" aria-label="Totals" style={{ gap: 2 }}>
      {!isBrief && (
        <>
          <ValueRow variant="summary" label="Subtotal" value={formatMoney(totals.subtotal)} />
          <ValueRow variant="summary" label="Tax" value={formatMoney(totals.tax)} />
        </>
      )}
      <ValueRow variant="total" label="Total" value={formatMoney(totals.total)} />
    </View>
  );
}
