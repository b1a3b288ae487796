import { router } from "expo-router";
import type { ReactElement } from "react";

import { BalanceRow } from "@/components/balances/BalanceRow";
import { RecordAuthorRow } from "@/components/sync/RecordAuthorRow";
import { ListRow, RowGroup } from "@/components/ui";
import { useBalance } from "@/hooks/balances/use-balance";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { Payment } from "@/types/entities";

/** Who paid, who received it and who voided it, and the client's balance now. */
export function PaymentFacts({ payment }: { payment: Payment }): ReactElement {
  const { clientId, voidedAt } = payment;
  const { formatDateTime } = useFormatters();
  const balance = useBalance(clientId);
  // A rep's phone holds no colleague, so it cannot name the manager.
  const manager = useRecords("members").recordsById.get(payment.voidedBy ?? "");
  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        title={payment.clientName}
        onPress={balance ? () => router.push(`/clients/${clientId}`) : undefined}
      />
      {balance && <BalanceRow balance={balance} clientId={clientId} />}
      <RecordAuthorRow label="Received by" record={payment} />
      {voidedAt && (
        <ListRow
          icon="cash-remove"
          tone="danger"
          title={`Voided by ${manager?.name ?? "a manager"}`}
          subtitle={formatDateTime(voidedAt)}
        />
      )}
    </RowGroup>
  );
}
