import { useState, type ReactElement } from "react";

import type { DatePickerProps } from "@/adapters/date-picker";
import { useAdapters } from "@/hooks/use-app-services";

import { Button } from "./Button";
import { Sheet, type SheetControlProps } from "./Sheet";

interface PickerProps extends Pick<DatePickerProps, "mode" | "value" | "minDate" | "maxDate"> {
  onSelect: (value: string) => void;
}

/** Picks a 'YYYY-MM-DD' date or an 'HH:mm' time with the platform's picker, then closes. */
export function DateTimeSheet({
  isOpen,
  onClose,
  title,
  onSelect,
  ...pickerProps
}: SheetControlProps & PickerProps): ReactElement | null {
  const { presentation, Picker } = useAdapters().datePicker;

  function selectValue(value: string): void {
    onClose();
    onSelect(value);
  }

  if (presentation === "dialog") {
    return isOpen ? <Picker {...pickerProps} onChange={selectValue} onDismiss={onClose} /> : null;
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <InlinePicker {...pickerProps} onSelect={selectValue} onDismiss={onClose} />
    </Sheet>
  );
}

function InlinePicker({
  value,
  onSelect,
  ...pickerProps
}: PickerProps & Pick<DatePickerProps, "onDismiss">): ReactElement {
  const { Picker } = useAdapters().datePicker;
  const [draftValue, setDraftValue] = useState(value);
  return (
    <>
      <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
      <Button label="Done" onPress={() => onSelect(draftValue)} />
    </>
  );
}
