import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { PaymentDetail } from "@/components/payments/PaymentDetail";
import { useRecord } from "@/hooks/records/use-record";

export default function PaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, ...readState } = useRecord("payments", id);
  if (!record) return <RecordPlaceholder title="Payment" subject="this payment" {...readState} />;
  return <PaymentDetail payment={record} onRefresh={readState.refresh} />;
}
