import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import type { TextInput } from "react-native";

import { FieldFrame, Input } from "@/components/ui";

import type { AuditControl } from "./audit-control";

const LABEL = "Total facings";

interface CategoryFacingsFieldProps {
  control: AuditControl;
  inputRef: (input: TextInput | null | undefined) => void;
}

/** Not a TextField, which would take the focus ahead of an invalid product above it. */
export function CategoryFacingsField({
  control,
  inputRef,
}: CategoryFacingsFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "categoryFacings" });
  return (
    <FieldFrame
      label={LABEL}
      hint="Count the front row of every brand on the shelf, ours included."
      errorMessage={fieldState.error?.message}
    >
      <Input
        aria-label={LABEL}
        inputMode="numeric"
        selectTextOnFocus
        inputRef={inputRef}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
