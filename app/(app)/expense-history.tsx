import type { ReactElement } from "react";

import { ExpenseHistory } from "@/components/expenses/ExpenseHistory";

export default function ExpenseHistoryScreen(): ReactElement {
  return <ExpenseHistory />;
}
