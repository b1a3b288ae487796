import type { ReactElement } from "react";

import { VisitRecords } from "@/components/visits/detail/VisitRecords";
import { usePayments } from "@/hooks/payments/use-payments";

import { PaymentRow } from "./PaymentRow";

interface VisitPaymentsProps {
  visitId: string;
  isOwn: boolean;
}

/** The payments received at a visit. Renders nothing while there are none. */
export function VisitPayments({ visitId, isOwn }: VisitPaymentsProps): ReactElement {
  const payments = usePayments(isOwn ? "phone" : "server", { visitId });
  return (
    <VisitRecords
      list={payments}
      name="payments"
      renderRow={(payment) => <PaymentRow payment={payment} title="Payment" />}
    />
  );
}
