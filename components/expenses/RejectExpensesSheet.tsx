import type { ReactElement } from "react";

import { ReasonSheet } from "@/components/ui";
import { useExpenseReview } from "@/hooks/expenses/use-expense-review";
import { useFormatters } from "@/hooks/use-company-time";
import type { Expense } from "@/types/entities";
import { sumAmounts } from "@/utils/expenses";

interface RejectExpensesSheetProps {
  /** The sheet is closed while this is empty. */
  expenses: readonly Expense[];
  onClose: () => void;
}

export function RejectExpensesSheet({ expenses, onClose }: RejectExpensesSheetProps): ReactElement {
  const reviewExpenses = useExpenseReview();
  const total = useFormatters().formatMoney(sumAmounts(expenses));
  const isSingle = expenses.length === 1;

  async function rejectExpenses(reason: string): Promise<void> {
    if (await reviewExpenses(expenses, { status: "rejected", reason })) onClose();
  }

  return (
    <ReasonSheet
      isOpen={expenses.length > 0}
      onClose={onClose}
      title={isSingle ? `Reject ${total}?` : `Reject ${expenses.length} expenses?`}
      message="The rep sees your reason, and can send a corrected copy."
      placeholder="For example, the receipt is missing"
      requiredMessage="Enter a reason, so that the rep knows what to fix."
      confirmLabel={isSingle ? "Reject expense" : "Reject expenses"}
      isDestructive
      onConfirm={rejectExpenses}
    />
  );
}
