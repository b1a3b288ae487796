import { useState, type ReactElement } from "react";

import { DataList, SegmentedControl, StackScreen } from "@/components/ui";
import { useFilteredExpenses } from "@/hooks/expenses/use-filtered-expenses";
import { useFormatters } from "@/hooks/use-company-time";

import { ExpenseFilterChips } from "./ExpenseFilterChips";
import { ExpenseRow } from "./ExpenseRow";

const DECISION_OPTIONS = [
  { value: "all", label: "All" },
  { value: "approved", label: "Approved" },
  { value: "rejected", label: "Rejected" },
] as const;

export function ExpenseHistory(): ReactElement {
  const { formatDate } = useFormatters();
  const [decision, setDecision] = useState<(typeof DECISION_OPTIONS)[number]["value"]>("all");
  const { choicesState, listProps } = useFilteredExpenses({
    status: decision === "all" ? ["approved", "rejected"] : [decision],
  });
  return (
    <StackScreen
      title="Expense history"
      isScrollable={false}
      toolbar={
        <>
          <SegmentedControl options={DECISION_OPTIONS} value={decision} onChange={setDecision} />
          <ExpenseFilterChips state={choicesState} />
        </>
      }
    >
      <DataList
        {...listProps}
        errorTitle="Couldn't load the expense history"
        getKey={({ id }) => id}
        renderItem={(expense) => <ExpenseRow expense={expense} showsOwner />}
        getSectionTitle={({ date }) => formatDate(date, "month")}
        scrollResetKey={JSON.stringify([decision, choicesState.choices])}
        empty={{
          icon: "history",
          title: `No ${decision === "all" ? "decided" : decision} expenses yet`,
          message: "Your team's expenses move here once they are decided.",
        }}
      />
    </StackScreen>
  );
}
