import type { ReactElement } from "react";

import { openPaymentForm } from "@/components/payments/open-payment-form";
import { ListRow, RowGroup } from "@/components/ui";
import { useBalance } from "@/hooks/balances/use-balance";

import { BalanceRow } from "./BalanceRow";

/** An archived client can still pay what it owes, so the action is always offered. */
export function ClientBalance({ clientId }: { clientId: string }): ReactElement {
  const balance = useBalance(clientId);
  return (
    <RowGroup>
      {balance && <BalanceRow balance={balance} clientId={clientId} />}
      <ListRow
        icon="cash-plus"
        title="Record payment"
        onPress={() => openPaymentForm({ clientId })}
      />
    </RowGroup>
  );
}
