import type { ReactElement } from "react";

import { VisitRecords, type VisitSectionProps } from "@/components/visits/detail/VisitRecords";
import { usePayments } from "@/hooks/payments/use-payments";

import { PaymentRow } from "./PaymentRow";

export function VisitPayments({ visitId, source }: VisitSectionProps): ReactElement {
  const payments = usePayments(source, { visitId });
  return (
    <VisitRecords
      list={payments}
      name="payments"
      renderRow={(payment) => <PaymentRow payment={payment} title="Payment" />}
    />
  );
}
