import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { DataList, FilterChips, FloatingButton, StackScreen, TabScreen } from "@/components/ui";
import { EXPENSE_STATUSES } from "@/constants/expenses";
import { useMyExpenses } from "@/hooks/expenses/use-my-expenses";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import type { Expense } from "@/types/entities";
import { calculateMonthTotals } from "@/utils/expenses";
import { listOptions } from "@/components/ui/list-options";
import { getRecentStartDate } from "@/utils/periods";

import { ExpenseRow } from "./ExpenseRow";
import { MonthTotalsCard } from "./MonthTotalsCard";

const STATUS_OPTIONS = listOptions({ all: { label: "All" }, ...EXPENSE_STATUSES });
const ADD_ACTION = { label: "New expense", onPress: () => router.push("/expenses/new") };

/** A tab for reps, and a stack screen under More for managers. */
export function MyExpenses({ isTab = false }: { isTab?: boolean }): ReactElement {
  const today = useToday();
  const { formatDate, formatMoney } = useFormatters();
  const { expenses, isLoading, error, refresh } = useMyExpenses();
  const [status, setStatus] = useState<Expense["status"] | "all">("all");
  const hasExpenses = expenses.length > 0;

  function getMonthTitle({ date }: Expense): string {
    // The phone keeps only the undecided expenses of earlier months, so it has no total for them.
    if (date < getRecentStartDate(today)) return "Older";
    const month = formatDate(date, "month");
    if (status !== "all") return month;
    return `${month} · ${formatMoney(calculateMonthTotals(expenses, date).claimed)}`;
  }

  const screenProps = {
    isScrollable: false,
    floatingAction: hasExpenses && <FloatingButton {...ADD_ACTION} />,
    children: (
      <DataList
        items={expenses.filter((expense) => status === "all" || expense.status === status)}
        getKey={({ id }) => id}
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        getSectionTitle={getMonthTitle}
        header={
          <>
            <SyncBanner />
            {hasExpenses && <MonthTotalsCard expenses={expenses} />}
            {hasExpenses && (
              <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            )}
          </>
        }
        isLoading={isLoading}
        errorTitle="Couldn't load your expenses"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
        noMatch={
          status !== "all" && hasExpenses
            ? { message: `You have no ${status} expenses.`, onClear: () => setStatus("all") }
            : undefined
        }
        empty={{
          icon: "receipt-text-outline",
          title: "No expenses yet",
          message: "Claim travel, meals and stays with a photo of the receipt.",
          action: ADD_ACTION,
        }}
      />
    ),
  };
  if (isTab)
    return <TabScreen title="Expenses" eyebrow={formatDate(today, "month")} {...screenProps} />;
  return <StackScreen title="My expenses" {...screenProps} />;
}
