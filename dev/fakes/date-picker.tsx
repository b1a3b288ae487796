import dayjs from "dayjs";
import { useState, type ReactElement } from "react";

import type { DatePickerAdapter, DatePickerProps } from "@/adapters/date-picker";
import { FieldFrame, Input } from "@/components/ui";

function isSelectable(text: string, { mode, minDate, maxDate }: DatePickerProps): boolean {
  if (mode === "time") return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
  const isDate = dayjs(text).format("YYYY-MM-DD") === text;
  return isDate && text >= (minDate ?? text) && text <= (maxDate ?? text);
}

/** A text box that reports only the values that a native picker would offer. */
function TextPicker(props: DatePickerProps): ReactElement {
  const [text, setText] = useState(props.value);
  const label = props.mode === "date" ? "YYYY-MM-DD" : "HH:mm";
  const isValid = isSelectable(text, props);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    if (isSelectable(nextText, props)) props.onChange(nextText);
  }

  return (
    <FieldFrame
      label={label}
      errorMessage={isValid ? undefined : "The picker does not offer this value."}
    >
      <Input aria-label={label} value={text} onChangeText={handleChangeText} isInvalid={!isValid} />
    </FieldFrame>
  );
}

export const fakeDatePicker: DatePickerAdapter = { presentation: "inline", Picker: TextPicker };
