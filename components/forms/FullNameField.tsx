import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/ui";

export function FullNameField<Values extends FieldValues, Output>(
  fieldProps: Omit<TextFieldProps<Values, Output>, "label">,
): ReactElement {
  return (
    <TextField
      label="Full name"
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="next"
      {...fieldProps}
    />
  );
}
