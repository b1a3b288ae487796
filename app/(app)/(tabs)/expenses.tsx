import type { ReactElement } from "react";

import { MyExpenses } from "@/components/expenses/MyExpenses";

export default function ExpensesScreen(): ReactElement {
  return <MyExpenses isTab />;
}
