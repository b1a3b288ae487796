import type { ReactElement } from "react";

import { MyPayments } from "@/components/payments/MyPayments";

export default function MyPaymentsScreen(): ReactElement {
  return <MyPayments />;
}
