import { useState } from "react";

import { useToday } from "@/hooks/use-company-time";
import { getPeriodDates, type Period } from "@/utils/periods";
import type { TeamFilters } from "@/utils/team-filters";

interface TeamChoices {
  memberId: string | null;
  period: Period;
}

export interface TeamChoicesState<Choices> {
  choices: Choices & TeamChoices;
  /** The query parameters that follow from `memberId` and `period`. */
  teamFilters: TeamFilters;
  isFiltered: boolean;
  setChoices(changes: Partial<Choices> | Partial<TeamChoices>): void;
  clearChoices(): void;
}

/** The state of a team list's filter chips. `listDefaults` are those of the list's own chips. */
export function useTeamChoices<Choices extends object>(
  listDefaults: Choices,
): TeamChoicesState<Choices> {
  const defaults: Choices & TeamChoices = { memberId: null, period: "all", ...listDefaults };
  const [choices, replaceChoices] = useState(defaults);
  const dates = getPeriodDates(choices.period, useToday());
  return {
    choices,
    teamFilters: { ...dates, memberId: choices.memberId ?? undefined },
    isFiltered: JSON.stringify(choices) !== JSON.stringify(defaults),
    setChoices: (changes) => replaceChoices({ ...choices, ...changes }),
    clearChoices: () => replaceChoices(defaults),
  };
}
