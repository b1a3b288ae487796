import { type ExpenseFilters, useTeamExpenses } from "@/hooks/expenses/use-team-expenses";
import { useListState } from "@/hooks/records/use-list-state";
import { type TeamChoicesState, useTeamChoices } from "@/hooks/team/use-team-choices";
import type { Expense } from "@/types/entities";

type ExpenseChoices = { category: Expense["category"] | "all" };

export type ExpenseChoicesState = TeamChoicesState<ExpenseChoices>;

interface FilteredExpenses {
  choicesState: ExpenseChoicesState;
  listProps: ReturnType<typeof useListState<Expense>> & {
    noMatch?: { message: string; onClear: () => void };
  };
}

/** The team's expenses that match both `baseFilters` and the user's filter chips. */
export function useFilteredExpenses(baseFilters: ExpenseFilters): FilteredExpenses {
  const choicesState = useTeamChoices<ExpenseChoices>({ category: "all" });
  const { choices, teamFilters, isFiltered, clearChoices } = choicesState;
  const category = choices.category === "all" ? undefined : choices.category;
  const listState = useListState(useTeamExpenses({ ...baseFilters, ...teamFilters, category }));
  const noMatch = { message: "No expense matches these filters.", onClear: clearChoices };
  return { choicesState, listProps: { ...listState, noMatch: isFiltered ? noMatch : undefined } };
}
