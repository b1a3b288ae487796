import { router } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useEntryTarget } from "@/hooks/clients/use-entry-target";
import { usePaymentActions } from "@/hooks/payments/use-payment-actions";

import type { NewPaymentParams } from "./open-payment-form";
import { PaymentForm } from "./PaymentForm";

export function NewPaymentForm({ clientId, visitId }: NewPaymentParams): ReactElement {
  const { target, ...readState } = useEntryTarget(clientId, visitId);
  const { recordPayment } = usePaymentActions();
  if (!target)
    return <RecordPlaceholder title="New payment" subject="this client" {...readState} />;
  return (
    <PaymentForm
      clientId={clientId}
      clientName={target.clientName}
      onSave={async (fields) => {
        const paymentId = await recordPayment(target, fields);
        if (paymentId) router.replace(`/payments/${paymentId}`);
        return paymentId !== null;
      }}
    />
  );
}
