import type { ReactElement } from "react";
import { Keyboard, View } from "react-native";

import { OptionList, type OptionListProps } from "./OptionList";
import { OptionRow } from "./OptionRow";
import { Sheet, type SheetControlProps } from "./Sheet";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface OptionSheetProps<Value extends string> extends SheetControlProps, OptionListProps<Value> {
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  value,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  const { options } = listProps;
  const isShortList = options.length > 0 && options.length <= MAX_OPTIONS_WITHOUT_SEARCH;

  function selectValue(selectedValue: Value): void {
    Keyboard.dismiss();
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall={!isShortList}>
      {isShortList ? (
        <View role="radiogroup">
          {options.map((option) => (
            <OptionRow
              key={option.value}
              option={option}
              role="radio"
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      ) : (
        <OptionList
          {...listProps}
          role="radio"
          selectedValues={value == null ? [] : [value]}
          onPress={selectValue}
        />
      )}
    </Sheet>
  );
}
