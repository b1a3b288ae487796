import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { PaymentCorrectionForm } from "@/components/payments/PaymentCorrectionForm";
import { useRecord } from "@/hooks/records/use-record";

export default function CorrectPaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, ...readState } = useRecord("payments", id);
  if (!record)
    return <RecordPlaceholder title="Correct payment" subject="this payment" {...readState} />;
  return <PaymentCorrectionForm payment={record} />;
}
