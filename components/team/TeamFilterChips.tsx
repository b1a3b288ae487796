import type { ReactElement, ReactNode } from "react";

import { ChipRow, SelectChip } from "@/components/ui";
import type { TeamChoicesState } from "@/hooks/team/use-team-choices";
import { PERIODS } from "@/utils/periods";

import { MemberFilterChip } from "./MemberFilterChip";

interface TeamFilterChipsProps<Choices> {
  state: TeamChoicesState<Choices>;
  /** The list's own chips. */
  children?: ReactNode;
}

export function TeamFilterChips<Choices>({
  state: { choices, setChoices },
  children,
}: TeamFilterChipsProps<Choices>): ReactElement {
  return (
    <ChipRow>
      <MemberFilterChip
        memberId={choices.memberId}
        onChange={(memberId) => setChoices({ memberId })}
      />
      <SelectChip
        title="Date"
        options={PERIODS}
        value={choices.period}
        onChange={(period) => setChoices({ period })}
      />
      {children}
    </ChipRow>
  );
}
