import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { AppText } from "./AppText";
import { TextField, type TextFieldProps } from "./TextField";

type DecimalFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  /** Shown after the number, such as "km" or a currency code. */
  unit?: string;
};

/** Holds the text as typed. Validate it with `createDecimalSchema`, which accepts a comma. */
export function DecimalField<Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: DecimalFieldProps<Values, Output>): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      trailing={unit ? <AppText color="textSecondary">{unit}</AppText> : null}
      {...fieldProps}
    />
  );
}
