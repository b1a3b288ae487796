import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { ApprovalList } from "@/components/approvals/ApprovalList";
import { TextButton } from "@/components/ui";
import { useExpenseReview } from "@/hooks/expenses/use-expense-review";
import { useFilteredExpenses } from "@/hooks/expenses/use-filtered-expenses";
import type { Expense } from "@/types/entities";

import { ExpenseApprovalCard } from "./ExpenseApprovalCard";
import { ExpenseFilterChips } from "./ExpenseFilterChips";
import { RejectExpensesSheet } from "./RejectExpensesSheet";

export function ExpenseApprovals(): ReactElement {
  const { choicesState, listProps } = useFilteredExpenses({ decidable: true });
  const reviewExpenses = useExpenseReview();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [expensesToReject, setExpensesToReject] = useState<readonly Expense[]>([]);

  function toggleFilter(): void {
    choicesState.clearChoices();
    setIsFilterOpen(!isFilterOpen);
  }

  return (
    <>
      <ApprovalList
        {...listProps}
        errorTitle="Couldn't load the expenses"
        renderCard={(expense, controls) => (
          <ExpenseApprovalCard expense={expense} controls={controls} />
        )}
        onApprove={(expenses) => void reviewExpenses(expenses, { status: "approved" })}
        onReject={setExpensesToReject}
        header={isFilterOpen && <ExpenseFilterChips state={choicesState} />}
        links={
          <>
            {(isFilterOpen || listProps.items.length > 0) && (
              <TextButton
                label={isFilterOpen ? "Close filters" : "Filter"}
                onPress={toggleFilter}
              />
            )}
            <TextButton label="History" onPress={() => router.push("/expense-history")} />
          </>
        }
        empty={{
          title: "No expenses to approve",
          message: "Expenses that your team submits show up here.",
        }}
      />
      <RejectExpensesSheet expenses={expensesToReject} onClose={() => setExpensesToReject([])} />
    </>
  );
}
