import { useMemo } from "react";

import { type ReadState, useRecords } from "@/hooks/records/use-records";
import type { Expense } from "@/types/entities";
import { compareNewestFirst } from "@/utils/team-filters";

/** The member's own expenses from the phone's store, newest first. */
export function useMyExpenses(): ReadState & { expenses: readonly Expense[] } {
  const { records, isLoading, error, refresh } = useRecords("expenses");
  const expenses = useMemo(() => [...records].sort(compareNewestFirst), [records]);
  return { expenses, isLoading, error, refresh };
}
