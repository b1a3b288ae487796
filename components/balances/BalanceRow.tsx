import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import {
  type Balance,
  calculateLimitExcess,
  describeBalance,
  describeLastPayment,
} from "@/utils/balance";

import { OverLimitChip } from "./OverLimitChip";

interface BalanceRowProps {
  balance: Balance;
  /** With it, the row opens that client's statement. */
  clientId?: string;
}

export function BalanceRow({ balance, clientId }: BalanceRowProps): ReactElement {
  const formatters = useFormatters();
  const { label, value } = describeBalance(balance.amountDue, formatters);
  const amountDue = Number(balance.amountDue);
  return (
    <ListRow
      icon="wallet-outline"
      tone={amountDue > 0 ? "warning" : "success"}
      title={amountDue === 0 ? "Nothing due" : `${label} ${value}`}
      subtitle={describeLastPayment(balance.lastPaymentDate, formatters)}
      onPress={clientId ? () => router.push(`/clients/${clientId}/statement`) : undefined}
    >
      <OverLimitChip excess={calculateLimitExcess(balance)} />
    </ListRow>
  );
}
