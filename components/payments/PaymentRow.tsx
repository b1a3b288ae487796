import { router } from "expo-router";
import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { ListRow, StatusChip } from "@/components/ui";
import { PAYMENT_METHODS } from "@/constants/payments";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters } from "@/hooks/use-company-time";
import type { Payment } from "@/types/entities";
import { describeMethod } from "@/utils/payments";

import { PaymentAmount } from "./PaymentAmount";

interface PaymentRowProps {
  payment: Payment;
  /** The default is the client's name. */
  title?: string;
  /** For a list of several members' payments. */
  showsOwner?: boolean;
}

export function PaymentRow({
  payment,
  title = payment.clientName,
  showsOwner = false,
}: PaymentRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const { isNarrow } = useLayout();
  const ownerName = useOwnerName(payment);
  const { id, amount, method, reference, enteredAt } = payment;
  const isVoided = payment.status === "voided";
  return (
    <ListRow
      icon={isNarrow ? undefined : PAYMENT_METHODS[method].icon}
      tone={isVoided ? "neutral" : "success"}
      title={title}
      subtitle={`${showsOwner ? ownerName : formatTime(enteredAt)} · ${describeMethod(method, reference)}`}
      trailing={
        <>
          <PaymentAmount amount={amount} isVoided={isVoided} />
          {isVoided && <StatusChip label="Voided" tone="danger" />}
        </>
      }
      onPress={() => router.push(`/payments/${id}`)}
    >
      <UnsentChip id={id} />
    </ListRow>
  );
}
