import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewPaymentForm } from "@/components/payments/NewPaymentForm";
import type { NewPaymentParams } from "@/components/payments/open-payment-form";

export default function NewPaymentScreen(): ReactElement {
  const { clientId, visitId } = useLocalSearchParams<NewPaymentParams>();
  if (!clientId) return <Redirect href="/" />;
  return <NewPaymentForm clientId={clientId} visitId={visitId} />;
}
