import type { ReactElement } from "react";

import { TeamFilterChips } from "@/components/team/TeamFilterChips";
import { SelectChip } from "@/components/ui";
import { EXPENSE_CATEGORIES } from "@/constants/expenses";
import type { ExpenseChoicesState } from "@/hooks/expenses/use-filtered-expenses";
import { listOptions } from "@/components/ui/list-options";

const CATEGORY_OPTIONS = listOptions({
  all: { label: "Any category", icon: "shape-outline" },
  ...EXPENSE_CATEGORIES,
});

export function ExpenseFilterChips({ state }: { state: ExpenseChoicesState }): ReactElement {
  return (
    <TeamFilterChips state={state}>
      <SelectChip
        title="Category"
        options={CATEGORY_OPTIONS}
        value={state.choices.category}
        onChange={(category) => state.setChoices({ category })}
      />
    </TeamFilterChips>
  );
}
