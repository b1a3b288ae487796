import { router } from "expo-router";
import type { ReactElement } from "react";

import { BalanceRow } from "@/components/balances/BalanceRow";
import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { ListRow, RowGroup } from "@/components/ui";
import { useBalance } from "@/hooks/balances/use-balance";
import { useRecords } from "@/hooks/records/use-records";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { Payment } from "@/types/entities";

/** Who paid, who received it and who voided it, and the client's balance now. */
export function PaymentFacts({ payment }: { payment: Payment }): ReactElement {
  const { clientId, visitId, enteredAt, voidedAt } = payment;
  const { formatDateTime } = useFormatters();
  const memberName = useOwnerName(payment);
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
      <ListRow
        icon="account-outline"
        tone="neutral"
        title={`Received by ${memberName}`}
        subtitle={`${formatDateTime(enteredAt)}${visitId ? " · during a visit" : ""}`}
        onPress={visitId ? () => router.push(`/visits/${visitId}`) : undefined}
      >
        <LateArrivalNote enteredAt={enteredAt} receivedAt={payment.receivedAt} />
      </ListRow>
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
