import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ExpenseCopyForm } from "@/components/expenses/form/ExpenseCopyForm";
import { ExpenseForm } from "@/components/expenses/form/ExpenseForm";

export default function NewExpenseScreen(): ReactElement {
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  return copyOf ? <ExpenseCopyForm expenseId={copyOf} /> : <ExpenseForm />;
}
