import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame, PickerBox, type FieldProps } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";

import type { ClientPickerOptions } from "./ClientPickerList";
import { ClientPickerSheet } from "./ClientPickerSheet";

interface ClientFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, ClientPickerOptions {
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** A form field whose value is a client's id, or null. */
export function ClientField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  placeholder = "Choose a client",
  isClearable = false,
  ...options
}: ClientFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { recordsById } = useRecords("clients");
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerBox
        ref={ref}
        label={label}
        valueText={
          value ? (recordsById.get(value)?.name ?? "Another territory's client") : undefined
        }
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <ClientPickerSheet
        {...options}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        clientId={value}
        onSelect={(client) => onChange(client.id)}
      />
    </FieldFrame>
  );
}
