import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { PasswordField, type TextFieldProps } from "@/components/ui";
import { MIN_PASSWORD_LENGTH } from "@/utils/account-schemas";

export function NewPasswordField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <PasswordField
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
