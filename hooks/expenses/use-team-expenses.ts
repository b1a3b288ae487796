import { useCanDecide } from "@/hooks/expenses/use-can-decide";
import { type TeamRecordsResult, useTeamRecords } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Expense } from "@/types/entities";
import { compareNewestFirst, matchesTeamFilters, type TeamFilters } from "@/utils/team-filters";

export interface ExpenseFilters extends TeamFilters {
  category?: Expense["category"];
  status?: Expense["status"][];
  /** Only those that the member may decide now. */
  decidable?: boolean;
}

export function useTeamExpenses(filters: ExpenseFilters): TeamRecordsResult<Expense> {
  const api = useApi();
  const canDecide = useCanDecide();
  const { category, status, decidable } = filters;
  return useTeamRecords({
    entity: "expenses",
    filters,
    fetchPage: (cursor) =>
      readData(api.GET("/expenses", { params: { query: { ...filters, cursor } } })),
    matches: (expense) =>
      matchesTeamFilters(expense, filters) &&
      (!category || expense.category === category) &&
      (!status || status.includes(expense.status)) &&
      (!decidable || canDecide(expense)),
    compare: compareNewestFirst,
  });
}
