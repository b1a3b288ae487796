import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";

import { goBack } from "@/hooks/navigation/go-back";
import { usePaymentActions } from "@/hooks/payments/use-payment-actions";
import { useRefusal } from "@/hooks/sync/use-refusal";
import type { Payment } from "@/types/entities";
import { isSent } from "@/utils/payments";

import { PaymentForm } from "./PaymentForm";

export function PaymentCorrectionForm({ payment }: { payment: Payment }): ReactElement {
  const refusal = useRefusal(payment.id);
  const { correctPayment } = usePaymentActions();
  // Read once, because saving clears the refusal before the screen has closed.
  const [wasRefused] = useState(refusal !== null && !isSent(payment));
  if (!wasRefused) return <Redirect href={`/payments/${payment.id}`} />;
  return (
    <PaymentForm
      clientId={payment.clientId}
      clientName={payment.clientName}
      refusedPayment={payment}
      onSave={async (fields) => {
        const isSaved = await correctPayment(payment, fields);
        if (isSaved) goBack();
        return isSaved;
      }}
    />
  );
}
