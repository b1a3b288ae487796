import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Button } from "./Button";
import { OptionList, type OptionListProps } from "./OptionList";
import { Sheet, type SheetControlProps } from "./Sheet";

interface MultiOptionProps<Value extends string> extends OptionListProps<Value> {
  /** The options that are checked when the sheet opens. */
  values: readonly Value[];
  /** Receives the values in the order in which they were checked. */
  onConfirm: (values: Value[]) => void;
  confirmLabel?: string;
}

/** Picks several options, and closes on confirmation. */
export function MultiOptionSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  onConfirm,
  ...pickerProps
}: SheetControlProps & MultiOptionProps<Value>): ReactElement {
  function confirmValues(values: Value[]): void {
    Keyboard.dismiss();
    onClose();
    onConfirm(values);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall>
      <MultiOptionPicker {...pickerProps} onConfirm={confirmValues} />
    </Sheet>
  );
}

function MultiOptionPicker<Value extends string>({
  values,
  onConfirm,
  confirmLabel = "Done",
  ...listProps
}: MultiOptionProps<Value>): ReactElement {
  const [selectedValues, setSelectedValues] = useState([...values]);

  function toggleValue(value: Value): void {
    setSelectedValues((current) =>
      current.includes(value) ? current.filter((other) => other !== value) : [...current, value],
    );
  }

  return (
    <>
      <OptionList
        {...listProps}
        role="checkbox"
        selectedValues={selectedValues}
        onPress={toggleValue}
      />
      <Button
        label={
          selectedValues.length > 0 ? `${confirmLabel} (${selectedValues.length})` : confirmLabel
        }
        onPress={() => onConfirm(selectedValues)}
      />
    </>
  );
}
