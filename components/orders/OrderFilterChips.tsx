import type { ReactElement } from "react";

import { MemberFilterChip } from "@/components/team/MemberFilterChip";
import { ChipRow, SelectChip } from "@/components/ui";
import { ORDER_STATUSES } from "@/constants/orders";
import type { Order } from "@/types/entities";
import { PERIODS, type Period } from "@/utils/periods";

interface OrderChoices {
  status: Order["status"] | "all";
  period: Period;
  memberId: string | null;
}

export const DEFAULT_ORDER_CHOICES: OrderChoices = { status: "all", period: "all", memberId: null };

const STATUS_OPTIONS = [
  { value: "all" as const, label: "Any status", icon: "format-list-bulleted" as const },
  ...Object.entries(ORDER_STATUSES).map(([status, { label, icon }]) => ({
    value: status as Order["status"],
    label,
    icon,
  })),
];

interface OrderFilterChipsProps {
  choices: OrderChoices;
  hasMemberFilter: boolean;
  onChange: (choices: OrderChoices) => void;
}

export function OrderFilterChips({
  choices,
  hasMemberFilter,
  onChange,
}: OrderFilterChipsProps): ReactElement {
  return (
    <ChipRow>
      <SelectChip
        title="Status"
        options={STATUS_OPTIONS}
        value={choices.status}
        onChange={(status) => onChange({ ...choices, status })}
      />
      <SelectChip
        title="Date"
        options={PERIODS}
        value={choices.period}
        onChange={(period) => onChange({ ...choices, period })}
      />
      {hasMemberFilter && (
        <MemberFilterChip
          memberId={choices.memberId}
          onChange={(memberId) => onChange({ ...choices, memberId })}
        />
      )}
    </ChipRow>
  );
}
