import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/ui";

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: Omit<TextFieldProps<Values, Output>, "label">,
): ReactElement {
  return (
    <TextField
      label="Email"
      icon="email-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...fieldProps}
    />
  );
}
