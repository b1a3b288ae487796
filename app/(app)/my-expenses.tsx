import type { ReactElement } from "react";

import { MyExpenses } from "@/components/expenses/MyExpenses";

export default function MyExpensesScreen(): ReactElement {
  return <MyExpenses />;
}
