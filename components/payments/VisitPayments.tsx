import type { ReactElement } from "react";

import { Banner, RowGroup } from "@/components/ui";
import { usePayments } from "@/hooks/payments/use-payments";

import { PaymentRow } from "./PaymentRow";

interface VisitPaymentsProps {
  visitId: string;
  isOwn: boolean;
}

/** The payments received at a visit. Renders nothing while there are none. */
export function VisitPayments({ visitId, isOwn }: VisitPaymentsProps): ReactElement | null {
  const payments = usePayments(isOwn ? "phone" : "server", { visitId });
  if (payments.error) {
    const action = { label: "Retry", onPress: () => void payments.refresh() };
    return <Banner tone="warning" message="Couldn't load this visit's payments." action={action} />;
  }
  if (payments.records.length === 0) return null;
  return (
    <RowGroup>
      {payments.records.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} title="Payment" />
      ))}
    </RowGroup>
  );
}
