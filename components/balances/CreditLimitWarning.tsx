import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useBalance } from "@/hooks/balances/use-balance";
import { useFormatters } from "@/hooks/use-company-time";
import { calculateLimitExcess } from "@/utils/balance";

interface CreditLimitWarningProps {
  clientId: string;
  /** The total of an order that is not confirmed, and so is not in the balance. */
  orderTotal: string;
}

/** Renders nothing while the balance and the order together are within the credit limit. */
export function CreditLimitWarning({
  clientId,
  orderTotal,
}: CreditLimitWarningProps): ReactElement | null {
  const { formatMoney } = useFormatters();
  const balance = useBalance(clientId);
  const excess = balance && calculateLimitExcess(balance, orderTotal);
  if (!excess || !balance.creditLimit) return null;
  const overrun = `${formatMoney(excess)} over the ${formatMoney(balance.creditLimit)} credit limit`;
  const message = Number(orderTotal) > 0 ? `With this order, ${overrun}` : `Already ${overrun}`;
  return <Banner tone="warning" message={message} />;
}
