import { useState, type ReactElement } from "react";

import { FilterChip } from "./FilterChip";
import { OptionSheet } from "./OptionSheet";
import type { SingleChoiceProps } from "./option";

interface SelectChipProps<Value extends string> extends SingleChoiceProps<Value> {
  /** The title of the sheet. */
  title: string;
}

/** A filter chip that opens its options in a sheet. The first option is the unfiltered state. */
export function SelectChip<Value extends string>({
  title,
  options,
  value,
  onChange,
}: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasDropdown
        label={options.find((option) => option.value === value)?.label ?? title}
        isSelected={value !== options[0]?.value}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
