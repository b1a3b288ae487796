import type { ReactElement } from "react";

import { ChipRow } from "./ChipRow";
import { FilterChip } from "./FilterChip";
import type { SingleChoiceProps } from "./option";

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <ChipRow>
      {options.map((option) => (
        <FilterChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
